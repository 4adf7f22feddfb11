import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinParts } from '@/domain/plan-summary';
import { useSettings } from '@/services/settings';
import { AppText } from '@/shared/components/AppText';
import { Landscape } from '@/shared/components/artwork/Landscape';
import { SPACING } from '@/shared/constants/layout';
import { REGIONS } from '@/shared/generated/reference';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

/** The height of the picture below the title, which holds the house and the hills. */
const SCENERY_HEIGHT = 112;
const MIN_TOP_PADDING = 36;

export function HomeHero(): ReactElement {
  const { region } = useSettings();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.hero, { paddingTop: Math.max(insets.top + SPACING.sm, MIN_TOP_PADDING) }]}>
      <Landscape style={StyleSheet.absoluteFill} />
      <AppText variant="label">
        {joinParts(['Saltbush', !isLargeText && region && REGIONS[region].name])}
      </AppText>
      <AppText variant="display" headingLevel={1}>
        Your plans
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins bleed the picture to the screen's edges and up to the banner.
  hero: {
    gap: SPACING.xs,
    marginHorizontal: -SPACING.gutter,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SCENERY_HEIGHT,
  },
});
