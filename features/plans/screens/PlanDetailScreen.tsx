import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getNamedDestinations, getPlanName, type WizardStep } from '@/domain/plan';
import type { StepSection } from '@/domain/progress';
import { PlanSyncNotice } from '@/features/account';
import { OfficialSiteBanner } from '@/features/official-links';
import { FamilyCopyNotice, ShareActions } from '@/features/sharing';
import { usePlan, type StoredPlan } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { MissingPlanScreen } from '@/shared/components/MissingPlanScreen';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import type { RootScreenProps } from '@/shared/types/navigation';

import { PlanCheck } from '../components/PlanCheck';
import { PlanHeading } from '../components/PlanHeading';
import { PlanMenu } from '../components/PlanMenu';
import { PlanSections } from '../components/PlanSections';
import { PlanStatusNotice } from '../components/PlanStatusNotice';
import { PracticeRow } from '../components/PracticeRow';
import { TravelStateSwitcher } from '../components/TravelStateSwitcher';
import { usePlanActions } from '../hooks/usePlanActions';
import { useWarningsState } from '../hooks/useWarningsState';

export function PlanDetailScreen({ route }: RootScreenProps<'PlanDetail'>): ReactElement {
  const storedPlan = usePlan(route.params.planId);
  return storedPlan ? <PlanDetail storedPlan={storedPlan} /> : <MissingPlanScreen />;
}

function PlanDetail({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const { id: planId, plan } = storedPlan;
  const navigation = useNavigation();
  const { duplicate, deleteWithUndo, toggleKitItem } = usePlanActions(planId);
  const { state } = useWarningsState(storedPlan);
  const hasDestination = getNamedDestinations(plan).length > 0;

  function editStep(step: WizardStep, section?: StepSection): void {
    navigation.navigate('Wizard', { planId, step, section });
  }

  const menu = (
    <PlanMenu
      planName={getPlanName(plan)}
      isInAccount={storedPlan.ownerId !== null}
      onEdit={() => editStep(1)}
      onDuplicate={() => void duplicate()}
      onDelete={() => void deleteWithUndo()}
    />
  );
  const primaryAction = hasDestination ? (
    <Button
      label="Use this plan now"
      icon="navigation"
      onPress={() => navigation.navigate('ActionMode', { planId })}
    />
  ) : (
    <Button
      label="Continue this plan"
      trailingIcon="arrow-right"
      onPress={() => navigation.navigate('Wizard', { planId })}
    />
  );

  return (
    <Screen header={<ScreenHeader trailing={menu} />} footer={primaryAction}>
      <PlanHeading storedPlan={storedPlan} />
      <PlanSyncNotice storedPlan={storedPlan} />
      {/* The sync notice already says what a conflict copy needs. */}
      {storedPlan.syncState !== 'Conflict' && (
        <PlanStatusNotice plan={plan} onEditStep={editStep} />
      )}
      <ShareActions storedPlan={storedPlan} />
      <FamilyCopyNotice storedPlan={storedPlan} />
      <PlanSections
        plan={plan}
        onEditStep={editStep}
        onToggleKitItem={(index) => void toggleKitItem(index)}
      >
        <OfficialSiteBanner state={state} />
        <TravelStateSwitcher storedPlan={storedPlan} />
        {hasDestination && <PracticeRow planId={planId} />}
        <PlanCheck plan={plan} onEditStep={editStep} />
      </PlanSections>
    </Screen>
  );
}
