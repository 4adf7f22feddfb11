import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfficialSiteBanner } from '@/features/official-links';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { formatCount } from '@/shared/utils/text';

import { FireNearbyButton } from './FireNearbyButton';
import { HomeHero } from './HomeHero';

interface HomeHeaderProps {
  planCount: number;
  onCreatePlan: () => void;
  /** Reports the toolbar's distance from the top of the list. */
  onToolbarOffsetChange: (offset: number) => void;
}

export function HomeHeader({
  planCount,
  onCreatePlan,
  onToolbarOffsetChange,
}: HomeHeaderProps): ReactElement {
  // With large text the banner follows the toolbar, so that "Fire nearby?" needs no scrolling.
  const isLargeText = useIsLargeText();
  const hasCountLabel = planCount > 0 && !isLargeText;
  return (
    <View style={styles.header}>
      <HomeHero />
      {!isLargeText && <OfficialSiteBanner />}
      <View
        style={styles.toolbar}
        onLayout={(event) => onToolbarOffsetChange(event.nativeEvent.layout.y)}
      >
        {hasCountLabel && (
          <AppText variant="label" color="textSecondary" style={styles.planCount}>
            {formatCount(planCount, 'plan')}
          </AppText>
        )}
        <FireNearbyButton isWide={!hasCountLabel} />
        {planCount > 0 && (
          <IconButton icon="plus" label="New plan" variant="primary" onPress={onCreatePlan} />
        )}
      </View>
      {isLargeText && <OfficialSiteBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  planCount: { flex: 1 },
});
