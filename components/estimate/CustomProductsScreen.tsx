import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeProduct, type CustomProduct } from '@/domain/catalog/offered';
import { confirmAndRemoveProduct } from '@/hooks/customProductActions';
import { customProducts } from '@/stores/records';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { PageFooter, PageFrame } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { PageList } from '../common/PageList';
import { Row } from '../common/Row';
import { Vacant } from '../common/Vacant';
import { CustomProductSheet } from './CustomProductSheet';
import { CATEGORY_ICONS } from './ProductPicker';

export function CustomProductsScreen(): ReactElement {
  const products = customProducts.useStore(({ items }) => items);
  const [sheet, setSheet] = useState<{ existing?: CustomProduct }>();
  const draw = (product: CustomProduct): ReactElement => (
    <Card className="flex-row flex-wrap items-center justify-end gap-2 p-4">
      <View className="shrink grow basis-[9rem]">
        {' '}
        <Row icon={CATEGORY_ICONS[product.category]} title={product.name} detail={describeProduct(product)} />
      </View>
      <IconButton
        label={`Edit ${product.name}`}
        icon="create-outline"
        kind="secondary"
        onPress={() => setSheet({ existing: product })}
      />
      <IconButton
        label={`Remove ${product.name}`}
        icon="trash-outline"
        kind="destructive"
        onPress={() => confirmAndRemoveProduct(product)}
      />
    </Card>
  );
  return (
    <PageFrame header={<PageHeader title="Custom products" />}>
      <PageList
        items={products}
        draw={draw}
        whenEmpty={
          <Vacant
            icon="pricetag-outline"
            title="No custom products"
            detail="Add what you buy or rent outside the catalog."
          />
        }
      />
      <PageFooter>
        <Button label="Add custom product" icon="add" onPress={() => setSheet({})} />
      </PageFooter>
      {sheet && (
        <CustomProductSheet
          category={sheet.existing?.category ?? 'other'}
          existing={sheet.existing}
          onClose={() => setSheet(undefined)}
        />
      )}
    </PageFrame>
  );
}
