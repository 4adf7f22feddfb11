import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlanName } from '@/domain/plan';
import { NotificationSetting } from '@/features/reminders';
import { useExportPdf } from '@/features/sharing';
import { usePlan } from '@/services/plans';
import { Landscape } from '@/shared/components/artwork/Landscape';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import type { RootScreenProps } from '@/shared/types/navigation';

const ARTWORK_HEIGHT = 200;

export function PlanReadyScreen({
  navigation,
  route,
}: RootScreenProps<'PlanReady'>): ReactElement | null {
  const { planId } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { exportPdf, isExporting } = useExportPdf();
  const plan = usePlan(planId)?.plan;
  const isReady = plan?.status === 'Ready';

  // Only a Ready plan may be called ready. Plan Detail explains every other state.
  useEffect(() => {
    if (isFocused && !isReady) navigation.popTo('PlanDetail', { planId });
  }, [isFocused, isReady, navigation, planId]);

  if (!isReady) return null;
  return (
    <Screen
      isUnderStatusBar
      footer={
        <Button label="View your plan" onPress={() => navigation.popTo('PlanDetail', { planId })} />
      }
    >
      <Landscape style={[styles.artwork, { height: ARTWORK_HEIGHT + insets.top }]} />
      <View style={styles.badge}>
        <Badge label={getPlanName(plan)} tone="accent" icon="check" />
      </View>
      <ScreenTitle
        title="Your plan is ready"
        description="Well done. It opens even with no signal."
      />
      <SectionHeader title="What to do next" />
      <RowGroup>
        <ListRow
          icon="send"
          title="Send it to your family"
          subtitle="So everyone knows when and where"
          onPress={() => navigation.navigate('SendToFamily', { planId })}
        />
        <ListRow
          icon="printer"
          title="Print it"
          subtitle="The first page goes on the fridge"
          disabled={isExporting}
          trailing={
            isExporting ? (
              <ActivityIndicator aria-label="Making the PDF" color={colors.accent} />
            ) : undefined
          }
          onPress={() => exportPdf(plan)}
        />
      </RowGroup>
      <NotificationSetting />
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.xs },
  badge: { flexDirection: 'row' },
});
