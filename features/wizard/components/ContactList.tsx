import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { addContact } from '@/domain/answer-edits';
import { CONTACT_ROLE_PRESETS } from '@/domain/plan-presets';
import { useServices } from '@/services/services-context';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { LIMITS } from '@/shared/generated/reference';

import { AnswerField } from './AnswerField';
import { PresetChoices } from './PresetChoices';
import { RowCard } from './RowCard';
import { useAnswer, useDraftActions } from '../hooks/useDraft';
import { useRemoveRow } from '../hooks/useRemoveRow';

const MAX_COUNT = LIMITS.count.contacts;

export function ContactList(): ReactElement {
  const { generateId } = useServices();
  const { updateAnswers } = useDraftActions();
  const ids = useAnswer(useShallow(({ contacts }) => contacts.map(({ id }) => id)));
  const [addedId, setAddedId] = useState<string>();

  function addRow(): void {
    const id = generateId();
    setAddedId(id);
    updateAnswers((answers) => addContact(answers, id));
  }

  return (
    <>
      {ids.map((id, index) => (
        <ContactCard key={id} index={index} isNew={id === addedId} />
      ))}
      {ids.length < MAX_COUNT && (
        <Button
          label={ids.length > 0 ? 'Add another contact' : 'Add a contact'}
          icon="plus"
          variant="tonal"
          onPress={addRow}
        />
      )}
    </>
  );
}

function ContactCard({ index, isNew }: { index: number; isNew: boolean }): ReactElement {
  const removeRow = useRemoveRow({
    path: 'contacts',
    maxCount: MAX_COUNT,
    message: 'Contact removed',
  });
  const path = `contacts[${index}]`;
  const name = `contact ${index + 1}`;

  return (
    <RowCard
      title={`Contact ${index + 1}`}
      actions={
        <IconButton
          icon="trash-2"
          label={`Remove ${name}`}
          variant="plain"
          onPress={() => removeRow(index)}
        />
      }
    >
      <AnswerField
        path={`${path}.name`}
        label="Name"
        aria-label={`Name of ${name}`}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={isNew}
      />
      <AnswerField
        path={`${path}.phone`}
        label="Phone"
        aria-label={`Phone of ${name}`}
        inputMode="tel"
        autoComplete="off"
        isErrorDeferred
      />
      <AnswerField path={`${path}.role`} label="Role" aria-label={`Role of ${name}`} />
      {isNew && (
        <PresetChoices
          path={`${path}.role`}
          label={`Common roles for ${name}`}
          presets={CONTACT_ROLE_PRESETS}
        />
      )}
    </RowCard>
  );
}
