import type { ReactElement } from 'react';

import { getEffectiveDecision } from '@/domain/eligibility';
import { getPlanName } from '@/domain/plan';
import {
  describeAddress,
  describeAssessment,
  describeDecision,
  describeHousehold,
  describeSetting,
  joinParts,
} from '@/domain/plan-summary';
import { AppText } from '@/shared/components/AppText';
import { LABELS, NOTICES } from '@/shared/generated/reference';

import { LabelledAnswer, SectionCard, Unanswered, type PlanSectionProps } from './SectionCard';

export function DecisionCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const cautions = getEffectiveDecision(plan) === 'StayAndDefend' ? NOTICES.defendCautions : [];
  return (
    <SectionCard title="Our decision" onEdit={() => onEditStep(5)}>
      <AppText variant="heading">{describeDecision(plan)}</AppText>
      {cautions.map((caution) => (
        <AppText key={caution} weight="medium" color="caution">
          {caution}
        </AppText>
      ))}
    </SectionCard>
  );
}

export function HouseholdCard({ plan: { household }, onEditStep }: PlanSectionProps): ReactElement {
  const summary = describeHousehold(household);
  return (
    <SectionCard title="Household" onEdit={() => onEditStep(3)}>
      {summary ? <AppText>{summary}</AppText> : <Unanswered />}
      <LabelledAnswer label="Animals" text={household.animalPlan} />
      <LabelledAnswer label="Notes" text={household.notes} />
    </SectionCard>
  );
}

export function PropertyCard({ plan: { property }, onEditStep }: PlanSectionProps): ReactElement {
  const details = joinParts([describeAddress(property), describeSetting(property)], '\n');
  return (
    <SectionCard title="Property" onEdit={() => onEditStep(2)}>
      {property.label ? <AppText weight="semibold">{property.label}</AppText> : null}
      {details ? <AppText>{details}</AppText> : <Unanswered />}
    </SectionCard>
  );
}

export function AssessmentCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const summary = joinParts(describeAssessment(plan.assessment), '\n');
  const outstandingChecks = LABELS.prepItems.map(
    ({ title }, index) => plan.assessment.prepItems[index] === false && title,
  );
  // A traveller cannot prepare a property that is not theirs.
  const isOwnProperty = plan.scenario !== 'Travelling';
  return (
    <SectionCard title="Safety assessment" onEdit={() => onEditStep(4)}>
      {summary ? <AppText>{summary}</AppText> : <Unanswered />}
      {isOwnProperty && (
        <LabelledAnswer label="Still to do" text={joinParts(outstandingChecks, '\n')} />
      )}
    </SectionCard>
  );
}

export function ScenarioCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const scenarioLabel = plan.scenario ? LABELS.scenario[plan.scenario] : 'Not chosen yet';
  return (
    <SectionCard title="Name and scenario" onEdit={() => onEditStep(1)}>
      <AppText>{`Name: ${getPlanName(plan)}\nScenario: ${scenarioLabel}`}</AppText>
    </SectionCard>
  );
}
