import type { ReactElement } from 'react';
import { figuresOf } from '@/domain/estimate/figures';
import { moneyOrDash } from '@/domain/numbers';
import { measuredNote } from '@/domain/estimate/measure';
import { JOB_TYPE_LABELS } from '@/domain/estimate/schema';
import { showQuantity, takeoffOf } from '@/domain/estimate/takeoff';
import { showArea, showCount } from '@/domain/units';
import { editStep } from '@/hooks/estimateActions';
import { useDraft } from '@/hooks/useDraft';
import { LinkCard, RuledLine } from '../common/Row';
import { Txt } from '../common/Txt';
import { describeLabor } from './LaborStep';

/** What the price is built from. Each card leads to its step, which leads back in one tap. */
export function StepCards(): ReactElement {
  const takeoff = useDraft(takeoffOf);
  const job = useDraft((estimate) =>
    [JOB_TYPE_LABELS[estimate.jobType], estimate.customerAddress.trim(), measuredNote(estimate)]
      .filter(Boolean)
      .join('\n'),
  );
  const labor = useDraft(describeLabor);
  const laborCost = useDraft((estimate) => moneyOrDash(figuresOf(estimate).labor));
  const lines = takeoff.lines.map((worked) => (
    <RuledLine
      key={worked.line.product.id}
      name={worked.line.product.name}
      detail={`${showQuantity(worked)} at ${moneyOrDash(worked.unitPrice)}`}
      value={moneyOrDash(worked.cost)}
    />
  ));
  return (
    <>
      <LinkCard icon="location-outline" title="Job" detail={job} onPress={() => editStep('job')}>
        <Txt look="amount">{takeoff.area ? showArea(takeoff.area) : '—'}</Txt>
      </LinkCard>
      <LinkCard
        icon="layers-outline"
        title="Materials"
        detail={lines.length > 0 ? showCount(lines.length, 'product') : 'None picked'}
        lines={lines.length > 0 && lines}
        onPress={() => editStep('mixes')}
      >
        <Txt look="amount">{moneyOrDash(takeoff.cost)}</Txt>
      </LinkCard>
      <LinkCard icon="people-outline" title="Labor" detail={labor} onPress={() => editStep('labor')}>
        <Txt look="amount">{laborCost}</Txt>
      </LinkCard>
    </>
  );
}
