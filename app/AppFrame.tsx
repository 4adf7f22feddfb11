import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { useSettings } from '@/services/settings';
import { MessageHost } from '@/shared/components/MessageHost';
import { COLORS } from '@/shared/constants/colors';
import { MAX_CONTENT_WIDTH } from '@/shared/constants/layout';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

/** Applies the colour scheme, and centres the app in a column on a wide window. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const colors = COLORS[scheme];

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: colors.surfaceMuted }]}>
        <View role="main" style={[styles.column, { backgroundColor: colors.background }]}>
          {children}
          <MessageHost />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
});
