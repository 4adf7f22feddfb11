import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sortPlans } from '@/domain/plan-order';
import { isYearlyReviewDue } from '@/domain/yearly-review';
import { SessionBanner } from '@/features/account';
import { NextReminder } from '@/features/reminders';
import { PlanLimitError, useIsAtPlanLimit, usePlans } from '@/services/plans';
import { useNow } from '@/services/useNow';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { SPACING } from '@/shared/constants/layout';
import { showErrorMessage } from '@/shared/utils/messages';

import { HomeHeader } from '../components/HomeHeader';
import { PinnedBar } from '../components/PinnedBar';
import { PlanCard } from '../components/PlanCard';

type ScrollPosition = 'top' | 'beforeToolbar' | 'pastToolbar';

/** About one screen of cards, so that the first paint costs the same for any number of plans. */
const INITIAL_CARD_COUNT = 3;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const plans = sortPlans(usePlans());
  const isAtPlanLimit = useIsAtPlanLimit();
  const [toolbarOffset, setToolbarOffset] = useState(Infinity);
  const [scrollPosition, setScrollPosition] = useState<ScrollPosition>('top');

  function createPlan(): void {
    if (isAtPlanLimit) showErrorMessage(new PlanLimitError().message);
    else navigation.navigate('Wizard');
  }

  function updateScrollPosition({ contentOffset: { y } }: NativeScrollEvent): void {
    if (y + insets.top > toolbarOffset) setScrollPosition('pastToolbar');
    else setScrollPosition(y > SPACING.sm ? 'beforeToolbar' : 'top');
  }

  return (
    <Screen isScrollable={false} isUnderStatusBar>
      <FlatList
        data={plans}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <PlanCard storedPlan={item} isReviewDue={isYearlyReviewDue(item.plan, now)} />
            {/* After the first card, so that it never pushes "Use this plan now" off the screen. */}
            {index === 0 && <SessionBanner />}
          </View>
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        onScroll={(event) => updateScrollPosition(event.nativeEvent)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <HomeHeader
            planCount={plans.length}
            onCreatePlan={createPlan}
            onToolbarOffsetChange={setToolbarOffset}
          />
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <SessionBanner />
            <Card>
              <EmptyState
                title="No plans yet"
                message="Decide when to leave, where to go and what to take. It takes about 15 minutes."
              >
                <Button label="Create a plan" icon="plus" onPress={createPlan} />
              </EmptyState>
            </Card>
          </View>
        }
        ListFooterComponent={
          <AfterFirstPaint>
            <NextReminder />
          </AfterFirstPaint>
        }
      />
      {scrollPosition !== 'top' && <PinnedBar hasToolbar={scrollPosition === 'pastToolbar'} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xxl },
  cell: { gap: SPACING.md },
});
