import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDefendBlockers } from '@/domain/eligibility';
import type { Decision } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { SPACING } from '@/shared/constants/layout';
import { LABELS, NOTICES } from '@/shared/generated/reference';

import { DecisionCard } from '../components/DecisionCard';
import { IconList } from '../components/IconList';
import { StepFrame } from '../components/StepFrame';
import { useAnswer, useSetAnswer } from '../hooks/useDraft';

/** A tap only selects a card. The decision is saved when the user confirms it. */
export function DecisionStep(): ReactElement {
  const { submitForm } = useFormikContext();
  const setAnswer = useSetAnswer();
  const answers = useAnswer((allAnswers) => allAnswers);
  const [tappedDecision, setTappedDecision] = useState<Decision | null>(null);

  const blockers = getDefendBlockers(answers);
  const isEligible = blockers.length === 0;
  const isDefending = isEligible && (tappedDecision ?? answers.decision) === 'StayAndDefend';
  const selectedDecision = isDefending ? 'StayAndDefend' : 'LeaveEarly';

  function confirmDecision(): void {
    setAnswer('decision', selectedDecision);
    void submitForm();
  }

  return (
    <StepFrame
      title="We recommend you leave early"
      description="Leaving early is always the safest choice."
      primaryAction={{
        label: `Confirm: ${LABELS.decision[selectedDecision].toLowerCase()}`,
        onPress: confirmDecision,
      }}
    >
      <View role="radiogroup" aria-label="Your decision" style={styles.cards}>
        <DecisionCard
          icon="navigation"
          title={LABELS.decision.LeaveEarly}
          subtitle="Recommended"
          isRecommended
          isSelected={!isDefending}
          onPress={() => setTappedDecision('LeaveEarly')}
        >
          <AppText color="textSecondary">
            Go before a fire starts, while the roads are clear. Next, you’ll choose when and where.
          </AppText>
        </DecisionCard>
        <DecisionCard
          icon="shield"
          title={LABELS.decision.StayAndDefend}
          subtitle={
            isEligible ? 'Always carries a risk to life' : 'Not an option for your household'
          }
          isSelected={isDefending}
          isDisabled={!isEligible}
          onPress={() => setTappedDecision('StayAndDefend')}
        >
          {isEligible ? (
            <IconList icon="alert-circle" items={NOTICES.defendCautions} />
          ) : (
            <IconList icon="x-circle" items={blockers} />
          )}
        </DecisionCard>
      </View>
      <Banner message="Homes can’t withstand a fire on a Catastrophic day, so every plan needs a place to go." />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
