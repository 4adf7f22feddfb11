import { useState, type ReactElement } from 'react';

import { PlanLimitError, useIsAtPlanLimit, usePlan } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import type { IconName } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useGoBack } from '@/shared/hooks/useGoBack';
import type { RootScreenProps } from '@/shared/types/navigation';

import { Wizard } from '../components/Wizard';
import { parseStep } from '../step-outline';

export function WizardScreen({ route }: RootScreenProps<'Wizard'>): ReactElement {
  const { planId, step } = route.params ?? {};
  const currentPlan = usePlan(planId);
  const isCurrentlyAtLimit = useIsAtPlanLimit();
  // Read once: saving changes both values, and an open wizard must never be replaced.
  const [{ storedPlan, isMissing, isAtLimit }] = useState({
    storedPlan: currentPlan,
    isMissing: planId !== undefined && currentPlan === undefined,
    isAtLimit: planId === undefined && isCurrentlyAtLimit,
  });
  const [initialStep] = useState(parseStep(step) ?? parseStep(currentPlan?.plan.currentStep) ?? 1);

  if (isMissing) {
    return (
      <UnavailableScreen
        icon="search"
        title="This plan isn’t here"
        message="It may have been deleted, or it belongs to another account."
      />
    );
  }
  if (isAtLimit) {
    return (
      <UnavailableScreen
        icon="layers"
        title="No room for another plan"
        message={new PlanLimitError().message}
      />
    );
  }
  return <Wizard storedPlan={storedPlan} initialStep={initialStep} />;
}

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
}

function UnavailableScreen(props: UnavailableScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader icon="x" />}>
      <EmptyState {...props}>
        <Button label="Back to your plans" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
