import type { ReactElement } from 'react';
import { figuresOf } from '@/domain/estimate/figures';
import { moneyOrDash } from '@/domain/numbers';
import { JOB_TYPE_LABELS } from '@/domain/estimate/schema';
import type { EstimateStep } from '@/domain/estimate/steps';
import { showQuantity, takeoffOf } from '@/domain/estimate/takeoff';
import { showArea } from '@/domain/units';
import { pushStep } from '@/hooks/estimateRoutes';
import { openDraft, useDraft } from '@/hooks/useDraft';
import { LinkCard } from '../common/Row';
import { Txt } from '../common/Txt';
import { describeLabor } from './LaborStep';

/** What the price is built from. Each card leads to its step, which leads back in one tap. */
export function StepCards(): ReactElement {
  const takeoff = useDraft(takeoffOf);
  const job = useDraft(({ jobType, customerAddress }) =>
    [JOB_TYPE_LABELS[jobType], customerAddress.trim()].filter(Boolean).join('\n'),
  );
  const labor = useDraft(describeLabor);
  const laborCost = useDraft((estimate) => moneyOrDash(figuresOf(estimate).labor));
  const edit = (step: EstimateStep) => (): void => pushStep({ id: openDraft().id, step, detour: 'edit' });
  const quantities = takeoff.lines.map((worked) => `${worked.line.product.name}: ${showQuantity(worked)}`);
  return (
    <>
      <LinkCard icon="location-outline" title="Job" detail={job} onPress={edit('job')}>
        <Txt look="amount">{takeoff.area ? showArea(takeoff.area) : '—'}</Txt>
      </LinkCard>
      <LinkCard
        icon="layers-outline"
        title="Materials"
        detail={quantities.join('\n') || 'None picked'}
        onPress={edit('mixes')}
      >
        <Txt look="amount">{moneyOrDash(takeoff.cost)}</Txt>
      </LinkCard>
      <LinkCard icon="people-outline" title="Labor" detail={labor} onPress={edit('labor')}>
        <Txt look="amount">{laborCost}</Txt>
      </LinkCard>
    </>
  );
}
