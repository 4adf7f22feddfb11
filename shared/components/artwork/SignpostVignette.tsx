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
      <Svg width={SIZE} height={SIZE} viewBox="190 50 170 170">
        <Backdrop />
        <GumTree x={326} y={184} scale={0.6} />
        <Rect x={256} y={140} width={5} height={56} rx={2} fill={artwork.trunk} />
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
