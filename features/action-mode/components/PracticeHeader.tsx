import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { PressableScale } from '@/shared/components/PressableScale';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface PracticeHeaderProps {
  closeIcon: 'x' | 'arrow-left';
  onClose: () => void;
}

/** Marks a practice run at all times, and switches to real action mode in one tap. */
export function PracticeHeader({ closeIcon, onClose }: PracticeHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  // Both screens may be on the stack, and going back must not return to the practice run.
  function switchToRealMode(): void {
    for (const { key, name } of navigation.getState()?.routes ?? []) {
      if (name === 'ActionMode' || name === 'Shelter') {
        navigation.dispatch({ ...CommonActions.setParams({ isPractice: undefined }), source: key });
      }
    }
  }

  return (
    <View style={styles.header}>
      <IconButton icon={closeIcon} label={closeIcon === 'x' ? 'Close' : 'Back'} onPress={onClose} />
      <PressableScale onPress={switchToRealMode} style={styles.marker}>
        <AppText variant="large" weight="bold" color="background">
          Practice run
        </AppText>
        <AppText variant="caption" weight="semibold" color="background" style={styles.link}>
          {isLargeText ? 'Real fire?' : 'Real fire? Tap here'}
        </AppText>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  marker: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.banner,
    backgroundColor: colors.info,
  },
  link: { flexShrink: 1, textDecorationLine: 'underline' },
}));
