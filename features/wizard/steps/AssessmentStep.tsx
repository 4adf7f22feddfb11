import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setNotOurProperty } from '@/domain/answer-edits';
import { getDefenderRequirements } from '@/domain/eligibility';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { RowGroup } from '@/shared/components/Card';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { LABELS } from '@/shared/generated/reference';

import { IconList } from '../components/IconList';
import { StepFrame } from '../components/StepFrame';
import { YesNoRow } from '../components/YesNoRow';
import { useAnswer, useDraftActions, useSetAnswer } from '../hooks/useDraft';

export function AssessmentStep(): ReactElement {
  const { updateAnswers } = useDraftActions();
  const isTravelling = useAnswer(({ scenario }) => scenario === 'Travelling');
  return (
    <StepFrame title="How prepared are you?" description="Answer for how things are today.">
      {isTravelling && (
        <Banner
          icon="map"
          title="It’s not our property"
          message="Tap to answer No to defending and to the eight property checks."
          onPress={() => updateAnswers(setNotOurProperty)}
        />
      )}
      <SectionHeader title="Your household" />
      <HouseholdQuestions />
      <PropertyChecksHeader />
      <RowGroup>
        {LABELS.prepItems.map(({ title, detail }, index) => (
          <PropertyCheck key={title} index={index} title={title} detail={detail} />
        ))}
      </RowGroup>
    </StepFrame>
  );
}

function HouseholdQuestions(): ReactElement {
  const setAnswer = useSetAnswer();
  const state = useAnswer(({ property }) => property.state);
  const mobilityOk = useAnswer(({ assessment }) => assessment.mobilityOk);
  const trainedDefender = useAnswer(({ assessment }) => assessment.trainedDefender);

  return (
    <RowGroup>
      <YesNoRow
        title="Can everyone move quickly without help?"
        value={mobilityOk}
        onChange={(isYes) => setAnswer('assessment.mobilityOk', isYes)}
      />
      <YesNoRow
        title="Is someone fit and trained to defend?"
        value={trainedDefender}
        onChange={(isYes) => setAnswer('assessment.trainedDefender', isYes)}
        note={
          <View style={styles.requirements}>
            <AppText variant="caption" color="textSecondary">
              Yes means you have all of these:
            </AppText>
            <IconList icon="minus" items={getDefenderRequirements(state)} />
          </View>
        }
      />
    </RowGroup>
  );
}

function PropertyChecksHeader(): ReactElement {
  const answeredCount = useAnswer(
    ({ assessment }) => assessment.prepItems.filter((answer) => answer !== null).length,
  );
  return (
    <SectionHeader
      title="Your property"
      detail={`${answeredCount} of ${LABELS.prepItems.length} answered`}
    />
  );
}

interface PropertyCheckProps {
  index: number;
  title: string;
  detail: string;
}

function PropertyCheck({ index, title, detail }: PropertyCheckProps): ReactElement {
  const setAnswer = useSetAnswer();
  const value = useAnswer(({ assessment }) => assessment.prepItems[index] ?? null);
  return (
    <YesNoRow
      title={title}
      detail={detail}
      value={value}
      onChange={(isYes) => setAnswer(`assessment.prepItems[${index}]`, isYes)}
    />
  );
}

const styles = StyleSheet.create({ requirements: { gap: SPACING.sm } });
