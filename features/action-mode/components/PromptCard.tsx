import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface PromptCardProps {
  icon: IconName;
  onPress: () => void;
  children: ReactNode;
}

/** The outlined card that opens each screen with its most urgent action. */
export function PromptCard({ icon, onPress, children }: PromptCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <PressableScale onPress={() => onPress()} style={styles.card}>
      <View style={styles.text}>{children}</View>
      {!isLargeText && <Icon name={icon} size={22} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
