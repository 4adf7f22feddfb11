import { useQuery, useQueryClient } from '@tanstack/react-query';

import { loadDoneReminderIds, saveDoneReminderIds } from '@/repositories/done-reminders-repository';
import { useServices } from '@/services/services-context';
import { showErrorMessage } from '@/shared/utils/messages';

const QUERY_KEY = ['doneReminders'];

function createIdSet(ids: string[]): ReadonlySet<string> {
  return new Set(ids);
}

/** The ids of the ticked occurrences. Undefined while storage is read. */
export function useDoneReminderIds(): ReadonlySet<string> | undefined {
  const { keyValueStore } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadDoneReminderIds(keyValueStore),
    select: createIdSet,
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
}

/** The change applies at once. A failed save is shown to the user. */
export function useSetReminderDone(): (occurrenceId: string, isDone: boolean) => void {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();

  return (occurrenceId, isDone) => {
    const storedIds = queryClient.getQueryData<string[]>(QUERY_KEY) ?? [];
    const otherIds = storedIds.filter((id) => id !== occurrenceId);
    const ids = isDone ? [...otherIds, occurrenceId] : otherIds;
    queryClient.setQueryData(QUERY_KEY, ids);
    saveDoneReminderIds(keyValueStore, ids).catch(() =>
      showErrorMessage('Couldn’t save that tick. It will last until you close Saltbush.'),
    );
  };
}
