import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ESTIMATE_STEPS } from '@/domain/estimate/steps';
import { startEstimate, type StepParams } from '@/hooks/estimateRoutes';
import { useOpenEstimate } from '@/hooks/useOpenEstimate';
import { Button } from '../common/Button';
import { Page, PageFrame } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { Vacant } from '../common/Vacant';
import { JobStep } from './JobStep';
import { LaborStep } from './LaborStep';
import { MixesStep } from './MixesStep';
import { PricingStep } from './PricingStep';

const STEP_SCREENS = { job: JobStep, mixes: MixesStep, labor: LaborStep, pricing: PricingStep };

export function EstimateScreen(): ReactElement {
  const { id, step, start } = useLocalSearchParams<StepParams>();
  const state = useOpenEstimate(id, start === 'blank');
  if (state === 'hidden') return <PageFrame header={null} />;
  if (state === 'missing' || !ESTIMATE_STEPS.includes(step)) {
    return (
      <Page header={<PageHeader title="Estimate" />}>
        <Vacant
          icon="document-outline"
          title="This estimate isn’t here"
          detail="It was deleted, or nothing was typed in it."
        >
          <Button label="New Estimate" onPress={startEstimate} />
        </Vacant>
      </Page>
    );
  }
  const Step = STEP_SCREENS[step];
  return <Step />;
}
