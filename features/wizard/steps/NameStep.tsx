import type { ReactElement } from 'react';

import { setScenario } from '@/domain/answer-edits';
import type { Scenario } from '@/domain/plan';
import { LABELS } from '@/shared/generated/reference';

import { AnswerField } from '../components/AnswerField';
import { ChoiceRows, createChoices, type Choice } from '../components/Choices';
import { StepFrame } from '../components/StepFrame';
import { useAnswer, useDraftActions } from '../hooks/useDraft';

const SCENARIO_DETAILS: Record<Scenario, Pick<Choice<Scenario>, 'detail' | 'icon'>> = {
  HomeWorkday: { icon: 'briefcase', detail: 'Some may be at work or school' },
  HomeWeekend: { icon: 'home', detail: 'Everyone is around' },
  Travelling: { icon: 'map', detail: 'On the road or camping' },
  HolidayHouse: { icon: 'sun', detail: 'Somewhere you often stay' },
  Other: { icon: 'more-horizontal', detail: 'Anywhere else' },
};

const SCENARIO_CHOICES = createChoices(LABELS.scenario).map((choice) => ({
  ...choice,
  ...SCENARIO_DETAILS[choice.value],
}));

export function NameStep(): ReactElement {
  const { updateAnswers } = useDraftActions();
  const scenario = useAnswer((answers) => answers.scenario);
  return (
    <StepFrame
      title="What is this plan for?"
      description="Pick one for now. We save as you go, so you can stop at any time."
    >
      <ChoiceRows
        label="What this plan is for"
        choices={SCENARIO_CHOICES}
        value={scenario}
        onChange={(value) => updateAnswers((answers) => setScenario(answers, value))}
      />
      <AnswerField path="name" label="Plan name" returnKeyType="done" />
    </StepFrame>
  );
}
