import { useState, type ReactElement } from 'react';

import { getPlanName } from '@/domain/plan';
import { sortPlans } from '@/domain/plan-order';
import { describePlanPlace } from '@/domain/plan-summary';
import { getShelterGuides } from '@/domain/shelter-guidance';
import { useLinks } from '@/features/official-links';
import { useWarningsState } from '@/features/plans';
import { usePlans } from '@/services/plans';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { NOTICES } from '@/shared/generated/reference';
import { useGoBack } from '@/shared/hooks/useGoBack';
import type { RootScreenProps } from '@/shared/types/navigation';

import { ActionFrame } from '../components/ActionFrame';
import { ChoiceButton } from '../components/ChoiceButton';
import { OfficialSources } from '../components/OfficialSources';
import { PromptCard } from '../components/PromptCard';
import { ShelterGuideSection } from '../components/ShelterGuideSection';
import { TextFamilyButton } from '../components/TextFamilyButton';

export function ShelterScreen({ route }: RootScreenProps<'Shelter'>): ReactElement {
  const { planId, isPractice = false } = route.params ?? {};
  const goBack = useGoBack();
  const { callNumber } = useLinks();
  const [selectedId, setSelectedId] = useState<string>();
  // Opened from Home, the screen has no plan, so it offers each one that names a backup shelter.
  const candidates = sortPlans(usePlans()).filter(({ id, plan }) =>
    planId ? id === planId : plan.trigger.backupShelter !== null,
  );
  const storedPlan = candidates.find(({ id }) => id === selectedId) ?? candidates.at(0);
  const plan = storedPlan?.plan;
  // The default candidate is only a guess at where the user is, so it never selects the links.
  const confirmedPlan = (planId ?? selectedId) ? storedPlan : undefined;
  const { state } = useWarningsState(confirmedPlan);

  return (
    <ActionFrame closeIcon={planId ? 'arrow-left' : 'x'} onClose={goBack} isPractice={isPractice}>
      <AppText variant="display" headingLevel={1}>
        If fire is close
      </AppText>
      <PromptCard icon="phone" onPress={() => callNumber(NOTICES.emergencyNumber)}>
        <AppText variant="title">In danger? Call&nbsp;{NOTICES.emergencyNumber}</AppText>
        <AppText variant="lead">Texts can’t reach {NOTICES.emergencyNumber}.</AppText>
      </PromptCard>
      {storedPlan && plan?.trigger.backupShelter ? (
        <Card>
          <AppText weight="semibold" color="textSecondary" headingLevel={2}>
            Your backup shelter
          </AppText>
          <AppText variant="title">{plan.trigger.backupShelter}</AppText>
          <AppText variant="lead" color="textSecondary">
            {describePlanPlace(plan)}
          </AppText>
          <ChoiceButton
            label="Somewhere else?"
            sheetTitle="Which plan fits now?"
            options={candidates.map(({ id, plan: candidate }) => ({
              id,
              title: getPlanName(candidate),
              detail: candidate.property.label,
            }))}
            selectedId={storedPlan.id}
            onSelect={setSelectedId}
          />
        </Card>
      ) : null}
      {getShelterGuides(confirmedPlan?.plan.scenario ?? null, state).map((guide) => (
        <ShelterGuideSection key={guide.id} guide={guide} />
      ))}
      {storedPlan && (
        <TextFamilyButton key={storedPlan.id} plan={storedPlan.plan} isPractice={isPractice} />
      )}
      <OfficialSources storedPlan={confirmedPlan} />
    </ActionFrame>
  );
}
