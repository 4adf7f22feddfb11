import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MIN_TARGET_SIZE, SPACING } from '../constants/layout';
import { useGoBack } from '../hooks/useGoBack';

const DEFAULT_BACK_LABELS = { 'arrow-left': 'Back', x: 'Close' };

interface ScreenHeaderProps {
  icon?: keyof typeof DEFAULT_BACK_LABELS;
  backLabel?: string;
  /** Replaces the default action, which closes the screen. */
  onBack?: () => void;
  caption?: string;
  trailing?: ReactNode;
}

/** The bar at the top of a stack screen, for `Screen`'s `header`. */
export function ScreenHeader({
  icon = 'arrow-left',
  backLabel,
  onBack,
  caption,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={icon}
        label={backLabel ?? DEFAULT_BACK_LABELS[icon]}
        onPress={onBack ?? goBack}
      />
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
  trailing: { minWidth: MIN_TARGET_SIZE, alignItems: 'flex-end' },
});
