import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNamedDestinations, getPlanName } from '@/domain/plan';
import { describeDecision, joinParts } from '@/domain/plan-summary';
import { REVIEW_STEP } from '@/domain/progress';
import { PlanSyncLabel } from '@/features/account';
import type { StoredPlan } from '@/services/plans';
import { AppText } from '@/shared/components/AppText';
import { StatusBadge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { PressableFade } from '@/shared/components/PressableFade';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

interface PlanCardProps {
  storedPlan: StoredPlan;
  isReviewDue: boolean;
}

function PlanSummary({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const { plan } = storedPlan;
  return (
    <View style={styles.summary}>
      <View style={styles.summaryText}>
        <AppText variant="heading">{getPlanName(plan)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts([plan.property.label, describeDecision(plan)])}
        </AppText>
      </View>
      <View style={styles.status}>
        <StatusBadge status={plan.status} />
        <PlanSyncLabel storedPlan={storedPlan} />
      </View>
    </View>
  );
}

export function PlanCard({ storedPlan, isReviewDue }: PlanCardProps): ReactElement {
  const { id: planId, plan } = storedPlan;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <PressableFade
        onPress={() => navigation.navigate('PlanDetail', { planId })}
        style={[styles.link, !isLargeText && styles.linkRow]}
      >
        <ProgressRing percent={plan.progress} />
        <View style={!isLargeText && styles.fill}>
          <PlanSummary storedPlan={storedPlan} />
        </View>
      </PressableFade>
      {getNamedDestinations(plan).length > 0 && (
        <Button
          label="Use this plan now"
          aria-label={`Use this plan now: ${getPlanName(plan)}`}
          icon="navigation"
          variant={plan.status === 'Draft' ? 'tonal' : 'primary'}
          onPress={() => navigation.navigate('ActionMode', { planId })}
          style={styles.action}
        />
      )}
      {isReviewDue && (
        <View style={styles.reviewPrompt}>
          <ListRow
            icon="calendar"
            tone="info"
            title="Time for a yearly review"
            subtitle="Check that this plan still fits."
            onPress={() => navigation.navigate('Wizard', { planId, step: REVIEW_STEP })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  link: { gap: SPACING.md, padding: SPACING.lg },
  linkRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  // The status wraps under the text when the two do not fit on one line.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  summaryText: { flexShrink: 1 },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  action: { minHeight: 48, marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  reviewPrompt: {
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
