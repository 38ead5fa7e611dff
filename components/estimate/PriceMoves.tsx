import type { ReactElement } from 'react';
import { linesAtTodaysPrices, priceMoves } from '@/domain/estimate/lines';
import { showMoney } from '@/domain/numbers';
import { editDraft } from '@/hooks/editDraft';
import { useDraft } from '@/hooks/useDraft';
import { useOffered } from '@/hooks/useOffered';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Tells a draft that list prices have changed since its products were picked, and offers the new ones. */
export function PriceMoves(): ReactElement | null {
  const lines = useDraft((estimate) => estimate.lines);
  const isDraft = useDraft((estimate) => estimate.status === 'draft');
  const moves = priceMoves(lines, useOffered());
  if (!isDraft || moves.length === 0) return null;
  const changes = moves.map(
    ({ line, today }) => `${today.name}: ${showMoney(line.product.listPrice)} to ${showMoney(today.listPrice)}`,
  );
  return (
    <Notice tone="amber" title="List prices have changed" detail={changes.join('\n')}>
      <Button
        label="Update prices"
        kind="outline"
        compact
        onPress={() => editDraft({ lines: linesAtTodaysPrices(lines, moves) })}
      />
    </Notice>
  );
}
