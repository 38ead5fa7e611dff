import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { changeOrder } from '@/stores/orderBook';
import { orders } from '@/stores/records';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { PageHeader, goBack } from '../common/PageHeader';
import { Vacant } from '../common/Vacant';
import { OrderEditor } from './OrderEditor';

export function JobOrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = orders.useStore(({ items }) => items.find((item) => item.id === id));
  const header = (
    <PageHeader
      title="Product order"
      subtitle={order?.job ? `${order.job.jobNumber} · ${order.job.customerName}` : undefined}
    />
  );
  if (order && !order.sent)
    return <OrderEditor header={header} order={order} onChange={(change) => changeOrder(id, change)} />;
  return (
    <Page header={header}>
      <Vacant
        icon="cart-outline"
        title={order ? 'This order was sent' : 'This order isn’t here'}
        detail="Sent orders are listed under Stocking Order."
      >
        <Button label="Done" onPress={goBack} />
      </Vacant>
    </Page>
  );
}
