import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { FamilySend } from '@/domain/family-sends';
import {
  loadDismissedSendKeys,
  saveDismissedSendKeys,
} from '@/repositories/dismissed-sends-repository';
import { useServices } from '@/services/services-context';
import { showErrorMessage } from '@/shared/utils/messages';

const QUERY_KEY = ['dismissedSends'];

interface DismissedSends {
  isDismissed: (send: FamilySend) => boolean;
  dismissSends: (sends: FamilySend[]) => void;
}

/** A dismissed failure that is retried can later go out of date, which is a new notice. */
function getSendKey(send: FamilySend): string {
  return `${send.id}:${send.result}`;
}

export function useDismissedSends(): DismissedSends {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const { data: dismissedKeys } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadDismissedSendKeys(keyValueStore),
    staleTime: Infinity,
  });
  const { mutate } = useMutation({
    mutationFn: (sends: FamilySend[]) =>
      saveDismissedSendKeys(keyValueStore, [...(dismissedKeys ?? []), ...sends.map(getSendKey)]),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: () => showErrorMessage('Couldn’t save that. Try again.'),
  });
  return {
    // True while loading, so that a dismissed notice does not flash.
    isDismissed: (send) => dismissedKeys?.includes(getSendKey(send)) ?? true,
    dismissSends: mutate,
  };
}
