import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

/** Dims the screen and closes the sheet on a tap. Screen readers use the sheet's Close button. */
export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => close()} style={styles.scrim} />
    </Animated.View>
  );
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
