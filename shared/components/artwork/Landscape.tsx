import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Backdrop } from './Backdrop';
import { joinEllipses } from './GumTree';
import { HomeScene, LeavingScene, OfflineScene } from './scenes';
import { useArtworkColors } from './useArtworkColors';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

const SCENES = { home: HomeScene, leaving: LeavingScene, offline: OfflineScene };

// prettier-ignore
const SHRUBS = joinEllipses([[14, 204, 15, 9], [48, 210, 9, 6], [372, 202, 16, 10]]);
// prettier-ignore
const SUNLIT_SHRUBS = joinEllipses([[32, 207, 12, 7], [352, 206, 12, 7], [390, 206, 12, 7]]);

export type SceneName = keyof typeof SCENES;

interface LandscapeProps {
  scene?: SceneName;
  /** The colour of the surface below, which the lower edge blends into. */
  groundColor?: ColorName;
  /** Sets the size. The whole picture is 390 by 230; a taller box zooms in on its right side. */
  style: StyleProp<ViewStyle>;
}

export function Landscape({
  scene = 'home',
  groundColor = 'background',
  style,
}: LandscapeProps): ReactElement {
  const { colors } = useTheme();
  const artwork = useArtworkColors();
  const Scene = SCENES[scene];
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 230"
        preserveAspectRatio="xMaxYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Backdrop />
        <Scene />
        <Path d={SUNLIT_SHRUBS} fill={artwork.shrubHighlight} />
        <Path d={SHRUBS} fill={artwork.shrub} />
        <Path d="M0 212C90 202 150 222 240 216S350 204 390 210V231H0Z" fill={colors[groundColor]} />
      </Svg>
    </View>
  );
}
