import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import { useTheme } from '../hooks/useTheme';

const SIZE = 48;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="micro" weight="bold">
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
