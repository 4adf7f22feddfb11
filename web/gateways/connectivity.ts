import type { Connectivity } from '@/shared/types/connectivity';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
