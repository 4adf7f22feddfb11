import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { getWriteQueue } from '@/domain/sync/row-selection';
import type { LiveEventName } from '@/shared/types/live-updates';

import { useDataLayer, useLocalState } from '../data-layer-context';
import type { SyncProgress } from './sync-engine';

export interface SyncStatus extends SyncProgress {
  /** The account's plans with a change that the server does not have, refused ones included. */
  pendingCount: number;
}

export function useSyncStatus(): SyncStatus {
  const progress = useStore(useDataLayer().sync.progress);
  const pendingCount = useLocalState(({ rows, session }) =>
    session.user ? getWriteQueue(rows, session.user).length : 0,
  );
  return { ...progress, pendingCount };
}

/** The function never rejects; `useSyncStatus` reports the outcome. */
export function useSyncNow(): () => Promise<void> {
  return useDataLayer().sync.syncNow;
}

/** The function syncs, and resolves to whether the server then has the plan's latest change. */
export function useUploadPlan(): (id: string) => Promise<boolean> {
  const { store, sync } = useDataLayer();
  return async (id) => {
    await sync.syncNow();
    return store.getState().rows.get(id)?.hasUnsyncedChanges === false;
  };
}

/** Calls `handler` for each `name` event, and each time the socket connects. */
export function useLiveEvent(name: LiveEventName, handler: () => unknown): void {
  const { sync } = useDataLayer();
  const handleEvent = useEffectEvent((eventName: LiveEventName) => {
    if (eventName === name) handler();
  });
  useEffect(() => sync.subscribeToLiveEvents((eventName) => handleEvent(eventName)), [sync]);
}
