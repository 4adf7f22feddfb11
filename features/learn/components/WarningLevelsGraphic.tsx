import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { HAZARD_COLORS } from '@/shared/constants/hazard-colors';

import { ExplanationCard, LegendRow } from './ExplanationCard';

/** Names and colours are those of the Australian Warning System. */
const LEVELS = [
  {
    name: 'Advice',
    meaning: 'Yellow. No immediate danger, so keep checking.',
    fill: HAZARD_COLORS.yellow,
    stroke: HAZARD_COLORS.darkSymbol,
  },
  {
    name: 'Watch and Act',
    meaning: 'Orange. The threat is higher, so start acting.',
    fill: HAZARD_COLORS.orange,
    stroke: HAZARD_COLORS.darkSymbol,
  },
  {
    name: 'Emergency Warning',
    meaning: 'Red. The highest level, when any delay risks lives.',
    fill: HAZARD_COLORS.red,
    stroke: HAZARD_COLORS.lightSymbol,
  },
];

export function WarningLevelsGraphic(): ReactElement {
  return (
    <ExplanationCard title="What each level means" caveat="A guide only. This isn’t a warning.">
      {LEVELS.map(({ name, meaning, fill, stroke }) => (
        <LegendRow
          key={name}
          symbol={<WarningTriangle fill={fill} stroke={stroke} />}
          name={name}
          meaning={meaning}
        />
      ))}
    </ExplanationCard>
  );
}

function WarningTriangle({ fill, stroke }: { fill: string; stroke: string }): ReactElement {
  return (
    <Svg width={44} height={40} viewBox="0 0 44 40">
      <Path d="M22 5 40 35H4Z" fill={fill} stroke={fill} strokeWidth={6} strokeLinejoin="round" />
      <Path d="M22 15v9m0 6v0.1" stroke={stroke} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
