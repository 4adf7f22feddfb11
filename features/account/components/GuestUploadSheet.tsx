import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { formatCount } from '@/shared/utils/text';

import { PlanNameList } from './PlanNameList';
import { useGuestPlans, useSaveToAccount } from '../hooks/useGuestPlans';

/** Offers to upload the guest plans. It is open whenever there are any. */
export function GuestUploadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const guestPlans = useGuestPlans();
  const saveToAccount = useSaveToAccount();

  function acceptOffer(): void {
    saveToAccount(guestPlans);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={guestPlans.length > 0}
      onClose={onClose}
      title={`Save ${formatCount(guestPlans.length, 'plan')} to your account?`}
      message="Plans in your account open on your other phones and on the web, even if this device is lost."
      confirmLabel="Save to my account"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
    >
      <PlanNameList storedPlans={guestPlans} />
    </ConfirmSheet>
  );
}
