import { jwtDecode } from 'jwt-decode';

import { getSignedInUser, reduceSession, type SessionEvent, type User } from '@/domain/session';
import type { LocalStore } from '@/repositories/local-store';
import type { TokenStore } from '@/shared/types/token-store';

import type { ApiError } from '../api/api-error';

/** Keeps the session's status in SQLite and its token in the token store in step. */
export interface SessionManager {
  /** Resolves to null unless the session is `signedIn`. Never rejects. */
  getToken(): Promise<string | null>;
  /** A token that cannot be stored still serves until the app closes. Never rejects. */
  setToken(token: string | null): Promise<void>;
  dispatchEvent(event: SessionEvent): Promise<void>;
  handleUnauthorized(error: ApiError, rejectedToken: string): Promise<void>;
}

interface SessionManagerOptions {
  store: LocalStore;
  tokenStore: TokenStore;
  onError: (error: unknown) => void;
}

/** The token and the session are stored separately, so an interrupted sign-in can mismatch them. */
function isTokenOfUser(token: string | null, user: User | null): boolean {
  return token !== null && user !== null && jwtDecode(token).sub === user.authId;
}

/** Starts reading the stored token, without making the caller wait for the keychain. */
export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { store, tokenStore, onError } = options;
  let currentToken: string | null = null;

  async function dispatchEvent(event: SessionEvent): Promise<void> {
    await store.transact(({ session }) => ({ session: reduceSession(session, event) }));
  }

  async function loadToken(user: User): Promise<void> {
    const token = await tokenStore.getToken();
    if (isTokenOfUser(token, user)) currentToken = token;
  }

  async function restoreSession(): Promise<void> {
    const { user } = store.getState().session;
    // The iOS keychain survives a reinstall, which the database does not.
    if (user === null) return tokenStore.clearToken();
    await loadToken(user).catch(onError);
    await dispatchEvent({ type: currentToken === null ? 'tokenLost' : 'tokenRestored' });
  }

  const restoration = restoreSession().catch(onError);

  async function setToken(token: string | null): Promise<void> {
    await restoration;
    currentToken = token;
    await (token === null ? tokenStore.clearToken() : tokenStore.setToken(token)).catch(onError);
  }

  return {
    setToken,
    dispatchEvent,
    async getToken() {
      // A guest's requests do not wait for the keychain.
      if (store.getState().session.user === null) return null;
      await restoration;
      const user = getSignedInUser(store.getState().session);
      return isTokenOfUser(currentToken, user) ? currentToken : null;
    },
    async handleUnauthorized({ code }, rejectedToken) {
      const { user } = store.getState().session;
      if (user === null || rejectedToken !== currentToken || code === 'invalid_code') return;
      await dispatchEvent(
        code === 'account_deleted'
          ? { type: 'accountDeleted', userId: user.id }
          : { type: 'tokenLost' },
      );
      if (rejectedToken === currentToken) await setToken(null);
    },
  };
}
