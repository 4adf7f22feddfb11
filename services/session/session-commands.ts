import type { AxiosInstance } from 'axios';

import { reduceSession } from '@/domain/session';
import { changeRowOwner } from '@/domain/sync/plan-row';
import { getOwnedRows, getWriteQueue, isRowOfDeletedAccount } from '@/domain/sync/row-selection';
import type { LocalChanges, LocalState, LocalStore } from '@/repositories/local-store';

import type { SessionManager } from './session-manager';
import * as accountApi from '../api/account-api';
import { ApiError } from '../api/api-error';

/** The commands that need the server reject with `ApiError`. */
export interface SessionCommands {
  requestCode(email: string): Promise<void>;
  verifyCode(verification: accountApi.CodeVerification): Promise<void>;
  /** Works offline. Plans with unsynced changes stay stored, hidden, for the account's return. */
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  updateAccount(patch: accountApi.AccountPatch): Promise<void>;
  deleteAccount(options: { keepLocalCopies: boolean }): Promise<void>;
  /** Turns the plans of a deleted account into guest plans. */
  keepLocalCopies(): Promise<void>;
  discardLocalCopies(): Promise<void>;
}

interface SessionCommandOptions {
  store: LocalStore;
  httpClient: AxiosInstance;
  sessionManager: SessionManager;
  syncNow: () => Promise<void>;
  onError: (error: unknown) => void;
}

function getSignOutChanges({ rows, session }: LocalState): LocalChanges {
  // A deleted account's plans cannot be pulled again, so only `discardLocalCopies` removes them.
  const canPullAgain = session.status === 'signedIn' || session.status === 'expired';
  const ownedRows = canPullAgain ? getOwnedRows(rows, session.user) : [];
  return {
    removedRows: ownedRows.filter((row) => !row.hasUnsyncedChanges),
    session: reduceSession(session, { type: 'signedOut' }),
    syncCursor: 0,
  };
}

function getDeletedAccountChanges(state: LocalState, shouldKeepCopies: boolean): LocalChanges {
  const rows = [...state.rows.values()].filter((row) => isRowOfDeletedAccount(row, state.session));
  return {
    ...(state.session.status === 'accountDeleted' && getSignOutChanges(state)),
    savedRows: shouldKeepCopies ? rows.map((row) => changeRowOwner(row, null)) : [],
    removedRows: shouldKeepCopies ? [] : rows,
  };
}

/** A repeated DELETE, after a lost response, answers `account_deleted`. */
function ignoreAccountDeleted(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
}

export function createSessionCommands(options: SessionCommandOptions): SessionCommands {
  const { store, httpClient, sessionManager, syncNow, onError } = options;

  async function resolveLocalCopies(shouldKeepCopies: boolean): Promise<void> {
    await store.transact((state) => getDeletedAccountChanges(state, shouldKeepCopies));
  }

  return {
    requestCode: (email) => accountApi.requestCode(httpClient, email),
    async verifyCode(verification) {
      const { token, user } = await accountApi.verifyCode(httpClient, verification);
      await sessionManager.setToken(token);
      await store.transact(({ session }) => ({
        session: reduceSession(session, { type: 'signedIn', user }),
        syncCursor: 0,
      }));
    },
    async signOut() {
      const { rows, session } = store.getState();
      if (session.user && getWriteQueue(rows, session.user).length > 0) await syncNow();
      const token = await sessionManager.getToken();
      await store.transact(getSignOutChanges);
      await sessionManager.setToken(null);
      if (token !== null) accountApi.revokeSession(httpClient, token).catch(onError);
    },
    signOutOtherDevices: () => accountApi.revokeOtherSessions(httpClient),
    async updateAccount(patch) {
      const user = await accountApi.updateAccount(httpClient, patch);
      await sessionManager.dispatchEvent({ type: 'userUpdated', user });
    },
    async deleteAccount({ keepLocalCopies }) {
      const { user } = store.getState().session;
      if (user === null) throw new Error('Cannot delete an account: session is guest.');
      // The copies must include edits from other devices, which the server is about to erase.
      if (keepLocalCopies) await syncNow();
      if (store.getState().session.status !== 'accountDeleted') {
        await accountApi.deleteAccount(httpClient).catch(ignoreAccountDeleted);
      }
      if (store.getState().session.user?.id !== user.id) return;
      await store.transact((state) => {
        const session = reduceSession(state.session, { type: 'accountDeleted', userId: user.id });
        return getDeletedAccountChanges({ ...state, session }, keepLocalCopies);
      });
      await sessionManager.setToken(null);
    },
    keepLocalCopies: () => resolveLocalCopies(true),
    discardLocalCopies: () => resolveLocalCopies(false),
  };
}
