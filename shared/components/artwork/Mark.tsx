import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_COLORS } from '../../constants/artwork-colors';

const LEAF = 'M0 0C-15-8-17-22 0-42 17-22 15-8 0 0Z';

/** The Saltbush logo, as in assets/mark.svg. */
export function Mark({ size = 40 }: { size?: number }): ReactElement {
  const { ground, house, leaf } = MARK_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Rect width={200} height={200} rx={44} fill={ground} />
        <Path
          d="M100 34 160 84V154a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10V84Z"
          fill={house}
          stroke={house}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d="M100 168V108" stroke={ground} strokeWidth={5} />
        <Path d={LEAF} transform="translate(100 114)" fill={ground} />
        <Path d={LEAF} transform="translate(99 142) rotate(-56)" fill={leaf} />
        <Path d={LEAF} transform="translate(101 142) rotate(56)" fill={leaf} />
      </Svg>
    </View>
  );
}
