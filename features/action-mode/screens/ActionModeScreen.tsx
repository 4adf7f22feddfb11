import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { describePlanPlace } from '@/domain/plan-summary';
import { usePracticeRecord } from '@/services/action-mode';
import { usePlan } from '@/services/plans';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import type { RootScreenProps } from '@/shared/types/navigation';
import { showMessage } from '@/shared/utils/messages';

import { ActionFrame } from '../components/ActionFrame';
import { OfficialSources } from '../components/OfficialSources';
import { PlanGuidance } from '../components/PlanGuidance';
import { PromptCard } from '../components/PromptCard';
import { useTaskTicks } from '../hooks/useTaskTicks';

export function ActionModeScreen({
  route,
  navigation,
}: RootScreenProps<'ActionMode'>): ReactElement {
  const { planId, isPractice = false } = route.params;
  const storedPlan = usePlan(planId);
  const ticks = useTaskTicks(planId, isPractice);
  const { recordPractice } = usePracticeRecord(planId);
  const goBack = useGoBack();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function openShelter(): void {
    navigation.navigate('Shelter', route.params);
  }

  function finishPractice(): void {
    recordPractice();
    showMessage('Practice done. Talk over what you’d change.');
    goBack();
  }

  const caption = storedPlan && describePlanPlace(storedPlan.plan);
  // The header has no room for the caption beside the practice marker, or in large text.
  const isCaptionInBody = useIsLargeText() || isPractice;

  return (
    <ActionFrame
      closeIcon="x"
      onClose={goBack}
      isPractice={isPractice}
      caption={isCaptionInBody ? undefined : caption}
      onOpenShelter={openShelter}
      scrollRef={scrollRef}
    >
      <PromptCard icon="chevron-right" onPress={openShelter}>
        <AppText variant="large">
          Fire close, or not sure the road is clear?{' '}
          <AppText variant="large" weight="bold">
            Don’t&nbsp;drive.
          </AppText>
        </AppText>
      </PromptCard>
      {isCaptionInBody && <AppText color="textSecondary">{caption}</AppText>}
      {storedPlan ? (
        <PlanGuidance
          storedPlan={storedPlan}
          isPractice={isPractice}
          ticks={ticks}
          onSwitch={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      ) : (
        <>
          <AppText variant="display" headingLevel={1}>
            This plan isn’t here
          </AppText>
          <AppText variant="large">It may have been deleted. Follow the official advice.</AppText>
          <OfficialSources storedPlan={undefined} />
        </>
      )}
      {isPractice && (
        <Button label="Finish practice" variant="tonal" size="large" onPress={finishPractice} />
      )}
    </ActionFrame>
  );
}
