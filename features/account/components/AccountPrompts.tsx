import { useState, type ReactElement } from 'react';

import { useAccountSettingsSync } from '@/services/account-settings';
import { useKeepCopiesOffer, useSession } from '@/services/session';

import { GuestUploadSheet } from './GuestUploadSheet';
import { KeepCopiesSheet } from './KeepCopiesSheet';
import { useIsDeletingAccount } from '../hooks/useDeleteAccount';

/** The questions that a change of account raises, one at a time. `App` mounts it once. */
export function AccountPrompts(): ReactElement | null {
  useAccountSettingsSync();
  const { status, user } = useSession();
  const offeredCopies = useKeepCopiesOffer();
  const isDeletingAccount = useIsDeletingAccount();
  // A session restored at launch has had its offer; signing out makes the next sign-in ask again.
  const [offeredUserId, setOfferedUserId] = useState(user?.id);
  if (user === null && offeredUserId !== undefined) setOfferedUserId(undefined);

  // A sync can learn of this device's own deletion first, when the user has already chosen.
  if (isDeletingAccount) return null;
  if (offeredCopies !== null) return <KeepCopiesSheet copies={offeredCopies} />;
  if (status !== 'signedIn' || user.id === offeredUserId) return null;
  return <GuestUploadSheet onClose={() => setOfferedUserId(user.id)} />;
}
