import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getPersonNameError } from '@/domain/person-name';
import { useSessionCommands } from '@/services/session';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';

import { describeError } from '../error-messages';

interface NameFormProps {
  initialName: string;
  onChange: (name: string) => void;
  onSaved: () => void;
}

export function NameForm({ initialName, onChange, onSaved }: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const update = useMutation({
    mutationFn: useSessionCommands().updateAccount,
    onSuccess: onSaved,
  });
  const nameError = getPersonNameError(name);
  const saveError = update.error ? describeError(update.error) : undefined;

  function handleChangeText(nextName: string): void {
    setName(nextName);
    onChange(nextName);
  }

  function saveName(): void {
    if (!nameError) update.mutate({ displayName: name.trim() || null });
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={nameError ?? saveError}
        onChangeText={handleChangeText}
        onSubmitEditing={saveName}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <Button label="Save" isBusy={update.isPending} onPress={saveName} />
    </>
  );
}
