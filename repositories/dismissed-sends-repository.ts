import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore } from './json-store';

const DISMISSED_SENDS_KEY = 'dismissedSends.v1';
/** Bounds the list, since nothing removes the keys of a deleted plan. */
const MAX_STORED_KEYS = 500;

/** Returns the keys of the sends whose notice the user has dismissed on this device. */
export async function loadDismissedSendKeys(store: KeyValueStore): Promise<string[]> {
  return (await createJsonStore<string[]>(store, DISMISSED_SENDS_KEY).load()) ?? [];
}

export function saveDismissedSendKeys(store: KeyValueStore, keys: string[]): Promise<void> {
  return createJsonStore<string[]>(store, DISMISSED_SENDS_KEY).save(keys.slice(-MAX_STORED_KEYS));
}
