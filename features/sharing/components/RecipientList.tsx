import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRecipientLabel, type Recipient } from '@/domain/family-sends';
import { useServices } from '@/services/services-context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { LIMITS } from '@/shared/generated/reference';

import { useEarlierRecipients } from '../hooks/useFamilySends';
import type { SendForm } from '../hooks/useSendForm';
import { addEntry, BLANK_RECIPIENT, findEntryIndex, isBlankEntry } from '../send-form';
import { PickContactButton } from './PickContactButton';
import { RecipientCard } from './RecipientCard';

const MAX_RECIPIENTS = LIMITS.count.recipients;

export function RecipientList({ form }: { form: SendForm }): ReactElement {
  const { contactPicker, generateId } = useServices();
  const { entries } = form.values;
  const canAppend = entries.length < MAX_RECIPIENTS;
  const hasRoom = canAppend || entries.some(isBlankEntry);
  const suggestions = useEarlierRecipients().filter(
    ({ email }) => hasRoom && findEntryIndex(entries, email) < 0,
  );

  function addRecipient(recipient: Recipient): void {
    void form.setFieldValue('entries', addEntry(entries, { ...recipient, key: generateId() }));
  }

  function appendBlankEntry(): void {
    void form.setFieldValue('entries', [...entries, { ...BLANK_RECIPIENT, key: generateId() }]);
  }

  function removeEntry(key: string): void {
    const remainingEntries = entries.filter((entry) => entry.key !== key);
    void form.setFieldValue('entries', remainingEntries);
  }

  return (
    <>
      <SectionHeader title="Send to" detail={`Up to ${MAX_RECIPIENTS} people`} />
      {suggestions.length > 0 && (
        <View role="group" aria-label="People you’ve emailed before" style={styles.row}>
          {suggestions.map((recipient) => (
            <Chip
              key={recipient.email}
              icon="plus"
              label={getRecipientLabel(recipient)}
              onPress={() => addRecipient(recipient)}
            />
          ))}
        </View>
      )}
      {entries.map(({ key }, index) => (
        <RecipientCard
          key={key}
          form={form}
          index={index}
          onRemove={entries.length > 1 ? () => removeEntry(key) : undefined}
        />
      ))}
      <View style={styles.row}>
        {canAppend ? (
          <Button
            label="Add another"
            icon="plus"
            size="small"
            variant="secondary"
            onPress={appendBlankEntry}
            style={styles.button}
          />
        ) : (
          <AppText variant="caption" color="textSecondary">
            You can send to {MAX_RECIPIENTS} people at a time.
          </AppText>
        )}
        {contactPicker && hasRoom && (
          <PickContactButton
            contactPicker={contactPicker}
            onPick={addRecipient}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
