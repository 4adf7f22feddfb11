import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RADII } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

/** The circle of a checkbox or radio button. The pressable around it carries the role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
