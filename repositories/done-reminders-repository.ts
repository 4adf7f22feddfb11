import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore } from './json-store';

const DONE_REMINDERS_KEY = 'doneReminders.v1';

/** The ids of the reminder occurrences that the user has ticked. */
export async function loadDoneReminderIds(store: KeyValueStore): Promise<string[]> {
  return (await createJsonStore<string[]>(store, DONE_REMINDERS_KEY).load()) ?? [];
}

export function saveDoneReminderIds(store: KeyValueStore, ids: string[]): Promise<void> {
  return createJsonStore<string[]>(store, DONE_REMINDERS_KEY).save(ids);
}
