import { useState, type ReactElement } from 'react';

import type { User } from '@/services/session';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

import { NameForm } from './NameForm';

export function NameRow({ user }: { user: User }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Kept here, so that a name typed into a dismissed sheet is still there when it reopens.
  const [draftName, setDraftName] = useState<string | null>(null);

  function handleSaved(): void {
    setDraftName(null);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="user"
        title={user.displayName ?? 'Add your name'}
        subtitle={user.email}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your name"
        message="Your family sees this when you email them a plan."
      >
        <NameForm
          initialName={draftName ?? user.displayName ?? ''}
          onChange={setDraftName}
          onSaved={handleSaved}
        />
      </Sheet>
    </>
  );
}
