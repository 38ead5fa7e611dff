import type { ReactElement } from 'react';
import { describeProduct, isMix } from '@/domain/catalog/offered';
import { moneyOrDash } from '@/domain/estimate/figures';
import { hasOwnCoverage, hasOwnPrice, linesChanged } from '@/domain/estimate/lines';
import { COAT_COUNTS, type Line } from '@/domain/estimate/schema';
import { isReadOnly } from '@/domain/estimate/status';
import { showQuantity, showWorking, takeoffOf } from '@/domain/estimate/takeoff';
import { showCount } from '@/domain/units';
import { editDraft } from '@/hooks/editDraft';
import { openDraft, useDraft } from '@/hooks/useDraft';
import { Button } from '../common/Button';
import { Segments } from '../common/Choices';
import { Field } from '../common/Field';
import { Form, useForm } from '../common/Form';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const COAT_CHOICES = COAT_COUNTS.map((value) => ({ value, label: showCount(value, 'coat') }));
const BASES = [
  { value: 'area', label: 'By area' },
  { value: 'bags', label: 'Per bag' },
  { value: 'typed', label: 'Typed' },
] as const;

function editLine({ product }: Line, change: Partial<Line>): void {
  editDraft({ lines: linesChanged(openDraft().lines, product.id, change) });
}

export function CoatChoice({ line }: { line: Line }): ReactElement | null {
  if (line.basis !== 'area') return null;
  return (
    <Segments
      label={`Coats of ${line.product.name}`}
      choices={COAT_CHOICES}
      value={line.coats}
      onChange={(coats) => coats !== line.coats && editLine(line, { coats })}
    />
  );
}

export function LineSheet({ productId, onClose }: { productId: string; onClose: () => void }): ReactElement | null {
  const handle = useForm();
  const isLocked = useDraft(isReadOnly);
  const takeoff = useDraft(takeoffOf);
  const worked = takeoff.lines.find((candidate) => candidate.line.product.id === productId);
  if (!worked) return null;
  const { line, problems } = worked;
  const { product } = line;
  const reset = (label: string, change: Partial<Line>): ReactElement => (
    <Button label={label} kind="secondary" compact disabled={isLocked} onPress={() => editLine(line, change)} />
  );
  return (
    <Sheet
      title={product.name}
      subtitle={`List: ${describeProduct(product)}`}
      onClose={onClose}
      footer={(close) => <Button label="Done" onPress={() => handle.passes(problems) && close()} />}
    >
      <Form handle={handle} readOnly={isLocked}>
        {!isMix(product.category) && (
          <Segments
            label="Quantity comes from"
            choices={BASES}
            value={line.basis}
            onChange={(basis) => basis !== line.basis && editLine(line, { basis })}
          />
        )}
        <CoatChoice line={line} />
        <Field
          name="unitPrice"
          label="Unit price"
          keypad="decimal"
          prefix="$"
          value={line.unitPrice ?? product.listPrice.toFixed(2)}
          problem={problems.unitPrice}
          onChange={(unitPrice) => editLine(line, { unitPrice })}
          beside={hasOwnPrice(line) && reset('Use list price', { unitPrice: null })}
        />
        {line.basis === 'area' && (
          <Field
            name="coverage"
            label="Coverage"
            keypad="decimal"
            suffix="sq ft"
            hint={hasOwnCoverage(line) ? 'Changed for this job' : 'For one coat. A thicker coat covers less.'}
            value={line.coverage ?? String(product.coverageSqFtPerUnit ?? '')}
            problem={problems.coverage}
            onChange={(coverage) => editLine(line, { coverage })}
            beside={hasOwnCoverage(line) && reset('Reset coverage', { coverage: null })}
          />
        )}
        {line.basis === 'typed' && (
          <Field
            name="quantity"
            label="Quantity"
            keypad="whole"
            value={line.quantity}
            problem={problems.quantity}
            onChange={(quantity) => editLine(line, { quantity })}
          />
        )}
      </Form>
      <Notice
        tone="accent"
        icon="calculator-outline"
        title={`${showQuantity(worked)} · ${moneyOrDash(worked.cost)}`}
        detail={showWorking(worked, takeoff.area)}
      />
    </Sheet>
  );
}
