import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

/** Decorative: put the figure in text beside it. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexGrow: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
