import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HAZARD_COLORS } from '@/shared/constants/hazard-colors';
import { RADII } from '@/shared/constants/layout';

import { ExplanationCard, LegendRow } from './ExplanationCard';

/** Names and action phrases are those of the Australian Fire Danger Rating System. */
const RATINGS = [
  { name: 'Moderate', action: 'Plan and prepare', color: HAZARD_COLORS.green },
  { name: 'High', action: 'Be ready to act', color: HAZARD_COLORS.yellow },
  {
    name: 'Extreme',
    action: 'Take action now to protect your life and property',
    color: HAZARD_COLORS.orange,
  },
  {
    name: 'Catastrophic',
    action: 'For your survival, leave bushfire risk areas',
    color: HAZARD_COLORS.red,
  },
];

const ARC_RADIUS = 76;
const ARC_WIDTH = 48;
const SEGMENT_ANGLE = Math.PI / RATINGS.length;
const SEGMENT_INSET_ANGLE = 0.02;

/** `angle` runs clockwise from the left end of a semicircle that is centred on the origin. */
function formatArcPoint(angle: number): string {
  return `${-ARC_RADIUS * Math.cos(angle)} ${-ARC_RADIUS * Math.sin(angle)}`;
}

function getSegmentPath(index: number): string {
  const start = formatArcPoint(index * SEGMENT_ANGLE + SEGMENT_INSET_ANGLE);
  const end = formatArcPoint((index + 1) * SEGMENT_ANGLE - SEGMENT_INSET_ANGLE);
  return `M ${start} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end}`;
}

/** The roadside sign without its arrow, so that it indicates no rating. */
export function FireDangerRatingsGraphic(): ReactElement {
  return (
    <ExplanationCard title="How to read the sign" caveat="A guide only. This isn’t today’s rating.">
      <View aria-hidden style={styles.sign}>
        <Svg width={200} height={100} viewBox="-100 -100 200 100">
          {RATINGS.map(({ name, color }, index) => (
            <Path
              key={name}
              d={getSegmentPath(index)}
              fill="none"
              stroke={color}
              strokeWidth={ARC_WIDTH}
            />
          ))}
        </Svg>
      </View>
      {RATINGS.map(({ name, action, color }) => (
        <LegendRow
          key={name}
          symbol={<View style={[styles.swatch, { backgroundColor: color }]} />}
          name={name}
          meaning={action}
        />
      ))}
    </ExplanationCard>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center' },
  swatch: { width: 28, height: 28, borderRadius: RADII.badge },
});
