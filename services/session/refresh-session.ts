import type { AxiosInstance } from 'axios';
import isEqual from 'fast-deep-equal';
import { jwtDecode } from 'jwt-decode';

import type { LocalStore } from '@/repositories/local-store';
import type { Clock } from '@/shared/types/clock';

import type { SessionManager } from './session-manager';
import { fetchAccount, refreshToken } from '../api/account-api';

/** A token lasts 90 days, so a device that opens the app every two months stays signed in. */
const REFRESH_MARGIN_MS = 60 * 24 * 60 * 60 * 1000;

interface RefreshOptions {
  store: LocalStore;
  httpClient: AxiosInstance;
  sessionManager: SessionManager;
  clock: Clock;
}

/** A token past `exp` is still sent: the server decides, because the device's clock can be wrong. */
function isRefreshDue(token: string, now: Date): boolean {
  const { exp = 0 } = jwtDecode(token);
  return exp * 1000 - now.getTime() < REFRESH_MARGIN_MS;
}

/** Renews the token early, and loads account settings that another device may have changed. */
export async function refreshSession(options: RefreshOptions): Promise<void> {
  const { store, httpClient, sessionManager, clock } = options;
  const token = await sessionManager.getToken();
  if (token === null) return;
  const { session } = store.getState();

  // If the session has changed meanwhile, a response is from an earlier one or out of date.
  const user = await fetchAccount(httpClient);
  if (store.getState().session === session && !isEqual(user, session.user)) {
    await sessionManager.dispatchEvent({ type: 'userUpdated', user });
  }

  const isTokenCurrent = async (): Promise<boolean> => (await sessionManager.getToken()) === token;
  if (!isRefreshDue(token, clock.now()) || !(await isTokenCurrent())) return;
  const newToken = await refreshToken(httpClient);
  if (await isTokenCurrent()) await sessionManager.setToken(newToken);
}
