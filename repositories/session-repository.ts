import { GUEST_SESSION, type Session, type User } from '@/domain/session';
import type { Database } from '@/shared/types/database';

export interface SessionRow {
  session: Session;
  /** The `since` value for the next pull of the session's account. */
  syncCursor: number;
}

type SessionColumns = { sync_cursor: number } & (
  { status: 'guest'; user: null } | { status: Exclude<Session['status'], 'guest'>; user: string }
);

export async function loadSessionRow(database: Database): Promise<SessionRow> {
  const columns = await database.getFirstAsync<SessionColumns>('SELECT * FROM session', []);
  if (columns === null || columns.status === 'guest') {
    return { session: GUEST_SESSION, syncCursor: 0 };
  }
  return {
    session: { status: columns.status, user: JSON.parse(columns.user) as User },
    syncCursor: columns.sync_cursor,
  };
}

export async function saveSessionRow(database: Database, row: SessionRow): Promise<void> {
  const { status, user } = row.session;
  await database.runAsync(
    'INSERT OR REPLACE INTO session (id, status, user, sync_cursor) VALUES (1, ?, ?, ?)',
    [status, user && JSON.stringify(user), row.syncCursor],
  );
}
