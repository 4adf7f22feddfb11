import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useSessionCommands } from '@/services/session';
import { useSyncStatus } from '@/services/sync';
import { Banner } from '@/shared/components/Banner';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { showMessage } from '@/shared/utils/messages';
import { formatCount } from '@/shared/utils/text';

import { showError } from '../error-messages';

export function SignOutRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pendingCount } = useSyncStatus();
  const signOut = useMutation({
    mutationFn: useSessionCommands().signOut,
    onSuccess: () => showMessage('Signed out'),
    onError: showError,
  });

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title="Sign out"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out?"
        message="Your account’s plans will leave this device. You’ll need a connection to sign in and get them back."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        isDestructive
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
      >
        {pendingCount > 0 && (
          <Banner
            tone="caution"
            icon="upload-cloud"
            title={`${formatCount(pendingCount, 'plan hasn’t', 'plans haven’t')} synced`}
            message="We’ll try once more. Anything left stays hidden on this device until you sign in here again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
