import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import {
  AccountPrompts,
  ConflictReviewScreen,
  CreditsScreen,
  DeleteAccountScreen,
  PrivacyScreen,
  SignInScreen,
} from '@/features/account';
import { ActionModeScreen, ShelterScreen } from '@/features/action-mode';
import { ArticleScreen } from '@/features/learn';
import { OnboardingScreen } from '@/features/onboarding';
import { PlanDetailScreen, RecentlyDeletedScreen } from '@/features/plans';
import { SendToFamilyScreen, ShareStatusScreen } from '@/features/sharing';
import { PlanReadyScreen, WizardScreen } from '@/features/wizard';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/services/settings';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { SheetHost } from '@/shared/components/SheetHost';
import { useTheme } from '@/shared/hooks/useTheme';
import type { RootStackParamList } from '@/shared/types/navigation';

import { LINKING } from './linking';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Onboarding stands in for the tabs, so that public pages such as Privacy open without it. */
function MainScreen(): ReactElement {
  return useSettings().hasCompletedOnboarding ? <TabNavigator /> : <OnboardingScreen />;
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Saltbush` : 'Saltbush';
}

/** `getComponent` defers loading a screen's modules until it first opens. */
export function RootNavigator(): ReactElement {
  const { hideSplashScreen } = useServices();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={hideSplashScreen}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          <Stack.Screen name="Tabs" component={MainScreen} />
          <Stack.Screen name="Wizard" getComponent={() => WizardScreen} />
          <Stack.Screen name="PlanReady" getComponent={() => PlanReadyScreen} />
          <Stack.Screen name="PlanDetail" getComponent={() => PlanDetailScreen} />
          <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
          <Stack.Screen name="ActionMode" getComponent={() => ActionModeScreen} />
          <Stack.Screen name="Shelter" getComponent={() => ShelterScreen} />
          <Stack.Screen name="SendToFamily" getComponent={() => SendToFamilyScreen} />
          <Stack.Screen name="ShareStatus" getComponent={() => ShareStatusScreen} />
          <Stack.Screen name="ConflictReview" getComponent={() => ConflictReviewScreen} />
          <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        </Stack.Navigator>
        <AfterFirstPaint>
          <AccountPrompts />
        </AfterFirstPaint>
      </SheetHost>
    </NavigationContainer>
  );
}
