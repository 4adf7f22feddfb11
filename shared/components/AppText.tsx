import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../constants/colors';
import { TYPE_STYLES, type FontWeight, type TextVariant } from '../constants/typography';
import { useTextStyle } from '../hooks/useTextStyle';
import { useTheme } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, weight);
  return (
    <Text
      maxFontSizeMultiplier={TYPE_STYLES[variant].maxScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      // Without a minimum width of 0, a long word overflows its row in a browser.
      style={[textStyle, { color: colors[color], minWidth: 0 }, style]}
    />
  );
}
