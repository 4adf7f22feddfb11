import { useState, type ReactElement } from 'react';

import {
  buildDefendingChecklists,
  buildLeavingChecklists,
  buildPackingChecklist,
} from '@/domain/action-checklists';
import { getEffectiveDecision } from '@/domain/eligibility';
import { getNamedDestinations } from '@/domain/plan';
import type { TaskTicks } from '@/services/action-mode';
import type { StoredPlan } from '@/services/plans';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';

import { ActionHeading } from './ActionHeading';
import { ChecklistSection } from './ChecklistSection';
import { ContactList } from './ContactList';
import { DefendRulesCard } from './DefendRulesCard';
import { DestinationCard } from './DestinationCard';
import { OfficialSources } from './OfficialSources';
import { TextFamilyButton } from './TextFamilyButton';

interface PlanGuidanceProps {
  storedPlan: StoredPlan;
  isPractice: boolean;
  ticks: TaskTicks;
  /** Called when the guidance changes between defending and leaving. */
  onSwitch: () => void;
}

/** The steps for defending if the plan allows it, and for leaving in every other case. */
export function PlanGuidance({
  storedPlan,
  isPractice,
  ticks,
  onSwitch,
}: PlanGuidanceProps): ReactElement {
  const { plan } = storedPlan;
  const decision = getEffectiveDecision(plan);
  const [hasChosenToLeave, setHasChosenToLeave] = useState(false);
  const isDefending = decision === 'StayAndDefend' && !hasChosenToLeave;
  const checklists = isDefending ? buildDefendingChecklists(plan) : buildLeavingChecklists(plan);
  const packingChecklist = buildPackingChecklist(plan);

  function switchGuidance(): void {
    setHasChosenToLeave(!hasChosenToLeave);
    onSwitch();
  }

  return (
    <>
      {isDefending ? (
        <DefendRulesCard plan={plan} onLeave={switchGuidance} />
      ) : (
        <AppText variant="display" headingLevel={1}>
          {decision === 'LeaveEarly' ? 'Your plan: leave early' : 'Leave early'}
        </AppText>
      )}
      <OfficialSources storedPlan={storedPlan} />
      {!isDefending && <DestinationCard plan={plan} isPractice={isPractice} />}
      <AfterFirstPaint>
        {checklists.map((checklist) => (
          <ChecklistSection key={checklist.title} checklist={checklist} ticks={ticks} />
        ))}
        {plan.household.notes ? (
          <>
            <ActionHeading title="Your notes" />
            <AppText variant="large">{plan.household.notes}</AppText>
          </>
        ) : null}
        <ContactList contacts={plan.contacts} />
        {isDefending && (
          <TextFamilyButton
            plan={plan}
            destination={getNamedDestinations(plan).at(0)}
            isPractice={isPractice}
          />
        )}
        {packingChecklist && <ChecklistSection checklist={packingChecklist} ticks={ticks} />}
        {decision === 'StayAndDefend' && hasChosenToLeave && (
          <Button
            label="Back to the defending checklist"
            variant="secondary"
            size="large"
            onPress={switchGuidance}
          />
        )}
      </AfterFirstPaint>
    </>
  );
}
