import type { ReactElement } from 'react';

import { setState } from '@/domain/answer-edits';
import type { AustralianState } from '@/domain/regions';
import { LABELS, STATES } from '@/shared/generated/reference';

import { AnswerField } from '../components/AnswerField';
import { ChoiceChips, ChoiceRows, createChoices } from '../components/Choices';
import { PlaceSearchField } from '../components/PlaceSearchField';
import { QuestionSection } from '../components/Question';
import { StepFrame } from '../components/StepFrame';
import { useAnswer, useDraftActions, useSetAnswer } from '../hooks/useDraft';

const STATE_CHOICES = (Object.keys(STATES) as AustralianState[]).map((value) => ({
  value,
  label: value,
}));
const TYPE_CHOICES = createChoices(LABELS.propertyType);
const DISTANCE_CHOICES = createChoices(LABELS.bushDistance);

export function PropertyStep(): ReactElement {
  const { updateAnswers } = useDraftActions();
  const setAnswer = useSetAnswer();
  const isTravelling = useAnswer(({ scenario }) => scenario === 'Travelling');
  const state = useAnswer(({ property }) => property.state);
  const type = useAnswer(({ property }) => property.type);
  const bushDistance = useAnswer(({ property }) => property.bushDistance);

  return (
    <StepFrame
      title={isTravelling ? 'Where will you stay?' : 'Where is the property?'}
      description="Start with the town. A street address is optional."
    >
      <PlaceSearchField />
      <QuestionSection title="State or territory">
        <ChoiceChips
          label="State or territory"
          choices={STATE_CHOICES}
          value={state}
          onChange={(value) => updateAnswers((answers) => setState(answers, value))}
        />
      </QuestionSection>
      <QuestionSection title="What kind of place is it?">
        <ChoiceChips
          label="Kind of place"
          choices={TYPE_CHOICES}
          value={type}
          onChange={(value) => setAnswer('property.type', value)}
        />
      </QuestionSection>
      <QuestionSection
        title="How close is bush, scrub or grassland?"
        detail="Embers can travel many kilometres, so there is risk at any distance."
      >
        <ChoiceRows
          label="Distance to bush, scrub or grassland"
          choices={DISTANCE_CHOICES}
          value={bushDistance}
          onChange={(value) => setAnswer('property.bushDistance', value)}
        />
      </QuestionSection>
      <QuestionSection title="A little more, if you like">
        <AnswerField
          path="property.address"
          label="Street address (optional)"
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <AnswerField
          path="property.label"
          label="What you call it"
          hint="The town, or a name such as “The shack”."
        />
      </QuestionSection>
    </StepFrame>
  );
}
