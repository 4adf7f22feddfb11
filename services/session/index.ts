import type { Session } from '@/domain/session';

import { useDataLayer, useLocalState } from '../data-layer-context';
import type { SessionCommands } from './session-commands';
import { useVisiblePlans } from '../plans/plan-hooks';
import type { StoredPlan } from '../plans/stored-plan';

export type { Session, User } from '@/domain/session';

export function useSession(): Session {
  return useLocalState((state) => state.session);
}

export function useSessionCommands(): SessionCommands {
  return useDataLayer().sessionCommands;
}

/**
 * Returns the live plans of a deleted account while the user has yet to keep or discard them, and
 * null when there is nothing to ask. The list is empty if the session's account had no plans.
 */
export function useKeepCopiesOffer(): StoredPlan[] | null {
  const { status, user } = useSession();
  const isAccountDeleted = status === 'accountDeleted';

  return useVisiblePlans((plans) => {
    const copies = plans.filter(
      ({ ownerId, deletedAt }) =>
        deletedAt === null && ownerId !== null && (isAccountDeleted || ownerId !== user?.id),
    );
    return isAccountDeleted || copies.length > 0 ? copies : null;
  });
}
