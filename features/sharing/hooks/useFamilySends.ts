import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { FamilySend, Recipient } from '@/domain/family-sends';
import { getSignedInUser } from '@/domain/session';
import { useHttpClient } from '@/services/api';
import { fetchRecipients, fetchSends } from '@/services/api/sends-api';
import type { StoredPlan } from '@/services/plans';
import { useSession } from '@/services/session';
import { useLiveEvent } from '@/services/sync';

/** Brings results in while the socket is down. */
const QUEUED_POLL_INTERVAL_MS = 2_000;

export function getSendsQueryKey(userId: string | undefined, planId: string): QueryKey {
  return ['account', userId, 'sends', planId];
}

/** The plan's sends, newest first. Has no data for a guest, or for a plan outside the account. */
export function useFamilySends(storedPlan: StoredPlan): UseQueryResult<FamilySend[]> {
  const { id, ownerId, plan, hasUnsyncedChanges } = storedPlan;
  const client = useHttpClient();
  const session = useSession();
  const isEnabled = getSignedInUser(session)?.id === ownerId;
  const query = useQuery({
    queryKey: getSendsQueryKey(session.user?.id, id),
    queryFn: () => fetchSends(client, id),
    // The server cannot list the sends of a plan that it has yet to receive.
    enabled: ({ state }) => isEnabled && (!hasUnsyncedChanges || state.data !== undefined),
    refetchInterval: ({ state }) =>
      state.data?.some((send) => send.result === 'Queued') ? QUEUED_POLL_INTERVAL_MS : false,
  });
  const { refetch } = query;

  // `isOutdated` describes the server's copy of the plan, so it changes once an edit has synced.
  useEffect(() => {
    if (isEnabled && !hasUnsyncedChanges) void refetch({ cancelRefetch: false });
  }, [isEnabled, hasUnsyncedChanges, plan.updatedAt, refetch]);
  useLiveEvent('sends.changed', () => query.isEnabled && refetch());

  return query;
}

/** The people who have received any of the account's plans. */
export function useEarlierRecipients(): Recipient[] {
  const client = useHttpClient();
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['account', session.user?.id, 'recipients'],
    queryFn: () => fetchRecipients(client),
    enabled: session.status === 'signedIn',
  });
  return data ?? [];
}
