import type { Plan } from '@/domain/plan';
import type { components } from '@/shared/generated/api';

export type Schemas = components['schemas'];

export type Content = Schemas['ArticleList'] & Schemas['ReminderList'];

export interface StoredRecord {
  record: Schemas['PlanRecord'];
  changeSequence: number;
  /** `record.acceptedWrites`, each with the session that made it. */
  writes: { sessionId: string; write: Schemas['AcceptedWrite'] }[];
}

export interface StoredSend {
  send: Omit<Schemas['FamilySend'], 'isOutdated'>;
  requestId: string;
  planSnapshot: Plan;
}

export interface Account {
  user: Schemas['User'];
  changeSequence: number;
  plans: StoredRecord[];
  /** Newest request first. */
  sends: StoredSend[];
  /** One instant for each recipient emailed, retries included. */
  sendTimes: number[];
}

export interface Session {
  id: string;
  authId: string;
  deviceToken: string | null;
}

export interface SignInAttempts {
  activeCode: { digits: string; expiresAt: number; failureCount: number } | null;
  requestTimes: number[];
  failureTimes: number[];
}

type OutboxEmail =
  { kind: 'signInCode'; to: string; code: string } | { kind: 'plan'; to: string; plan: Plan };

/** Plain JSON, so that a caller can store it and resume from it. */
export interface ApiState {
  accounts: Account[];
  sessions: Session[];
  signInAttemptsByEmail: Record<string, SignInAttempts>;
  /** Oldest first. */
  outbox: OutboxEmail[];
}

export function createEmptyState(): ApiState {
  return { accounts: [], sessions: [], signInAttemptsByEmail: {}, outbox: [] };
}
