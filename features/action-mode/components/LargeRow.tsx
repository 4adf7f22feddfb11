import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { CheckMark } from '@/shared/components/CheckMark';
import { PressableFade } from '@/shared/components/PressableFade';
import { SPACING } from '@/shared/constants/layout';
import { useHaptics } from '@/shared/hooks/useHaptics';

interface LargeRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  detail?: string | null;
  leading: ReactNode;
  onPress: () => void;
}

/** A list row in action mode's larger type, with a target for an unsteady thumb. */
export function LargeRow({
  title,
  detail,
  leading,
  onPress,
  ...accessibilityProps
}: LargeRowProps): ReactElement {
  const isDone = accessibilityProps.role === 'checkbox' && accessibilityProps['aria-checked'];
  return (
    <PressableFade {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="large" color={isDone ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="lead" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </PressableFade>
  );
}

interface LargeChoiceRowProps extends Pick<LargeRowProps, 'title' | 'detail' | 'onPress'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function LargeChoiceRow({
  isChecked,
  onPress,
  ...rowProps
}: LargeChoiceRowProps): ReactElement {
  const haptics = useHaptics();
  function handlePress(): void {
    haptics?.playTick();
    onPress();
  }
  return (
    <LargeRow
      {...rowProps}
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, minHeight: 52, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
