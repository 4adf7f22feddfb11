import type { KeyValueStore } from '@/shared/types/key-value-store';

export function createFakeKeyValueStore(initialItems: Record<string, string> = {}): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}
