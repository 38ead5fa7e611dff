import { useState, type ReactElement } from 'react';
import { create } from 'zustand';
import { customFormOf, isMix, readCustomProduct, type CustomProduct } from '@/domain/catalog/offered';
import type { ProductForm } from '@/domain/catalog/productForm';
import { CATEGORY_LABELS, PRODUCT_CATEGORIES, type ProductCategory } from '@/domain/catalog/schemas';
import { saveCustomProduct } from '@/hooks/customProductActions';
import { Button } from '../common/Button';
import { Chips } from '../common/Choices';
import { Field, type FieldProps } from '../common/Field';
import { Form, useForm } from '../common/Form';
import { Sheet } from '../common/Sheet';

const BLANK_PRODUCT: ProductForm = { name: '', unit: '', coverage: '', price: '' };

// Held outside the sheet, so that closing it by a stray swipe loses nothing that was typed.
const useTypedProducts = create<Record<string, ProductForm | undefined>>(() => ({}));

type Props = {
  category: ProductCategory;
  existing?: CustomProduct;
  withScratch?: boolean;
  onSaved?: (product: CustomProduct) => void;
  onClose: () => void;
};

export function CustomProductSheet({ existing, withScratch = true, onSaved, onClose, ...first }: Props): ReactElement {
  const handle = useForm();
  const [category, setCategory] = useState(first.category);
  const formId = existing?.id ?? 'new';
  const form = useTypedProducts((typed) => typed[formId]) ?? (existing ? customFormOf(existing) : BLANK_PRODUCT);
  const setForm = (typed?: ProductForm): void => useTypedProducts.setState({ [formId]: typed });
  const { facts, problems } = readCustomProduct(form, category);
  const kinds = PRODUCT_CATEGORIES.filter((kind) => withScratch || kind !== 'scratch').map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
  }));
  const field = (name: keyof ProductForm, label: string, extra: Partial<FieldProps>): ReactElement => (
    <Field
      name={name}
      label={label}
      value={form[name]}
      problem={problems[name]}
      onChange={(text) => setForm({ ...form, [name]: text })}
      {...extra}
    />
  );
  function save(close: () => void): void {
    if (!handle.passes(problems) || !facts) return;
    const product = saveCustomProduct(facts, existing);
    onSaved?.(product);
    setForm(undefined);
    close();
  }
  return (
    <Sheet
      title="Custom product"
      onClose={onClose}
      footer={(close) => <Button label="Save product" onPress={() => save(close)} />}
    >
      <Form handle={handle}>
        <Chips label="Kind of product" choices={kinds} value={category} onChange={setCategory} />
        {field('name', 'Product name', { keypad: 'name' })}
        {field('unit', 'Unit', { placeholder: 'bag, gallon, day' })}
        {field('coverage', 'Coverage', { keypad: 'decimal', suffix: 'sq ft', optional: !isMix(category) })}
        {field('price', 'Unit price', { keypad: 'decimal', prefix: '$' })}
      </Form>
    </Sheet>
  );
}
