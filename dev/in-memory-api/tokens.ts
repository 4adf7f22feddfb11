import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { jwtDecode } from 'jwt-decode';

import { HttpError } from './errors';
import type { ApiContext, Identity } from './route';
import type { Session } from './state';

interface Claims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

const TOKEN_LIFETIME_DAYS = 90;

function encodeSegment(value: object): string {
  return btoa(JSON.stringify(value)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns an unsigned JWT with the real server's claims. */
export function createToken(session: Session, now: Date): string {
  const claims: Claims = {
    sub: session.authId,
    sid: session.id,
    iat: getUnixTime(now),
    exp: getUnixTime(addDays(now, TOKEN_LIFETIME_DAYS)),
  };
  return `${encodeSegment({ alg: 'none' })}.${encodeSegment(claims)}.unsigned`;
}

function decodeClaims(token: string): Claims {
  try {
    return jwtDecode<Claims>(token);
  } catch {
    throw new HttpError('invalid_token');
  }
}

export function authenticateToken({ state, clock }: ApiContext, token: string): Identity {
  const claims = decodeClaims(token);
  if (claims.exp <= getUnixTime(clock.now())) throw new HttpError('invalid_token');
  const account = state.accounts.find(({ user }) => user.authId === claims.sub);
  if (!account) throw new HttpError('account_deleted');
  const session = state.sessions.find(({ id }) => id === claims.sid);
  if (!session) throw new HttpError('invalid_token');
  return { account, session };
}
