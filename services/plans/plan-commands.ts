import type { Plan } from '@/domain/plan';
import { applyPlanEdit, createDuplicate, markReady } from '@/domain/plan-status';
import { deleteRow, editRow, type PlanRow } from '@/domain/sync/plan-row';
import { getNewPlanOwner } from '@/domain/sync/row-selection';
import type { LocalState, LocalStore } from '@/repositories/local-store';
import type { Clock } from '@/shared/types/clock';

import {
  getCreatedRow,
  getResolvedRows,
  getRestoredRow,
  getRowsMovedToAccount,
  getVisibleRow,
  type ConflictResolution,
} from './plan-changes';
import { toStoredPlan, type StoredPlan } from './stored-plan';

/** Each command resolves once SQLite has committed it, and never waits for the network. */
export interface PlanCommands {
  /** @throws PlanLimitError */
  createPlan(plan: Plan, id?: string): Promise<StoredPlan>;
  /** `update` receives the stored document, so that it cannot overwrite a newer one. */
  editPlan(id: string, update: (plan: Plan) => Plan): Promise<void>;
  markPlanReady(id: string): Promise<void>;
  /** The duplicate of a guest plan is a guest plan. @throws PlanLimitError */
  duplicatePlan(id: string): Promise<StoredPlan>;
  deletePlan(id: string): Promise<void>;
  /** @throws PlanLimitError */
  restorePlan(id: string): Promise<void>;
  saveGuestPlansToAccount(ids: string[]): Promise<void>;
  resolveConflict(copyId: string, resolution: ConflictResolution): Promise<void>;
}

interface PlanCommandOptions {
  store: LocalStore;
  clock: Clock;
  generateId: () => string;
  /** Called after a command has left a change of an account's plan to upload. */
  onUnsyncedChange: () => void;
}

export function createPlanCommands(options: PlanCommandOptions): PlanCommands {
  const { store, clock, generateId, onUnsyncedChange } = options;

  async function saveRows(getRows: (state: LocalState, now: Date) => PlanRow[]): Promise<void> {
    let savedRows: PlanRow[] = [];
    await store.transact((state) => {
      savedRows = getRows(state, clock.now());
      return { savedRows };
    });
    if (savedRows.some((row) => row.owner !== null && row.hasUnsyncedChanges)) onUnsyncedChange();
  }

  function updateRow(id: string, update: (row: PlanRow, now: Date) => PlanRow): Promise<void> {
    return saveRows((state, now) => [update(getVisibleRow(state, id), now)]);
  }

  return {
    async createPlan(plan, id = generateId()) {
      await saveRows((state) => [getCreatedRow(state, id, plan, getNewPlanOwner(state.session))]);
      return toStoredPlan(getVisibleRow(store.getState(), id));
    },
    async duplicatePlan(sourceId) {
      const id = generateId();
      await saveRows((state, now) => {
        const source = getVisibleRow(state, sourceId);
        const plan = { ...createDuplicate(source.plan), updatedAt: now.toISOString() };
        return [getCreatedRow(state, id, plan, source.owner)];
      });
      return toStoredPlan(getVisibleRow(store.getState(), id));
    },
    editPlan: (id, update) =>
      updateRow(id, (row, now) => editRow(row, applyPlanEdit(row.plan, update(row.plan)), now)),
    markPlanReady: (id) => updateRow(id, (row, now) => editRow(row, markReady(row.plan, now), now)),
    deletePlan: (id) => updateRow(id, deleteRow),
    restorePlan: (id) => saveRows((state, now) => [getRestoredRow(state, id, now)]),
    saveGuestPlansToAccount: (ids) => saveRows((state) => getRowsMovedToAccount(state, ids)),
    resolveConflict: (copyId, resolution) =>
      saveRows((state, now) => getResolvedRows(state, copyId, resolution, now)),
  };
}
