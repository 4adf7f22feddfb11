import type { Connectivity } from '@/shared/types/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
