import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useSessionCommands } from '@/services/session';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { showMessage } from '@/shared/utils/messages';

import { showError } from '../error-messages';

export function SignOutOthersRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutOthers = useMutation({
    mutationFn: useSessionCommands().signOutOtherDevices,
    onSuccess: () => showMessage('Your other devices are signed out'),
    onError: showError,
    onSettled: () => setIsSheetOpen(false),
  });

  return (
    <>
      <ListRow
        icon="smartphone"
        tone="neutral"
        title="Sign out other devices"
        subtitle="If a phone is lost or sold"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out other devices?"
        message="They’ll stop syncing until someone signs in with a new code. Plans already on them can still be read there."
        confirmLabel="Sign out other devices"
        isBusy={signOutOthers.isPending}
        onConfirm={signOutOthers.mutate}
      />
    </>
  );
}
