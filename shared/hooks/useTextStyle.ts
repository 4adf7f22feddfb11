import { createContext, use } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  TYPE_STYLES,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';

/** The scale that the app applies to text itself. It is 1 on phones, where the system scales. */
export const TextScaleContext = createContext(1);

/** The usable width, in points of unscaled text, below which side-by-side content should stack. */
const MIN_ROW_WIDTH = 280;

export function useTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const typeStyle = TYPE_STYLES[variant];
  const scale = Math.min(use(TextScaleContext), typeStyle.maxScale ?? Infinity);
  return {
    fontFamily: FONT_FAMILIES[weight ?? typeStyle.weight],
    fontSize: typeStyle.fontSize * scale,
    lineHeight: typeStyle.lineHeight * scale,
    letterSpacing: typeStyle.letterSpacing,
    textTransform: typeStyle.textTransform,
  };
}

/** Returns true when text is so large for the window that rows should become columns. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * use(TextScaleContext)) < MIN_ROW_WIDTH;
}
