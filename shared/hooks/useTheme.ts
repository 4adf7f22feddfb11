import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../constants/colors';

/** `App` provides the user's scheme; provide another to force it on a subtree. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
