import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SPACING } from '../constants/layout';
import { useGoBack } from '../hooks/useGoBack';

interface ScreenHeaderProps {
  icon?: 'arrow-left' | 'x';
  backLabel?: string;
  /** Replaces the default action, which closes the screen. */
  onBack?: () => void;
  caption?: string;
  trailing?: ReactNode;
}

/** The bar at the top of a stack screen, for `Screen`'s `header`. */
export function ScreenHeader({
  icon = 'arrow-left',
  backLabel = icon === 'x' ? 'Close' : 'Back',
  onBack,
  caption,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon={icon} label={backLabel} onPress={onBack ?? goBack} />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  caption: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: 44, alignItems: 'flex-end' },
});
