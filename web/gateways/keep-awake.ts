import type { KeepAwakeGateway } from '@/shared/types/keep-awake';

/** Returns undefined where the browser has no Screen Wake Lock API. */
export function createBrowserKeepAwake(): KeepAwakeGateway | undefined {
  if (!('wakeLock' in navigator)) {
    return undefined;
  }
  // The pending request is stored, so that `deactivate` also releases a lock granted after it.
  const lockRequestsByTag = new Map<string, Promise<WakeLockSentinel>>();

  return {
    async activate(tag) {
      const lockRequest = navigator.wakeLock.request('screen');
      lockRequestsByTag.set(tag, lockRequest);
      await lockRequest;
    },
    async deactivate(tag) {
      const lockRequest = lockRequestsByTag.get(tag);
      lockRequestsByTag.delete(tag);
      await (await lockRequest)?.release();
    },
  };
}
