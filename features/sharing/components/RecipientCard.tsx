import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { SPACING } from '@/shared/constants/layout';

import { SendFormField } from './SendFormField';
import type { SendForm } from '../hooks/useSendForm';

interface RecipientCardProps {
  form: SendForm;
  index: number;
  /** Absent for the only recipient, who cannot be removed. */
  onRemove?: () => void;
}

export function RecipientCard({ form, index, onRemove }: RecipientCardProps): ReactElement {
  const emailInputRef = useRef<TextInput>(null);
  const person = `person ${index + 1}`;
  return (
    <Card style={styles.card}>
      {onRemove && (
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary">
            {person}
          </AppText>
          <IconButton icon="x" variant="plain" label={`Remove ${person}`} onPress={onRemove} />
        </View>
      )}
      <SendFormField
        form={form}
        path={`entries.${index}.name`}
        label="Name (optional)"
        aria-label={`Name (optional), ${person}`}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInputRef.current?.focus()}
      />
      <SendFormField
        ref={emailInputRef}
        form={form}
        path={`entries.${index}.email`}
        label="Email"
        aria-label={`Email, ${person}`}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
});
