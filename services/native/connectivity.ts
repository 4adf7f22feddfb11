import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/shared/types/connectivity';

export function createNetInfoConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe polls a third party. Sync finds out by itself whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    listeners.forEach((listener) => listener(isNowOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
