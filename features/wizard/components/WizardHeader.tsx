import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { WIZARD_STEPS } from '@/domain/progress';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { PressableFade } from '@/shared/components/PressableFade';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/shared/constants/layout';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { useDraft } from '../hooks/useDraft';
import { describeStep, STEP_OUTLINE } from '../step-outline';
import { SaveStatus } from './SaveStatus';
import { StepPickerSheet } from './StepPickerSheet';

export function WizardHeader(): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const isLargeText = useIsLargeText();
  const step = useDraft((state) => state.step);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sideStyle = !isLargeText && styles.side;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={sideStyle}>
          <IconButton icon="x" label="Exit" onPress={goBack} />
        </View>
        <PressableFade
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(true)}
          style={styles.stepButton}
        >
          <View style={styles.stepName}>
            <AppText variant="caption" weight="semibold" style={styles.stepText}>
              {describeStep(step)}
            </AppText>
            <Icon name="chevron-down" size={16} color="textSecondary" />
          </View>
          {!isLargeText && (
            <AppText variant="caption" color="textSecondary">
              about {STEP_OUTLINE[step].minutesLeft} min left
            </AppText>
          )}
        </PressableFade>
        <View style={[sideStyle, styles.status]}>
          <SaveStatus />
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Plan steps"
        aria-valuemin={0}
        aria-valuemax={WIZARD_STEPS.length}
        aria-valuenow={step}
        aria-valuetext={describeStep(step)}
        style={styles.segments}
      >
        {WIZARD_STEPS.map((segment) => (
          <View key={segment} style={[styles.segment, segment <= step && styles.filledSegment]} />
        ))}
      </View>
      {isPickerOpen && <StepPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { width: 84 },
  status: { minWidth: MIN_TARGET_SIZE, alignItems: 'flex-end' },
  stepButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  stepName: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepText: { flexShrink: 1 },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
}));
