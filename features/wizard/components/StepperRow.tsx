import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { RADII } from '@/shared/constants/layout';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { QuestionRow } from './Question';

interface StepperRowProps {
  title: string;
  detail?: string;
  /** The plural noun that completes the buttons' labels, as in "More pets". */
  noun: string;
  /** Null while unanswered. */
  value: number | null;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  detail,
  noun,
  value,
  min,
  max,
  onChange,
}: StepperRowProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();
  const count = value ?? 0;

  function changeCount(nextCount: number): void {
    haptics?.playTick();
    AccessibilityInfo.announceForAccessibility(String(nextCount));
    onChange(nextCount);
  }

  return (
    <QuestionRow title={title} detail={detail}>
      <View role="group" aria-label={title} style={styles.stepper}>
        <IconButton
          icon="minus"
          label={`Fewer ${noun}`}
          isDisabled={count <= min}
          onPress={() => changeCount(count - 1)}
        />
        <AppText
          variant="heading"
          color={value === null ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {value ?? '–'}
        </AppText>
        <IconButton
          icon="plus"
          label={`More ${noun}`}
          isDisabled={count >= max}
          onPress={() => changeCount(count + 1)}
        />
      </View>
    </QuestionRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  value: { flexGrow: 1, minWidth: 36, textAlign: 'center' },
}));
