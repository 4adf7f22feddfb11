import { useMutation } from '@tanstack/react-query';

import { usePlanCommands, usePlans, type StoredPlan } from '@/services/plans';

import { showError } from '../error-messages';

/** Returns the live plans that belong to no account. */
export function useGuestPlans(): StoredPlan[] {
  return usePlans().filter(({ ownerId }) => ownerId === null);
}

/** The function moves guest plans into the session's account, and shows a failure. */
export function useSaveToAccount(): (guestPlans: StoredPlan[]) => void {
  const { saveGuestPlansToAccount } = usePlanCommands();
  const { mutate } = useMutation({ mutationFn: saveGuestPlansToAccount, onError: showError });
  return (guestPlans) => mutate(guestPlans.map(({ id }) => id));
}
