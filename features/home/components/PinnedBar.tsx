import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { FireNearbyButton } from './FireNearbyButton';

/** Covers the status bar while Home is scrolled, and keeps "Fire nearby?" on the screen. */
export function PinnedBar({ hasToolbar }: { hasToolbar: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {hasToolbar && (
        <View style={styles.toolbar}>
          {!isLargeText && <AppText variant="heading">Your plans</AppText>}
          <FireNearbyButton isWide={isLargeText} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
