import type { components } from '@/shared/generated/api';

export type User = components['schemas']['User'];

/**
 * - `expired`: the server no longer accepts the token. The plans stay visible and editable.
 * - `accountDeleted`: the plans stay visible until the user keeps or discards the local copies.
 */
interface AccountSession {
  status: 'signedIn' | 'expired' | 'accountDeleted';
  user: User;
}

export type Session = { status: 'guest'; user: null } | AccountSession;

export type SessionEvent =
  | { type: 'signedIn'; user: User }
  | { type: 'userUpdated'; user: User }
  | { type: 'tokenRestored' }
  | { type: 'tokenLost' }
  | { type: 'accountDeleted'; userId: string }
  | { type: 'signedOut' };

export const GUEST_SESSION: Session = { status: 'guest', user: null };

function isSessionOfUser(session: Session, userId: string): session is AccountSession {
  return session.user?.id === userId;
}

/** Returns `session` itself when `event` does not apply to it. */
export function reduceSession(session: Session, event: SessionEvent): Session {
  switch (event.type) {
    case 'signedIn':
      return { status: 'signedIn', user: event.user };
    case 'userUpdated':
      return isSessionOfUser(session, event.user.id) ? { ...session, user: event.user } : session;
    case 'tokenRestored':
      return session.status === 'expired' ? { ...session, status: 'signedIn' } : session;
    case 'tokenLost':
      return session.status === 'signedIn' ? { ...session, status: 'expired' } : session;
    case 'accountDeleted':
      return isSessionOfUser(session, event.userId)
        ? { ...session, status: 'accountDeleted' }
        : session;
    case 'signedOut':
      return GUEST_SESSION;
  }
}

/** Returns the user on whose behalf requests can be made now. */
export function getSignedInUser(session: Session): User | null {
  return session.status === 'signedIn' ? session.user : null;
}
