import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { setPeople } from '@/domain/answer-edits';
import type { Scenario } from '@/domain/plan';
import { getAnimalPresets } from '@/domain/plan-presets';
import { RowGroup } from '@/shared/components/Card';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { LIMITS } from '@/shared/generated/reference';

import { AnswerField } from '../components/AnswerField';
import { PresetField } from '../components/PresetChoices';
import { QuestionSection } from '../components/Question';
import { StepFrame } from '../components/StepFrame';
import { StepperRow } from '../components/StepperRow';
import { YesNoRow } from '../components/YesNoRow';
import { useAnswer, useDraftActions, useSetAnswer } from '../hooks/useDraft';

const DESCRIPTIONS: Record<Scenario, string> = {
  HomeWorkday: 'Count who is home on a workday.',
  HomeWeekend: 'Count who is home on a weekend.',
  Travelling: 'Count who travels with you.',
  HolidayHouse: 'Count who stays at the holiday house.',
  Other: 'Count who is usually there.',
};

export function HouseholdStep(): ReactElement {
  const scenario = useAnswer((answers) => answers.scenario);
  return (
    <StepFrame title="Who will be there?" description={DESCRIPTIONS[scenario ?? 'Other']}>
      <SectionHeader title="People" />
      <PeopleQuestions />
      <SectionHeader title="Animals" detail="Optional" />
      <AnimalQuestions />
      <QuestionSection title="Anything else to remember?">
        <AnswerField
          path="household.notes"
          label="Notes (optional)"
          placeholder="Such as where medicines are kept"
          multiline
        />
      </QuestionSection>
    </StepFrame>
  );
}

function PeopleQuestions(): ReactElement {
  const { updateAnswers } = useDraftActions();
  const setAnswer = useSetAnswer();
  const people = useAnswer(({ household }) => household.people);
  const specialNeeds = useAnswer(({ household }) => household.specialNeeds);
  const needsHelp = specialNeeds === null ? null : specialNeeds > 0;

  return (
    <RowGroup>
      <StepperRow
        title="How many people?"
        detail="Including you"
        noun="people"
        value={people}
        min={1}
        max={LIMITS.count.people}
        onChange={(count) => updateAnswers((answers) => setPeople(answers, count))}
      />
      <YesNoRow
        title="Does anyone need extra help?"
        note="Count children, older people, and anyone with a disability, an illness, asthma or another breathing or heart condition."
        value={needsHelp}
        onChange={(isYes) => setAnswer('household.specialNeeds', isYes ? 1 : 0)}
      />
      {needsHelp && (
        <StepperRow
          title="How many need help?"
          noun="who need help"
          value={specialNeeds}
          min={1}
          max={people ?? 1}
          onChange={(count) => setAnswer('household.specialNeeds', count)}
        />
      )}
    </RowGroup>
  );
}

function AnimalQuestions(): ReactElement {
  const setAnswer = useSetAnswer();
  const animals = useAnswer(
    useShallow(({ household: { pets, livestock } }) => ({ pets, livestock })),
  );
  // Earlier text stays reachable after the animals are gone, so that it can be cleared.
  const hasAnimalPlan = useAnswer(({ household }) => household.animalPlan !== null);

  return (
    <>
      <RowGroup>
        <StepperRow
          title="How many pets?"
          noun="pets"
          value={animals.pets}
          min={0}
          max={LIMITS.count.pets}
          onChange={(count) => setAnswer('household.pets', count)}
        />
        <YesNoRow
          title="Any horses or livestock?"
          value={animals.livestock}
          onChange={(isYes) => setAnswer('household.livestock', isYes)}
        />
      </RowGroup>
      {(Boolean(animals.pets) || animals.livestock || hasAnimalPlan) && (
        <QuestionSection
          title="What will happen to the animals?"
          detail="Optional. People’s safety comes first."
        >
          <PresetField
            path="household.animalPlan"
            label="What will happen to the animals?"
            presets={getAnimalPresets(animals)}
          />
        </QuestionSection>
      )}
    </>
  );
}
