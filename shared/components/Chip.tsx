import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableFade } from './PressableFade';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button, for a `radiogroup`. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <PressableFade
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText weight="medium" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </PressableFade>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
