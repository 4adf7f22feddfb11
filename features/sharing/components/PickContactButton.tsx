import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Recipient } from '@/domain/family-sends';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import type { ContactPicker, ContactPickResult } from '@/shared/types/contact-picker';
import { showErrorMessage } from '@/shared/utils/messages';

interface PickContactButtonProps {
  contactPicker: ContactPicker;
  onPick: (recipient: Recipient) => void;
  style: StyleProp<ViewStyle>;
}

export function PickContactButton({
  contactPicker,
  onPick,
  style,
}: PickContactButtonProps): ReactElement {
  const [choices, setChoices] = useState<Recipient[]>([]);

  function handleResult(result: ContactPickResult): void {
    if (result.outcome === 'denied') {
      showErrorMessage('Allow contacts for Saltbush in your phone’s settings, or type the email.');
    }
    if (result.outcome !== 'picked') return;

    const { name } = result;
    const emails = [...new Set(result.emails)];
    if (emails.length === 0) showErrorMessage('That contact has no email. Type it in.');
    if (emails.length > 1) setChoices(emails.map((email) => ({ name, email })));
    else onPick({ name, email: emails[0] ?? '' });
  }

  function handleChoice(recipient: Recipient): void {
    setChoices([]);
    onPick(recipient);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => contactPicker.pickContact(),
    onSuccess: handleResult,
    onError: () => showErrorMessage('Couldn’t read that contact. Type their email instead.'),
  });

  return (
    <>
      <Button
        label="From contacts"
        icon="book"
        size="small"
        variant="secondary"
        isBusy={isPending}
        onPress={mutate}
        style={style}
      />
      <Sheet isOpen={choices.length > 0} onClose={() => setChoices([])} title="Which email?">
        <RowGroup>
          {choices.map((choice) => (
            <ListRow key={choice.email} title={choice.email} onPress={() => handleChoice(choice)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
