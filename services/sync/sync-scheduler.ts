import { Mutex } from 'async-mutex';

import { ApiError } from '../api/api-error';

/** Short enough that, with the wizard's autosave delay, an edit reaches another device in 1 s. */
const EDIT_DELAY_MS = 100;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Resolves when a sync that started after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Starts one sync for a burst of edits. Further edits do not postpone it. */
  scheduleSync(): void;
}

/** The jitter spreads out the devices that lost the server at the same moment. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterSeconds = (error instanceof ApiError && error.retryAfterSeconds) || 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}

/** Runs `sync` one call at a time, and retries it with backoff, until `signal` is aborted. */
export function createSyncScheduler(sync: () => Promise<void>, signal: AbortSignal): SyncScheduler {
  const mutex = new Mutex();
  let queuedSync: Promise<void> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function clearTimers(): void {
    clearTimeout(editTimer);
    clearTimeout(retryTimer);
    editTimer = undefined;
  }

  async function runQueuedSync(): Promise<void> {
    queuedSync = undefined;
    clearTimers();
    if (signal.aborted) return;
    try {
      await sync();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      retryTimer = setTimeout(() => void syncNow(), getRetryDelayMs(failureCount, error));
    }
  }

  function syncNow(): Promise<void> {
    queuedSync ??= mutex.runExclusive(runQueuedSync);
    return queuedSync;
  }

  signal.addEventListener('abort', clearTimers);

  return {
    syncNow,
    scheduleSync() {
      editTimer ??= setTimeout(() => void syncNow(), EDIT_DELAY_MS);
    },
  };
}
