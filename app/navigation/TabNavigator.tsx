import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/account';
import { HomeScreen } from '@/features/home';
import { LearnScreen } from '@/features/learn';
import { ReminderNotifications, RemindersScreen } from '@/features/reminders';
import { useContentUpdates } from '@/services/content';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import type { TabParamList } from '@/shared/types/navigation';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function BackgroundTasks(): ReactElement {
  useContentUpdates();
  return <ReminderNotifications />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={({ route }) => ({ headerShown: false, title: route.name })}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Reminders" getComponent={() => RemindersScreen} />
        <Tabs.Screen name="Learn" getComponent={() => LearnScreen} />
        <Tabs.Screen name="Account" getComponent={() => AccountScreen} />
      </Tabs.Navigator>
      <AfterFirstPaint>
        <BackgroundTasks />
      </AfterFirstPaint>
    </>
  );
}
