import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@/services/app-services';
import { DataProvider } from '@/services/data-provider';
import { createQueryClient } from '@/services/query-client';
import { ServicesContext, useServices } from '@/services/services-context';
import { useAreSettingsLoaded, useSettings } from '@/services/settings';
import { HapticsContext } from '@/shared/hooks/useHaptics';
import { TextScaleContext } from '@/shared/hooks/useTextStyle';

import { AppFrame } from './AppFrame';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useAppFonts } from './useAppFonts';

export function App({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <HapticsContext value={services.haptics}>
              <TextScaleContext value={services.textScale ?? 1}>
                <QueryClientProvider client={queryClient}>
                  <AppLoader />
                </QueryClientProvider>
              </TextScaleContext>
            </HapticsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppLoader(): ReactElement | null {
  const areFontsSettled = useAppFonts();
  const areSettingsLoaded = useAreSettingsLoaded();
  return areSettingsLoaded ? <AppContent areFontsSettled={areFontsSettled} /> : null;
}

/** The database opens while the fonts load; the first screen waits for both. */
function AppContent({ areFontsSettled }: { areFontsSettled: boolean }): ReactElement {
  const { crashReporter } = useServices();
  const { crashReportsEnabled } = useSettings();

  useEffect(() => {
    crashReporter?.setEnabled(crashReportsEnabled);
  }, [crashReporter, crashReportsEnabled]);

  return (
    <AppFrame>
      <ErrorBoundary
        FallbackComponent={StartupErrorScreen}
        onError={(error) => crashReporter?.reportError(error, 'render')}
      >
        <DataProvider>{areFontsSettled && <RootNavigator />}</DataProvider>
      </ErrorBoundary>
    </AppFrame>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
