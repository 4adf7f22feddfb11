import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { GumTree, joinEllipses } from './GumTree';
import { useArtworkColors } from './useArtworkColors';
import { useTheme } from '../../hooks/useTheme';

const CLOUDS =
  'M218.5 62H226a6 6 0 0 1 6-6h14a6 6 0 0 1 6 6h9.5a4.5 4.5 0 0 1 0 9h-43a4.5 4.5 0 0 1 0-9Z' +
  'M322.5 38H330a6 6 0 0 1 6-6h10a6 6 0 0 1 6 6h5.5a4.5 4.5 0 0 1 0 9h-35a4.5 4.5 0 0 1 0-9Z';

// The first five are the Southern Cross.
// prettier-ignore
const STARS = joinEllipses([
  [262, 30, 1.4, 1.4], [280, 52, 1.1, 1.1], [262, 74, 1.5, 1.5], [246, 54, 1.2, 1.2],
  [270, 63, 0.7, 0.7], [190, 16, 0.7, 0.7], [352, 24, 0.8, 0.8], [310, 18, 0.6, 0.6],
]);

/** The sky, hills and paddock behind every scene, on a 390 by 230 canvas. */
export function Backdrop(): ReactElement {
  const artwork = useArtworkColors();
  const { scheme } = useTheme();
  const skyId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={artwork.skyTop} />
          <Stop offset={0.7} stopColor={artwork.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={200} fill={`url(#${skyId})`} />
      <Path d={scheme === 'dark' ? STARS : CLOUDS} fill={artwork.skyDetail} opacity={0.78} />
      <Path
        d="M0 150C40 132 70 140 108 146S180 118 230 112 310 128 390 100V200H0Z"
        fill={artwork.farHills}
      />
      <Path
        d="M0 166C50 150 96 166 150 160S250 132 300 140 360 146 390 138V200H0Z"
        fill={artwork.nearHills}
      />
      <GumTree x={62} y={176} scale={0.3} isDistant />
      <GumTree x={92} y={178} scale={0.24} isDistant />
      <Path d="M0 182C60 170 120 182 190 176S320 164 390 176V226H0Z" fill={artwork.paddock} />
    </>
  );
}
