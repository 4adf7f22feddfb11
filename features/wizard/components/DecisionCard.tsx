import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { CheckMark } from '@/shared/components/CheckMark';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { PressableScale } from '@/shared/components/PressableScale';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface DecisionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isRecommended?: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function DecisionCard({
  icon,
  title,
  subtitle,
  isRecommended = false,
  isSelected,
  isDisabled = false,
  onPress,
  children,
}: DecisionCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={icon} tone={isRecommended ? 'accent' : 'neutral'} />}
        <View style={styles.titles}>
          <AppText variant="heading" color={isDisabled ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            weight={isRecommended ? 'semibold' : 'regular'}
            color={isRecommended ? 'accent' : 'textSecondary'}
          >
            {subtitle}
          </AppText>
        </View>
        {isDisabled ? (
          <Icon name="lock" color="textSecondary" />
        ) : (
          <CheckMark isChecked={isSelected} />
        )}
      </View>
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: SPACING.lg - 1, borderWidth: 2, borderColor: colors.accent },
  disabled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
}));
