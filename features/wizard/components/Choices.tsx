import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import type { IconName } from '@/shared/components/Icon';
import { RadioRow } from '@/shared/components/SelectionRows';
import { SPACING } from '@/shared/constants/layout';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function createChoices<Value extends string>(
  labels: Record<Value, string>,
): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function ChoiceRows<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <RadioRow
          key={choice.value}
          title={choice.label}
          subtitle={choice.detail}
          icon={choice.icon}
          isChecked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </RowGroup>
  );
}

export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
