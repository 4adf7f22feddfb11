import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlanName } from '@/domain/plan';
import { PlanSyncLabel } from '@/features/account';
import type { StoredPlan } from '@/services/plans';
import { useNow } from '@/services/useNow';
import { AppText } from '@/shared/components/AppText';
import { StatusBadge } from '@/shared/components/Badge';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { SPACING } from '@/shared/constants/layout';
import { formatTimeAgo } from '@/shared/utils/dates';

export function PlanHeading({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const now = useNow();
  const { plan } = storedPlan;
  return (
    <View style={styles.container}>
      <ScreenTitle title={getPlanName(plan)} />
      <View style={styles.status}>
        <StatusBadge status={plan.status} />
        <AppText variant="caption" color="textSecondary" style={styles.updated}>
          Updated {formatTimeAgo(plan.updatedAt, now)}
        </AppText>
        <PlanSyncLabel storedPlan={storedPlan} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  updated: { flexShrink: 1 },
});
