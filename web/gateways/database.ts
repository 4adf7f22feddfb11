import { DatabaseInUseError, type Database } from '@/shared/types/database';

const LOCK_NAME = 'saltbush-database';

/** Long enough for the previous page to let go during a reload. */
const LOCK_TIMEOUT_MS = 2_000;

/** Resolves once this tab holds the lock, which the browser releases when the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseInUseError()));
  });
}

/**
 * A browser lets one tab open the SQLite file. This starts opening it at once, beside the first
 * render, and returns an `openDatabase` that rejects with `DatabaseInUseError` in any other tab.
 */
export function openInSingleTab(openDatabase: () => Promise<Database>): () => Promise<Database> {
  const database = acquireTabLock().then(openDatabase);
  // The caller of the returned function handles the rejection.
  database.catch(() => undefined);
  return () => database;
}
