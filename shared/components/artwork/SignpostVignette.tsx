import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Backdrop } from './Backdrop';
import { GumTree } from './GumTree';
import { useArtworkColors } from './useArtworkColors';

const SIZE = 144;

/** A round corner of the landscape, with `icon` on a signpost. */
export function SignpostVignette({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const artwork = useArtworkColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="195 74 150 150">
        <Backdrop />
        <GumTree x={314} y={186} scale={0.55} />
        <Rect x={253} y={150} width={5} height={50} rx={2} fill={artwork.trunk} />
      </Svg>
      <View style={styles.sign}>
        <Icon name={icon} size={24} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { marginBottom: SPACING.sm, borderRadius: RADII.pill, overflow: 'hidden' },
  sign: {
    position: 'absolute',
    top: 46,
    left: 35,
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.accent,
  },
}));
