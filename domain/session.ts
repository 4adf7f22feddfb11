import type { components } from '@/shared/generated/api';

export type User = components['schemas']['User'];

/**
 * - `expired`: the server no longer accepts the token. The plans stay visible and editable.
 * - `accountDeleted`: the plans stay visible until the user keeps or discards the local copies.
 */
export type Session =
  | { status: 'guest'; user: null }
  | { status: 'signedIn' | 'expired' | 'accountDeleted'; user: User };

export type SessionEvent =
  | { type: 'signedIn'; user: User }
  | { type: 'userUpdated'; user: User }
  | { type: 'tokenRestored' }
  | { type: 'tokenLost' }
  | { type: 'accountDeleted'; userId: string }
  | { type: 'signedOut' };

export const GUEST_SESSION: Session = { status: 'guest', user: null };

/** Returns `session` itself when `event` does not apply to it. */
export function reduceSession(session: Session, event: SessionEvent): Session {
  switch (event.type) {
    case 'signedIn':
      return { status: 'signedIn', user: event.user };
    case 'userUpdated':
      return session.user?.id === event.user.id ? { ...session, user: event.user } : session;
    case 'tokenRestored':
      return session.status === 'expired' ? { ...session, status: 'signedIn' } : session;
    case 'tokenLost':
      return session.status === 'signedIn' ? { ...session, status: 'expired' } : session;
    case 'accountDeleted':
      return session.user?.id === event.userId ? { ...session, status: 'accountDeleted' } : session;
    case 'signedOut':
      return GUEST_SESSION;
  }
}

/** Returns the user on whose behalf requests can be made now. */
export function getSignedInUser(session: Session): User | null {
  return session.status === 'signedIn' ? session.user : null;
}
