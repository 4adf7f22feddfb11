import { useRef, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getShelterPresets, getTriggerPresets, TRANSPORT_PRESETS } from '@/domain/plan-presets';
import type { StepSection } from '@/domain/progress';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { Banner } from '@/shared/components/Banner';
import { NOTICES } from '@/shared/generated/reference';

import { AnswerField } from '../components/AnswerField';
import { ContactList } from '../components/ContactList';
import { DestinationList } from '../components/DestinationList';
import { KitList } from '../components/KitList';
import { PresetChoices, PresetField } from '../components/PresetChoices';
import { QuestionSection } from '../components/Question';
import { StepFrame } from '../components/StepFrame';
import { useAnswer, useDraft } from '../hooks/useDraft';

interface DetailSectionsProps {
  onLayout: (section: StepSection, event: LayoutChangeEvent) => void;
}

export function TriggersStep(): ReactElement {
  const initialSection = useDraft((state) => state.section);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialSection(section: StepSection, event: LayoutChangeEvent): void {
    if (section !== initialSection || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <StepFrame
      title="When and where will you go?"
      description="Decide now, well before the day."
      scrollRef={scrollRef}
    >
      <LeaveWhenSection />
      {/* These sections start below the fold and can hold 100 controls. */}
      <AfterFirstPaint isDisabled={initialSection !== undefined}>
        <DetailSections onLayout={scrollToInitialSection} />
      </AfterFirstPaint>
    </StepFrame>
  );
}

function LeaveWhenSection(): ReactElement {
  const decision = useAnswer((answers) => answers.decision);
  return (
    <>
      {decision === 'StayAndDefend' && (
        <Banner tone="caution" icon="shield" message={NOTICES.defendCautions.join('\n\n')} />
      )}
      <QuestionSection
        title="When will you leave?"
        detail="Go by the fire danger rating. Don’t wait for smoke or a warning."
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
    </>
  );
}

function DetailSections({ onLayout }: DetailSectionsProps): ReactElement {
  const scenario = useAnswer((answers) => answers.scenario);
  const transportDetail =
    scenario === 'HomeWorkday' ? 'Who is home without a driver?' : 'Your own car, or who drives.';
  return (
    <>
      <QuestionSection
        title="Where will you go?"
        detail="Family or friends in a low-risk area, a large town or a shopping centre."
        onLayout={(event) => onLayout('destinations', event)}
      >
        <DestinationList />
      </QuestionSection>
      <QuestionSection
        title="How will everyone leave?"
        detail={`Optional. ${transportDetail}`}
        onLayout={(event) => onLayout('transport', event)}
      >
        <PresetField
          path="trigger.transportPlan"
          label="How will everyone leave?"
          presets={TRANSPORT_PRESETS}
        />
      </QuestionSection>
      <QuestionSection
        title="If it’s too late to leave"
        detail="Optional. Where you would shelter as a last resort."
        onLayout={(event) => onLayout('shelter', event)}
      >
        <PresetField
          path="trigger.backupShelter"
          label="If it’s too late to leave"
          presets={getShelterPresets(scenario)}
        />
      </QuestionSection>
      <QuestionSection
        title="Your emergency kit"
        detail="Tick what’s already packed. The rest can wait."
        onLayout={(event) => onLayout('kit', event)}
      >
        <KitList />
      </QuestionSection>
      <QuestionSection
        title="Who will you call?"
        detail="Optional. Someone should know where you’re going."
        onLayout={(event) => onLayout('contacts', event)}
      >
        <ContactList />
      </QuestionSection>
    </>
  );
}
