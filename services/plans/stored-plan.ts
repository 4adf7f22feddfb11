import type { Plan } from '@/domain/plan';
import {
  getSyncState,
  isPastRetention,
  type PlanRefusal,
  type PlanRow,
  type SyncState,
} from '@/domain/sync/plan-row';
import { isRowVisible } from '@/domain/sync/row-selection';
import type { LocalState } from '@/repositories/local-store';

/** A plan as screens see it. It omits the protocol's columns, which change with every request. */
export interface StoredPlan {
  id: string;
  /** Null for a guest plan. */
  ownerId: string | null;
  plan: Plan;
  deletedAt: string | null;
  syncState: SyncState;
  /** True until the server has the latest change; always true for a guest plan. */
  hasUnsyncedChanges: boolean;
  refusal: PlanRefusal | null;
}

export function toStoredPlan(row: PlanRow): StoredPlan {
  return {
    id: row.id,
    ownerId: row.owner?.id ?? null,
    plan: row.plan,
    deletedAt: row.deletedAt,
    syncState: getSyncState(row),
    hasUnsyncedChanges: row.hasUnsyncedChanges,
    refusal: row.refusal,
  };
}

/** Returns the live and restorable plans that the current session may see, in creation order. */
export function getVisiblePlans({ rows, session }: LocalState, now: Date): StoredPlan[] {
  return [...rows.values()]
    .filter((row) => isRowVisible(row, session) && !isPastRetention(row, now))
    .map(toStoredPlan);
}
