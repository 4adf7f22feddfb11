import { LIMITS } from '@/shared/generated/reference';

import type { Session } from '../session';
import type { PlanOwner, PlanRow } from './plan-row';

export type PlanRowsById = ReadonlyMap<string, PlanRow>;

/** Returns the rows of `owner`, or the guest rows if `owner` is null. */
export function getOwnedRows(rows: PlanRowsById, owner: PlanOwner | null): PlanRow[] {
  return [...rows.values()].filter((row) => row.owner?.id === owner?.id);
}

export function isAtPlanLimit(rows: PlanRowsById, owner: PlanOwner | null): boolean {
  const liveRows = getOwnedRows(rows, owner).filter((row) => row.deletedAt === null);
  return liveRows.length >= LIMITS.count.plans;
}

/** Returns the owner of a plan that is created during `session`. */
export function getNewPlanOwner(session: Session): PlanOwner | null {
  return session.status === 'accountDeleted' ? null : session.user;
}

/** Matching on the email includes the rows of this user's earlier, deleted accounts. */
export function isRowVisible(row: PlanRow, session: Session): boolean {
  return row.owner === null || row.owner.email === session.user?.email;
}

/** An email has one account at a time, so the same email with another id is a deleted account. */
export function isRowOfDeletedAccount(row: PlanRow, session: Session): boolean {
  if (row.owner === null || !isRowVisible(row, session)) return false;
  return session.status === 'accountDeleted' || row.owner.id !== session.user?.id;
}

/**
 * Deletes go first, to make room under the plan limit. A new conflict copy goes before the upload
 * that overwrites the same content on the server.
 */
function getWritePriority(row: PlanRow): number {
  if (row.deletedAt !== null) return 0;
  return row.plan.conflictSourcePlanId !== null && row.baseVersion === 0 ? 1 : 2;
}

/** Returns the unsynced rows of `owner`, in the order in which they are sent. */
export function getWriteQueue(rows: PlanRowsById, owner: PlanOwner): PlanRow[] {
  return getOwnedRows(rows, owner)
    .filter((row) => row.hasUnsyncedChanges)
    .sort((first, second) => getWritePriority(first) - getWritePriority(second));
}
