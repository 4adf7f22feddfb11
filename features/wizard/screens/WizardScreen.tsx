import { useState, type ReactElement } from 'react';

import { PlanLimitError, useIsAtPlanLimit, usePlan } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { MissingPlanScreen } from '@/shared/components/MissingPlanScreen';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useGoBack } from '@/shared/hooks/useGoBack';
import type { RootScreenProps } from '@/shared/types/navigation';

import { Wizard } from '../components/Wizard';
import { parseSection, parseStep } from '../step-outline';

export function WizardScreen({ route }: RootScreenProps<'Wizard'>): ReactElement {
  const currentPlan = usePlan(route.params?.planId);
  const isCurrentlyAtLimit = useIsAtPlanLimit();
  // Read once: saving changes all of these, and an open wizard must never be replaced.
  const [{ planId, step, section, storedPlan, isAtLimit }] = useState({
    ...route.params,
    storedPlan: currentPlan,
    isAtLimit: isCurrentlyAtLimit,
  });

  if (planId !== undefined && storedPlan === undefined) return <MissingPlanScreen />;
  if (planId === undefined && isAtLimit) return <PlanLimitScreen />;
  const initialStep = parseStep(step) ?? parseStep(storedPlan?.plan.currentStep) ?? 1;
  return (
    <Wizard
      storedPlan={storedPlan}
      initialStep={initialStep}
      initialSection={parseSection(section)}
    />
  );
}

function PlanLimitScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader icon="x" />}>
      <EmptyState
        icon="layers"
        title="No room for another plan"
        message={new PlanLimitError().message}
      >
        <Button label="Back to your plans" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
