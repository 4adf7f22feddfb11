import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import type { ColorName } from '../constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  tonal: { content: 'accent', fill: 'accentContainer' },
  text: { content: 'accent' },
  danger: { content: 'danger', fill: 'dangerContainer' },
  emergency: { content: 'onEmergency', fill: 'emergency' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { content: 'textSecondary', fill: 'surfaceMuted' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers; it should contain the label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  'aria-label': accessibleLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border }: ButtonColors = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const fillStyle = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <PressableScale
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fillStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  medium: { minHeight: 52, paddingHorizontal: SPACING.gutter },
  large: { minHeight: 56, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
