import type { AxiosInstance } from 'axios';

import { canPurgeRow } from '@/domain/sync/plan-row';
import { openLocalStore, type LocalStore } from '@/repositories/local-store';

import { ApiError } from './api/api-error';
import { createHttpClient } from './api/http-client';
import type { AppServices } from './app-services';
import { createPlanCommands, type PlanCommands } from './plans/plan-commands';
import { refreshSession } from './session/refresh-session';
import { createSessionCommands, type SessionCommands } from './session/session-commands';
import { createSessionManager } from './session/session-manager';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';

export type DataLayerServices = Pick<
  AppServices,
  | 'apiUrl'
  | 'clock'
  | 'connectivity'
  | 'crashReporter'
  | 'generateId'
  | 'httpAdapter'
  | 'liveUpdates'
  | 'openDatabase'
  | 'tokenStore'
>;

/** Storage, session and sync for one device. It does not depend on React. */
export interface DataLayer {
  store: LocalStore;
  httpClient: AxiosInstance;
  planCommands: PlanCommands;
  sessionCommands: SessionCommands;
  sync: SyncEngine;
  /** Starts the background work. The commands also work without it. */
  start(): void;
  stop(): void;
  /** Purges, refreshes the session and syncs: for launch, foreground and reconnection. */
  resume(): void;
}

/** Being offline or signed out remotely is normal operation, and not worth a crash report. */
function isExpectedFailure(error: unknown): boolean {
  return error instanceof ApiError && (error.isUnreachable || error.status === 401);
}

/** Resolves when the plans are loaded. It waits for neither the keychain nor the network. */
export async function openDataLayer(services: DataLayerServices): Promise<DataLayer> {
  const { clock, connectivity, crashReporter } = services;
  const store = await openLocalStore(await services.openDatabase());

  function onError(error: unknown): void {
    if (!isExpectedFailure(error)) crashReporter?.reportError(error, 'sync');
  }

  const sessionManager = createSessionManager({ ...services, store, onError });
  const { getToken, handleUnauthorized } = sessionManager;
  const httpClient = createHttpClient({
    ...services,
    getToken,
    onUnauthorized: handleUnauthorized,
  });
  const dependencies = { ...services, store, httpClient, sessionManager, getToken, onError };
  const sync = createSyncEngine(dependencies);
  let unsubscribeFromConnectivity: (() => void) | undefined;

  function purgeDeletedPlans(): Promise<unknown> {
    return store.transact(({ rows }) => ({
      removedRows: [...rows.values()].filter((row) => canPurgeRow(row, clock.now())),
    }));
  }

  function resume(): void {
    purgeDeletedPlans().catch(onError);
    refreshSession(dependencies).catch(onError);
    void sync.syncNow();
  }

  return {
    store,
    httpClient,
    sync,
    planCommands: createPlanCommands({ ...dependencies, onUnsyncedChange: sync.scheduleSync }),
    sessionCommands: createSessionCommands({ ...dependencies, syncNow: sync.syncNow }),
    resume,
    start() {
      sync.start();
      resume();
      unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
        if (isOnline) resume();
      });
    },
    stop() {
      unsubscribeFromConnectivity?.();
      sync.stop();
    },
  };
}
