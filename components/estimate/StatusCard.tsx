import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showInstant } from '@/domain/dates';
import type { EstimateStatus } from '@/domain/estimate/schema';
import { isReadOnly } from '@/domain/estimate/status';
import { showMoney } from '@/domain/numbers';
import { orderedLines } from '@/domain/order';
import { showCount } from '@/domain/units';
import { setStatus } from '@/hooks/estimateActions';
import { openDraft, useDraft } from '@/hooks/useDraft';
import { orders } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RuledLine } from '../common/Row';
import { Txt } from '../common/Txt';

const EMAIL_LABELS = { estimate: 'Estimate', materialList: 'Material list', techHelp: 'Tech help' };

export function StatusCard({ onDecide }: { onDecide: (status: EstimateStatus) => unknown }): ReactElement {
  const id = useDraft((estimate) => estimate.id);
  const status = useDraft((estimate) => estimate.status);
  const emails = useDraft((estimate) => estimate.emails);
  const isLocked = useDraft(isReadOnly);
  const jobOrders = orders.useStore(({ items }) => items).filter((order) => order.estimateId === id);
  const went = ({ to, at }: { to: string; at: string }): string =>
    [to && `To ${to}`, showInstant(at)].filter(Boolean).join('\n');
  return (
    <Card title="Status and history">
      <View>
        {emails.map((entry) => (
          <RuledLine
            key={entry.id}
            name={EMAIL_LABELS[entry.type]}
            detail={went(entry)}
            value={entry.bid && showMoney(entry.bid)}
          />
        ))}
        {jobOrders.map((order) => (
          <RuledLine
            key={order.id}
            name="Product order"
            detail={order.sent ? went(order.sent) : 'Not sent yet'}
            value={showCount(orderedLines(order).length, 'product')}
          />
        ))}
        {emails.length + jobOrders.length === 0 && (
          <Txt look="note" ink="muted">
            Nothing has been emailed yet.
          </Txt>
        )}
      </View>
      {!isLocked && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Mark approved"
            kind="secondary"
            compact
            className="grow"
            onPress={() => onDecide('approved')}
          />
          <Button label="Mark declined" kind="plain" compact className="grow" onPress={() => onDecide('declined')} />
          {status === 'sent' && (
            <Button
              label="Reopen"
              kind="plain"
              compact
              className="grow"
              onPress={() => setStatus(openDraft(), 'draft')}
            />
          )}
        </View>
      )}
    </Card>
  );
}
