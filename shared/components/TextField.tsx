import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADII, SPACING } from '../constants/layout';
import { useTextStyle } from '../hooks/useTextStyle';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);

  // iOS has no live regions, so VoiceOver needs an announcement of `error`.
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText weight="medium">{label}</AppText>}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize },
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.md,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
