import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useArtworkColors } from './useArtworkColors';

type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];

/** Joins ellipses into one path, because every SVG element is a native view. */
export function joinEllipses(ellipses: Ellipse[]): string {
  return ellipses
    .map(([x, y, rx, ry]) => {
      const arc = `a${rx} ${ry} 0 1 0`;
      return `M${x - rx} ${y}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0`;
    })
    .join('');
}

// prettier-ignore
const SHADED_LEAVES = joinEllipses([
  [-25, -60, 19, 9], [-4, -86, 22, 11], [24, -72, 20, 10], [37, -48, 14, 7], [-34, -40, 12, 6],
]);
// prettier-ignore
const LEAVES = joinEllipses([
  [-36, -64, 11, 6], [-18, -66, 11, 6], [-17, -92, 12, 8], [5, -90, 12, 8], [12, -77, 11, 7],
  [32, -78, 11, 7], [28, -53, 7, 5], [42, -54, 7, 5], [-42, -46, 6, 4], [-30, -44, 6, 4],
]);
// prettier-ignore
const SUNLIT_LEAVES = joinEllipses([
  [-27, -70, 10, 5], [-6, -96, 11, 7], [22, -82, 10, 6], [35, -58, 6, 4], [-36, -50, 5, 3],
]);

interface GumTreeProps {
  /** The base of the trunk. */
  x: number;
  y: number;
  scale: number;
  isDistant?: boolean;
}

export function GumTree({ x, y, scale, isDistant = false }: GumTreeProps): ReactElement {
  const artwork = useArtworkColors();
  const [shaded, plain, sunlit] = isDistant ? artwork.farFoliage : artwork.nearFoliage;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={SHADED_LEAVES} fill={shaded} />
      <G fill="none" stroke={artwork.trunk} strokeLinecap="round">
        <Path strokeWidth={5} d="M0 0C2-14-3-24 0-38" />
        <Path
          strokeWidth={3}
          d="M0-36C2-54-8-64-6-84M0-34C8-48 20-52 22-70M-1-28C-10-42-24-44-27-58"
        />
        <Path strokeWidth={1.8} d="M10-45C20-42 30-42 34-48M-14-41C-22-37-30-36-35-40" />
      </G>
      <Path d={LEAVES} fill={plain} />
      <Path d={SUNLIT_LEAVES} fill={sunlit} />
    </G>
  );
}
