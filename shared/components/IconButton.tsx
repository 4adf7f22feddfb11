import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { MIN_TARGET_SIZE, RADII } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'primary' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { outlined: 'text', primary: 'onAccent', plain: 'textSecondary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
