import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GumTree } from './GumTree';
import { useArtworkColors } from './useArtworkColors';

/** A homestead with its water tank. */
export function HomeScene(): ReactElement {
  const artwork = useArtworkColors();
  return (
    <>
      <Path d="M226 184C206 194 156 190 126 226H172C182 204 222 198 238 184Z" fill={artwork.road} />
      <G transform="translate(204 146)">
        <Path d="M6 17h50v21H6ZM1.3 20h1.5v18H1.3ZM59.3 20h1.5v18h-1.5Z" fill={artwork.wall} />
        <Path d="M-1 20 12 11 20 1H42L50 11 63 20ZM27 24h8v14h-8Z" fill={artwork.roof} />
        <Path d="M12 24h9v8h-9ZM41 24h9v8h-9Z" fill={artwork.window} />
        <Rect x={66} y={22} width={15} height={16} rx={2} fill={artwork.tank} />
        <Path d="M66 27H81M66 32H81" stroke={artwork.roof} strokeOpacity={0.35} />
      </G>
      <GumTree x={344} y={196} scale={1.02} />
    </>
  );
}

/** A packed car on a clear road. */
export function LeavingScene(): ReactElement {
  const artwork = useArtworkColors();
  return (
    <>
      <GumTree x={196} y={182} scale={0.8} />
      <Path d="M0 192C120 184 260 190 390 180V195C260 205 120 198 0 206Z" fill={artwork.road} />
      <G transform="translate(346 180)">
        <Rect x={-1.2} y={-42} width={2.4} height={42} rx={1} fill={artwork.trunk} />
        <Path d="M-12-40H12L19-33 12-26H-12Z" fill={artwork.paint} />
        <Path
          d="M-6-33H9M5-36.5 9-33 5-29.5"
          fill="none"
          stroke={artwork.skyHorizon}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </G>
      <G transform="translate(238 156) rotate(-2)">
        <Rect x={13} y={-8} width={18} height={8} rx={2} fill={artwork.wall} />
        <Rect x={33} y={-6} width={11} height={6} rx={3} fill={artwork.roof} />
        <Path
          d="M9 0H46Q50 0 53 4L61 14 74 17Q79 18 79 23V28Q79 31 76 31H3Q0 31 0 28V16L4 4Q5 0 9 0Z"
          fill={artwork.paint}
        />
        <Path d="M9 4H21V14H6ZM24 4H36V14H24ZM39 4H47L55 14H39Z" fill={artwork.window} />
        <Rect x={74} y={20} width={5} height={3.5} rx={1.5} fill={artwork.trunk} />
        <G fill={artwork.tank} stroke={artwork.roof} strokeWidth={4.4}>
          <Circle cx={18} cy={31} r={5.2} />
          <Circle cx={62} cy={31} r={5.2} />
        </G>
      </G>
    </>
  );
}

/** A phone that shows a ticked plan, far from any town. */
export function OfflineScene(): ReactElement {
  const artwork = useArtworkColors();
  return (
    <>
      <GumTree x={352} y={188} scale={0.7} />
      <GumTree x={196} y={180} scale={0.42} />
      <G transform="translate(238 92) rotate(-4)">
        <Rect width={62} height={112} rx={11} fill={artwork.roof} />
        <Rect x={3.5} y={3.5} width={55} height={105} rx={8} fill={artwork.wall} />
        <Rect x={23} y={7} width={16} height={3.5} rx={1.75} fill={artwork.roof} />
        <Circle cx={31} cy={35} r={13} fill={artwork.paint} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M25 35l4.5 4.5 8-9" stroke={artwork.skyHorizon} strokeWidth={2.6} />
          <Path
            d="M11 62l2 2 4-4M11 76l2 2 4-4M11 90l2 2 4-4"
            stroke={artwork.paint}
            strokeWidth={1.8}
          />
          <Path d="M24 62H50M24 76H43M24 90H47" stroke={artwork.shrubHighlight} strokeWidth={4} />
        </G>
      </G>
    </>
  );
}
