import type { ReactElement } from 'react';

import { getShelterPresets, getTriggerPresets, TRANSPORT_PRESETS } from '@/domain/plan-presets';
import { Banner } from '@/shared/components/Banner';
import { NOTICES } from '@/shared/generated/reference';

import { AnswerField } from '../components/AnswerField';
import { ContactList } from '../components/ContactList';
import { DestinationList } from '../components/DestinationList';
import { KitList } from '../components/KitList';
import { PresetChoices } from '../components/PresetChoices';
import { QuestionSection } from '../components/Question';
import { StepFrame } from '../components/StepFrame';
import { useAnswer } from '../hooks/useDraft';

export function TriggersStep(): ReactElement {
  const scenario = useAnswer((answers) => answers.scenario);
  const decision = useAnswer((answers) => answers.decision);
  const transportDetail =
    scenario === 'HomeWorkday'
      ? 'Optional. Is anyone home without a driver on a workday?'
      : 'Optional. Your own car, or who drives.';

  return (
    <StepFrame
      title="When and where will you go?"
      description="Decide now, so there’s nothing to debate on the day."
    >
      {decision === 'StayAndDefend' && (
        <Banner tone="caution" icon="shield" message={NOTICES.defendCautions.join(' ')} />
      )}
      <QuestionSection
        title="When will you leave?"
        detail="Go by the fire danger rating, not by smoke or a warning."
      >
        <PresetChoices
          path="trigger.leaveWhen"
          label="When to leave"
          presets={getTriggerPresets(decision)}
          layout="rows"
        />
        <AnswerField
          path="trigger.leaveWhen"
          label="We leave when"
          placeholder="Pick one above, or use your own words"
          multiline
        />
        <Banner message={NOTICES.checkRating} />
      </QuestionSection>
      <QuestionSection
        title="Where will you go?"
        detail="Family or friends in a low-risk area, a large town or a shopping centre."
      >
        <DestinationList />
      </QuestionSection>
      <QuestionSection title="How will everyone leave?" detail={transportDetail}>
        <PresetChoices
          path="trigger.transportPlan"
          label="Common ways to leave"
          presets={TRANSPORT_PRESETS}
        />
        <AnswerField
          path="trigger.transportPlan"
          label="How everyone will leave"
          isLabelHidden
          placeholder="Or use your own words"
          multiline
        />
      </QuestionSection>
      <QuestionSection
        title="If it’s too late to leave"
        detail="Optional. Where you would shelter as a last resort."
      >
        <PresetChoices
          path="trigger.backupShelter"
          label="Common shelters"
          presets={getShelterPresets(scenario)}
        />
        <AnswerField
          path="trigger.backupShelter"
          label="Backup shelter"
          isLabelHidden
          placeholder="Or use your own words"
          multiline
        />
      </QuestionSection>
      <QuestionSection
        title="Your emergency kit"
        detail="Tick what’s already packed. The rest can wait."
      >
        <KitList />
      </QuestionSection>
      <QuestionSection
        title="Who will you call?"
        detail="Optional. Someone should know where you’re going."
      >
        <ContactList />
      </QuestionSection>
    </StepFrame>
  );
}
