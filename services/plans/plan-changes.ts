/** Each function derives one command's rows from the state inside the command's transaction. */
import type { Plan } from '@/domain/plan';
import { applyPlanEdit } from '@/domain/plan-status';
import { getReplacementName } from '@/domain/sync/conflict-copy';
import {
  changeRowOwner,
  createPlanRow,
  deleteRow,
  editRow,
  restoreRow,
  type PlanOwner,
  type PlanRow,
} from '@/domain/sync/plan-row';
import { getNewPlanOwner, isAtPlanLimit, isRowVisible } from '@/domain/sync/row-selection';
import type { LocalState } from '@/repositories/local-store';

import { PlanLimitError, PlanNotFoundError } from './plan-errors';

export type ConflictResolution = 'keepCopy' | 'keepSource' | 'keepBoth';

function findVisibleRow(state: LocalState, id: string): PlanRow | undefined {
  const row = state.rows.get(id);
  return row && isRowVisible(row, state.session) ? row : undefined;
}

/** @throws PlanNotFoundError */
export function getVisibleRow(state: LocalState, id: string): PlanRow {
  const row = findVisibleRow(state, id);
  if (row === undefined) throw new PlanNotFoundError(id);
  return row;
}

/** @throws PlanLimitError */
export function getCreatedRow(
  state: LocalState,
  id: string,
  plan: Plan,
  owner: PlanOwner | null,
): PlanRow {
  if (state.rows.has(id)) throw new Error(`Cannot create plan ${id}: the id already exists.`);
  if (isAtPlanLimit(state.rows, owner)) throw new PlanLimitError();
  return createPlanRow(id, applyPlanEdit(plan, plan), owner);
}

/** @throws PlanLimitError */
export function getRestoredRow(state: LocalState, id: string, now: Date): PlanRow {
  const row = getVisibleRow(state, id);
  if (row.deletedAt !== null && isAtPlanLimit(state.rows, row.owner)) throw new PlanLimitError();
  return restoreRow(row, now);
}

/** The server decides which of the plans fit, because another device may have made room. */
export function getRowsMovedToAccount(state: LocalState, ids: string[]): PlanRow[] {
  const owner = getNewPlanOwner(state.session);
  if (owner === null) {
    throw new Error(`Cannot save plans to an account: session is ${state.session.status}.`);
  }
  return ids
    .flatMap((id) => state.rows.get(id) ?? [])
    .filter((row) => row.owner === null)
    .map((row) => changeRowOwner(row, owner));
}

export function getResolvedRows(
  state: LocalState,
  copyId: string,
  resolution: ConflictResolution,
  now: Date,
): PlanRow[] {
  const copy = getVisibleRow(state, copyId);
  const sourceId = copy.plan.conflictSourcePlanId;
  if (sourceId === null) return [];
  const source = findVisibleRow(state, sourceId);
  const plan = { ...copy.plan, conflictSourcePlanId: null };

  switch (resolution) {
    case 'keepBoth':
      return [editRow(copy, plan, now)];
    case 'keepSource':
      return [deleteRow(editRow(copy, plan, now), now)];
    case 'keepCopy': {
      const name = getReplacementName(plan, source?.plan);
      const keptRow = editRow(copy, { ...plan, name }, now);
      return source ? [keptRow, deleteRow(source, now)] : [keptRow];
    }
  }
}
