import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore, type JsonStore } from './json-store';

/** The server's last response for one list of content. */
export interface CachedContent<Item> {
  etag: string | null;
  items: Item[];
}

export function createContentCache<Item>(
  store: KeyValueStore,
  listKey: string,
): JsonStore<CachedContent<Item>> {
  return createJsonStore(store, `content.${listKey}.v1`);
}
