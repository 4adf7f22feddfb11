import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { PressableFade } from '@/shared/components/PressableFade';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/shared/constants/layout';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { QuestionRow, type QuestionRowProps } from './Question';

interface YesNoRowProps extends Omit<QuestionRowProps, 'children'> {
  /** Null while unanswered. */
  value: boolean | null;
  onChange: (value: boolean) => void;
}

const OPTIONS = [
  { value: true, label: 'Yes', selectedStyle: 'selectedYes', selectedColor: 'onAccent' },
  { value: false, label: 'No', selectedStyle: 'selectedNo', selectedColor: 'background' },
] as const;

export function YesNoRow({ title, detail, note, value, onChange }: YesNoRowProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectOption(optionValue: boolean): void {
    haptics?.playTick();
    if (optionValue !== value) onChange(optionValue);
  }

  return (
    <QuestionRow title={title} detail={detail} note={note}>
      <View role="radiogroup" aria-label={title} style={styles.track}>
        {OPTIONS.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableFade
              key={option.label}
              role="radio"
              // Phones do not read a group's label, so each option repeats the question.
              aria-label={`${option.label}: ${title}`}
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              style={[styles.option, isSelected && styles[option.selectedStyle]]}
            >
              <AppText
                weight="semibold"
                color={isSelected ? option.selectedColor : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </PressableFade>
          );
        })}
      </View>
    </QuestionRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  selectedYes: { backgroundColor: colors.accent },
  selectedNo: { backgroundColor: colors.text },
}));
