import type { Clock } from '@/shared/types/clock';
import type { LiveEventName } from '@/shared/types/live-updates';

import type { Account, ApiState, Content, Session } from './state';

export interface ApiContext {
  state: ApiState;
  content: Content;
  clock: Clock;
  generateId: () => string;
  /** Notifies the connected clients of `account`, or of every account when it is omitted. */
  emitEvent(name: LiveEventName, account?: Account): void;
}

export interface ApiRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string | undefined>;
  /** The JSON text, or an empty string. */
  body: string;
}

export interface ApiResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

interface RouteRequest extends ApiRequest {
  /** The value of the route's `:id` segment. */
  id: string;
}

export interface Identity {
  account: Account;
  session: Session;
}

/** Handlers by method and path pattern, such as `PUT /plans/:id`. */
export type PublicRoutes = Record<string, (request: RouteRequest) => ApiResponse>;
export type AuthenticatedRoutes = Record<
  string,
  (request: RouteRequest, identity: Identity) => ApiResponse
>;

export const NO_CONTENT: ApiResponse = { status: 204 };
