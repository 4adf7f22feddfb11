import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getPlanName } from '@/domain/plan';
import { getPlanDifferences } from '@/domain/plan-differences';
import { getReplacementName } from '@/domain/sync/conflict-copy';
import { usePlanCommands, type ConflictResolution } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { useGoBack } from '@/shared/hooks/useGoBack';
import type { RootScreenProps } from '@/shared/types/navigation';
import { showMessage } from '@/shared/utils/messages';

import { VersionCard } from '../components/VersionCard';
import { showError } from '../error-messages';
import { useConflict, type Conflict } from '../hooks/useConflict';

interface ComparisonProps extends Conflict {
  onResolved: (keptPlanId: string) => void;
}

function describeComparison(hasSource: boolean, differenceCount: number): string {
  if (!hasSource) return 'The other version has been deleted, so only this one is left.';
  if (differenceCount === 0) return 'Both versions say the same thing. Keep either one.';
  return 'This plan was changed on two devices. Here’s what is different. Keep one, and the other moves to Recently deleted.';
}

function Comparison({ copy, source, onResolved }: ComparisonProps): ReactElement {
  const { resolveConflict } = usePlanCommands();
  const { mutate: resolve } = useMutation({
    mutationFn: (resolution: ConflictResolution) => resolveConflict(copy.id, resolution),
    onSuccess(_result, resolution) {
      showMessage(resolution === 'keepBoth' ? 'Both versions kept' : 'Version kept');
      onResolved(source && resolution !== 'keepCopy' ? source.id : copy.id);
    },
    onError: showError,
  });
  // The suffix of the copy's name is not one of the user's changes.
  const copyPlan = { ...copy.plan, name: getReplacementName(copy.plan, source?.plan) };
  const copyDifferences = source ? getPlanDifferences(copyPlan, source.plan) : [];

  return (
    <Screen
      header={<ScreenHeader caption={getPlanName(source?.plan ?? copyPlan)} />}
      footer={
        source && (
          <Button label="Keep both" variant="secondary" onPress={() => resolve('keepBoth')} />
        )
      }
    >
      <ScreenTitle
        variant="title"
        title="Which version is right?"
        description={describeComparison(source !== undefined, copyDifferences.length)}
      />
      {source && (
        <VersionCard
          title="Current plan"
          updatedAt={source.plan.updatedAt}
          differences={getPlanDifferences(source.plan, copyPlan)}
          onKeep={() => resolve('keepSource')}
        />
      )}
      <VersionCard
        title="Conflict copy"
        updatedAt={copy.plan.updatedAt}
        differences={copyDifferences}
        onKeep={() => resolve('keepCopy')}
      />
    </Screen>
  );
}

export function ConflictReviewScreen({
  navigation,
  route,
}: RootScreenProps<'ConflictReview'>): ReactElement {
  const conflict = useConflict(route.params.planId);
  const goBack = useGoBack();

  // The screen underneath may be showing the version that was just deleted.
  function openPlan(planId: string): void {
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'PlanDetail', params: { planId } }] });
  }

  if (conflict) return <Comparison {...conflict} onResolved={openPlan} />;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="check"
        title="Nothing to compare"
        message="A version has already been chosen, here or on another device."
      >
        <Button label="Done" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
