import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Estimate } from '@/domain/estimate/schema';
import { STEP_LABELS, firstUnfinishedStep, stepHoldup, type EstimateStep } from '@/domain/estimate/steps';
import {
  confirmAndDelete,
  duplicate,
  emailEstimate,
  emailMaterialList,
  saveEstimate,
  setStatus,
  showCustomer,
} from '@/hooks/estimateActions';
import { leaveEstimate, pushStep } from '@/hooks/estimateRoutes';
import { createProductOrder } from '@/hooks/orderActions';
import { openDraft } from '@/hooks/useDraft';
import { estimates } from '@/stores/records';
import { Button } from '../common/Button';
import { useForm } from '../common/Form';
import { Notice } from '../common/Notice';
import { BidPanel } from './BidPanel';
import { PriceMoves } from './PriceMoves';
import { StatusCard } from './StatusCard';
import { StepCards } from './StepCards';
import { StepPage, passesStep } from './StepPage';
import { TargetMarginCard } from './TargetMarginCard';
import { TermsCard } from './TermsCard';

type Action = (estimate: Estimate) => unknown;

const TAKEOFF_STEPS = ['job', 'mixes'] as const;

export function PricingStep(): ReactElement {
  const handle = useForm();
  const [unfinished] = useState(() => firstUnfinishedStep(openDraft(), estimates.all(), ['job', 'mixes', 'labor']));
  const [holdup] = useState(() => unfinished && stepHoldup(unfinished, openDraft(), estimates.all()));
  const fix = (step: EstimateStep): void => pushStep({ id: openDraft().id, step, detour: 'fix' });

  /** Runs the action if the steps that it draws on are done, and otherwise leads to what is missing. */
  const whenDone = (action: Action, steps?: readonly EstimateStep[]) => (): unknown => {
    const step = firstUnfinishedStep(openDraft(), estimates.all(), steps);
    if (!step) return action(openDraft());
    return step === 'pricing' ? passesStep(handle, step) : fix(step);
  };

  const actions = (
    <>
      <Button label="Save" kind="secondary" onPress={whenDone(saveEstimate)} />
      <Button label="Email Estimate" className="grow" onPress={whenDone(emailEstimate)} />
    </>
  );
  return (
    <StepPage step="pricing" handle={handle} actions={actions}>
      {unfinished && (
        <Notice tone="amber" title={`${STEP_LABELS[unfinished]} is unfinished`} detail={holdup}>
          <Button label="Finish it" kind="outline" compact onPress={() => fix(unfinished)} />
        </Notice>
      )}
      <PriceMoves />
      <BidPanel />
      <Button label="Show customer" kind="outline" icon="eye-outline" onPress={whenDone(showCustomer)} />
      <TargetMarginCard />
      <StepCards />
      <TermsCard isAttempted={handle.isAttempted} />
      <Button
        label="Email Material List"
        kind="secondary"
        icon="list-outline"
        onPress={whenDone(emailMaterialList, TAKEOFF_STEPS)}
      />
      <Button
        label="Create Product Order"
        kind="secondary"
        icon="cart-outline"
        onPress={whenDone(createProductOrder, TAKEOFF_STEPS)}
      />
      <StatusCard
        onResumeOrder={whenDone(createProductOrder, TAKEOFF_STEPS)}
        onDecide={(status) => whenDone((estimate) => setStatus(estimate, status))()}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Duplicate"
          kind="outline"
          icon="copy-outline"
          className="grow"
          onPress={() => duplicate(openDraft())}
        />
        <Button
          label="Delete"
          kind="destructive"
          icon="trash-outline"
          className="grow"
          onPress={async () => (await confirmAndDelete(openDraft())) && leaveEstimate()}
        />
      </View>
    </StepPage>
  );
}
