import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSignedInUser, type User } from '@/domain/session';
import type { LocalStore } from '@/repositories/local-store';
import type { Clock } from '@/shared/types/clock';
import {
  LIVE_EVENT_NAMES,
  type LiveEventName,
  type LiveUpdates,
} from '@/shared/types/live-updates';

import { runSync, type SyncContext } from './run-sync';
import { createSyncScheduler, type SyncScheduler } from './sync-scheduler';
import { ApiError } from '../api/api-error';

export interface SyncProgress {
  /** `unreachable` and `failed` describe the last attempt; the engine retries by itself. */
  phase: 'idle' | 'syncing' | 'unreachable' | 'failed';
  /** The end of the last complete sync since launch. */
  lastSyncedAt: string | null;
}

/** Syncs the signed-in account's plans between `start` and `stop`. Otherwise it does nothing. */
export interface SyncEngine extends SyncScheduler {
  progress: StoreApi<SyncProgress>;
  /** Returns the function that unsubscribes. */
  subscribeToLiveEvents(listener: (name: LiveEventName) => void): () => void;
  start(): void;
  stop(): void;
}

interface SyncEngineOptions {
  store: LocalStore;
  httpClient: AxiosInstance;
  liveUpdates: LiveUpdates;
  clock: Clock;
  generateId: () => string;
  getToken: () => Promise<string | null>;
  onError: (error: unknown) => void;
}

/** Everything that belongs to one signed-in session, and ends with it. */
interface SessionSync extends SyncScheduler {
  userId: string;
  stop(): void;
}

const INITIAL_PROGRESS: SyncProgress = { phase: 'idle', lastSyncedAt: null };

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, liveUpdates, clock, getToken, onError } = options;
  const progress = createStore(() => INITIAL_PROGRESS);
  const liveEventListeners = new Set<(name: LiveEventName) => void>();
  let sessionSync: SessionSync | undefined;
  let unsubscribeFromStore: (() => void) | undefined;

  async function runSyncWithProgress(context: SyncContext): Promise<void> {
    const isRepeatedFailure = progress.getState().phase === 'failed';
    progress.setState({ phase: 'syncing' });
    try {
      await runSync(context);
      if (context.signal.aborted) return;
      progress.setState({ phase: 'idle', lastSyncedAt: clock.now().toISOString() });
    } catch (error) {
      if (context.signal.aborted) return;
      const isUnreachable = error instanceof ApiError && error.isUnreachable;
      progress.setState({ phase: isUnreachable ? 'unreachable' : 'failed' });
      if (!isRepeatedFailure) onError(error);
      throw error;
    }
  }

  function handleLiveEvent(name: LiveEventName): void {
    if (name === 'plans.changed') void sessionSync?.syncNow();
    liveEventListeners.forEach((listener) => listener(name));
  }

  function startSessionSync(user: User): SessionSync {
    const controller = new AbortController();
    const context = { ...options, owner: user, signal: controller.signal };
    const scheduler = createSyncScheduler(() => runSyncWithProgress(context), controller.signal);
    const closeConnection = liveUpdates.connect({
      getToken,
      onEvent: handleLiveEvent,
      // Any event may have been missed while the socket was closed.
      onConnect: () => LIVE_EVENT_NAMES.forEach(handleLiveEvent),
      // If the server revoked the session, this sync receives the 401.
      onDisconnect: () => void scheduler.syncNow(),
    });
    void scheduler.syncNow();

    return {
      ...scheduler,
      userId: user.id,
      stop() {
        controller.abort();
        closeConnection();
        progress.setState(INITIAL_PROGRESS);
      },
    };
  }

  function switchUser(user: User | null): void {
    if (user?.id === sessionSync?.userId) return;
    sessionSync?.stop();
    sessionSync = user ? startSessionSync(user) : undefined;
  }

  return {
    progress,
    syncNow: () => sessionSync?.syncNow() ?? Promise.resolve(),
    scheduleSync: () => sessionSync?.scheduleSync(),
    subscribeToLiveEvents(listener) {
      liveEventListeners.add(listener);
      return () => liveEventListeners.delete(listener);
    },
    start() {
      unsubscribeFromStore = store.subscribe(({ session }) => switchUser(getSignedInUser(session)));
      switchUser(getSignedInUser(store.getState().session));
    },
    stop() {
      unsubscribeFromStore?.();
      switchUser(null);
    },
  };
}
