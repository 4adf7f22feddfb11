import isEqual from 'fast-deep-equal';

import { LIMITS } from '@/shared/generated/reference';

import type { Plan } from '../plan';

const RETENTION_MS = LIMITS.deletedPlanRetentionDays * 24 * 60 * 60 * 1000;

export interface PlanOwner {
  id: string;
  /** Identifies the plans of a deleted account when its email signs in as a new account. */
  email: string;
}

/** Why the server refused the last upload. `message` is text for the user. */
export interface PlanRefusal {
  code: string;
  message: string;
}

/** A plan as this device stores it, with its sync columns. */
export interface PlanRow {
  id: string;
  /** Null for a guest plan. */
  owner: PlanOwner | null;
  plan: Plan;
  deletedAt: string | null;
  /** The server version on which the local changes are based; 0 before the first upload. */
  baseVersion: number;
  /** Identifies every request made on `baseVersion`, so that a lost response is recognised. */
  mutationId: string | null;
  localEditCount: number;
  hasUnsyncedChanges: boolean;
  refusal: PlanRefusal | null;
}

export type SyncState = 'Local' | 'Synced' | 'Pending' | 'Conflict';

export function getSyncState(row: PlanRow): SyncState {
  if (row.plan.conflictSourcePlanId !== null) return 'Conflict';
  if (row.owner === null) return 'Local';
  return row.hasUnsyncedChanges ? 'Pending' : 'Synced';
}

export function createPlanRow(id: string, plan: Plan, owner: PlanOwner | null): PlanRow {
  return {
    id,
    owner: owner && { id: owner.id, email: owner.email },
    plan,
    deletedAt: null,
    baseVersion: 0,
    mutationId: null,
    localEditCount: 1,
    hasUnsyncedChanges: true,
    refusal: null,
  };
}

/** Returns the row as a plan that `owner` has never uploaded. */
export function changeRowOwner(row: PlanRow, owner: PlanOwner | null): PlanRow {
  return { ...createPlanRow(row.id, row.plan, owner), deletedAt: row.deletedAt };
}

function recordLocalChange(row: PlanRow): PlanRow {
  return { ...row, localEditCount: row.localEditCount + 1, hasUnsyncedChanges: true };
}

/** An edit is always newer than the document that it replaces, even on a slow clock. */
function recordEdit(row: PlanRow, plan: Plan, now: Date): PlanRow {
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(row.plan.updatedAt) + 1));
  return {
    ...recordLocalChange(row),
    plan: { ...plan, updatedAt: updatedAt.toISOString() },
    deletedAt: null,
  };
}

/**
 * Returns the row holding `plan`, or `row` itself if nothing differs. A change of `currentStep`
 * alone is not an edit. An edit restores a deleted row, because the plan may have been deleted on
 * another device while the user was typing.
 */
export function editRow(row: PlanRow, plan: Plan, now: Date): PlanRow {
  const { currentStep } = row.plan;
  if (!isEqual({ ...plan, currentStep }, row.plan)) return recordEdit(row, plan, now);
  return plan.currentStep === currentStep ? row : { ...row, plan };
}

export function deleteRow(row: PlanRow, now: Date): PlanRow {
  if (row.deletedAt !== null) return row;
  return { ...recordLocalChange(row), deletedAt: now.toISOString(), refusal: null };
}

export function restoreRow(row: PlanRow, now: Date): PlanRow {
  return row.deletedAt === null ? row : recordEdit(row, row.plan, now);
}

export function advanceBaseVersion(row: PlanRow, baseVersion: number): PlanRow {
  return { ...row, baseVersion, mutationId: null };
}

/** Applies the server's acceptance, as `version`, of a request that was built from `sentRow`. */
export function acknowledgeWrite(row: PlanRow, sentRow: PlanRow, version: number): PlanRow {
  return {
    ...advanceBaseVersion(row, version),
    hasUnsyncedChanges: row.localEditCount !== sentRow.localEditCount,
    refusal: null,
  };
}

export function isPastRetention(row: PlanRow, now: Date): boolean {
  return row.deletedAt !== null && now.getTime() - Date.parse(row.deletedAt) > RETENTION_MS;
}

/** An account's deleted row outlives the retention period until the server has the delete. */
export function canPurgeRow(row: PlanRow, now: Date): boolean {
  return isPastRetention(row, now) && (row.owner === null || !row.hasUnsyncedChanges);
}
