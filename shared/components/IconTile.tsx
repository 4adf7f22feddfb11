import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].container] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
