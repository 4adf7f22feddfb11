import type { AxiosAdapter } from 'axios';

import articleList from '@/shared/generated/articles.json';
import reminderList from '@/shared/generated/reminders.json';
import type { Clock } from '@/shared/types/clock';
import type { LiveUpdates } from '@/shared/types/live-updates';

import { createAdapter, type Switches } from './adapter';
import type { ApiContext, ApiRequest, ApiResponse } from './route';
import { createRouter } from './router';
import { revokeSessions } from './routes/account';
import { purgeDeletedPlans } from './routes/plans';
import { deliverQueuedSends } from './routes/sends';
import { createSocketServer } from './socket-server';
import { createEmptyState, type Account, type ApiState, type Content } from './state';
import { authenticateToken } from './tokens';

export type { Switches } from './adapter';
export type { ApiState } from './state';

/** One device's connection to the API. */
export interface InMemoryClient {
  adapter: AxiosAdapter;
  liveUpdates: LiveUpdates;
  switches: Readonly<Switches>;
  setSwitches(patch: Partial<Switches>): void;
}

export interface InMemoryApi {
  /** Live: `state.outbox` holds the sign-in codes and the emailed plans. */
  state: ApiState;
  createClient(): InMemoryClient;
  /** Returns the last code emailed to the lower-case address `email`. */
  getSignInCode(email: string): string;
  /** Makes every existing token answer 401 `invalid_token`. */
  revokeAllSessions(): void;
  /** Runs the scheduled purge at the clock's time. */
  purgeDeletedPlans(): void;
  /** Replaces the starter articles or reminders, as an editor would. */
  publishContent(patch: Partial<Content>): void;
  /** While paused, sends stay Queued. */
  setWorkerPaused(isPaused: boolean): void;
}

interface InMemoryApiOptions {
  clock: Clock;
  generateId: () => string;
  /** The `state` of an earlier instance, to resume from. */
  state?: ApiState;
}

export function createInMemoryApi({
  clock,
  generateId,
  state = createEmptyState(),
}: InMemoryApiOptions): InMemoryApi {
  const socketServer = createSocketServer(findAccount);
  const { emitEvent } = socketServer;
  const content = { ...articleList, ...reminderList } as Content;
  const context: ApiContext = { state, content, clock, generateId, emitEvent };
  const routeRequest = createRouter(context);
  let isWorkerPaused = false;

  function findAccount(token: string): Account | null {
    try {
      return authenticateToken(context, token).account;
    } catch {
      return null;
    }
  }

  function handleRequest(request: ApiRequest): ApiResponse {
    const response = routeRequest(request);
    if (!isWorkerPaused) deliverQueuedSends(context);
    return response;
  }

  return {
    state,
    createClient() {
      const switches: Switches = { latencyMs: 0, isOffline: false, refusal: null };
      return {
        adapter: createAdapter(handleRequest, switches),
        liveUpdates: socketServer.createLiveUpdates(switches),
        switches,
        setSwitches(patch) {
          Object.assign(switches, patch);
          socketServer.refreshConnections();
        },
      };
    },
    getSignInCode(email) {
      const message = state.outbox.findLast(
        ({ kind, to }) => kind === 'signInCode' && to === email,
      );
      if (message?.kind !== 'signInCode') throw new Error(`No sign-in code was sent to ${email}.`);
      return message.code;
    },
    revokeAllSessions: () => revokeSessions(context, () => true),
    purgeDeletedPlans: () => purgeDeletedPlans(context),
    publishContent(patch) {
      Object.assign(content, patch);
      emitEvent('content.changed');
    },
    setWorkerPaused(isPaused) {
      isWorkerPaused = isPaused;
      if (!isPaused) deliverQueuedSends(context);
    },
  };
}
