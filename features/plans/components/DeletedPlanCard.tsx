import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlanName } from '@/domain/plan';
import { describeRetention } from '@/domain/plan-summary';
import type { StoredPlan } from '@/services/plans';
import { useNow } from '@/services/useNow';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

import { usePlanActions } from '../hooks/usePlanActions';

export function DeletedPlanCard({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { restore } = usePlanActions(storedPlan.id);
  const name = getPlanName(storedPlan.plan);
  return (
    <Card style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.text}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {storedPlan.deletedAt && describeRetention(storedPlan.deletedAt, now)}
        </AppText>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${name}`}
        variant="tonal"
        size="small"
        onPress={() => void restore()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
