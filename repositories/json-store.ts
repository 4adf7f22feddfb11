import type { KeyValueStore } from '@/shared/types/key-value-store';

/** One JSON value under one AsyncStorage key. */
export interface JsonStore<Value> {
  /** Resolves to null when the key is absent or unreadable: no such value may block start-up. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** `key` ends in its format version, such as `settings.v1`; a new format takes a new key. */
export function createJsonStore<Value>(store: KeyValueStore, key: string): JsonStore<Value> {
  return {
    async load() {
      try {
        const json = await store.getItem(key);
        return json === null ? null : (JSON.parse(json) as Value);
      } catch {
        return null;
      }
    },
    save: (value) => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  };
}
