import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { PressableFade } from '@/shared/components/PressableFade';
import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { TabParamList } from '@/shared/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Reminders: 'bell',
  Learn: 'book-open',
  Account: 'user',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    // Lists scroll to the top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <PressableFade
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={22} color={color} />
            </View>
            <AppText variant="micro" weight={isSelected ? 'semibold' : 'medium'} color={color}>
              {route.name}
            </AppText>
          </PressableFade>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accentContainer },
}));
