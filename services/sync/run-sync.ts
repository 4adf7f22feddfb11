import type { AxiosInstance } from 'axios';
import isEqual from 'fast-deep-equal';

import { acknowledgeWrite, type PlanRefusal, type PlanRow } from '@/domain/sync/plan-row';
import { reconcileRecord, type PlanRecord, type ReconcileContext } from '@/domain/sync/reconcile';
import { getWriteQueue } from '@/domain/sync/row-selection';
import type { LocalChanges, LocalState, LocalStore } from '@/repositories/local-store';

import { ApiError, createClientError } from '../api/api-error';
import { fetchPlanChanges, sendPlanRow } from '../api/plans-api';

/** After this many conflicts the sync fails, so that competing devices back off. */
const MAX_CONFLICTS_PER_SYNC = 5;
/** The statuses that concern one plan. Any other failure would recur for the next plan too. */
const REFUSAL_STATUSES = [400, 404, 413, 422];

export interface SyncContext extends ReconcileContext {
  store: LocalStore;
  httpClient: AxiosInstance;
  /** Aborted when the session of `owner` ends. */
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/** The check runs inside the transaction, so a response from an earlier session is dropped. */
function commitChanges(
  { store, signal }: SyncContext,
  getChanges: (state: LocalState) => LocalChanges,
): Promise<LocalState> {
  return store.transact((state) => {
    if (signal.aborted) throw createClientError('cancelled');
    return getChanges(state);
  });
}

/** Resolves to the updated row, or to undefined if the row has been purged. */
async function updateRow(
  context: SyncContext,
  id: string,
  update: (row: PlanRow) => PlanRow,
): Promise<PlanRow | undefined> {
  const state = await commitChanges(context, ({ rows }) => {
    const row = rows.get(id);
    return { savedRows: row ? [update(row)] : [] };
  });
  return state.rows.get(id);
}

async function saveRecords(
  context: SyncContext,
  records: PlanRecord[],
  syncCursor?: number,
): Promise<void> {
  await commitChanges(context, ({ rows }) => ({
    savedRows: records.flatMap((record) => reconcileRecord(rows.get(record.id), record, context)),
    syncCursor,
  }));
}

async function pullChanges(context: SyncContext): Promise<void> {
  const { store, httpClient, signal } = context;
  let page;
  do {
    page = await fetchPlanChanges(httpClient, store.getState().syncCursor, signal);
    await saveRecords(context, page.records, page.cursor);
  } while (page.hasMore);
}

async function saveRefusal(context: SyncContext, sentRow: PlanRow, error: ApiError): Promise<void> {
  const refusal: PlanRefusal = { code: error.code, message: error.message };
  if (isEqual(sentRow.refusal, refusal)) return;
  await updateRow(context, sentRow.id, (row) => ({ ...row, refusal }));
  // A full account is expected. Any other refusal means that the app accepted an invalid plan.
  if (error.code !== 'plan_limit_reached') context.onError(error);
}

/** Sends the row's current state. Rejects with the `ApiError` of a conflict. */
async function pushRow(context: SyncContext, id: string): Promise<void> {
  const sentRow = await updateRow(context, id, (row) =>
    row.mutationId === null ? { ...row, mutationId: context.generateId() } : row,
  );
  if (sentRow === undefined) return;

  try {
    const { version } = await sendPlanRow(context.httpClient, sentRow, context.signal);
    await updateRow(context, id, (row) => acknowledgeWrite(row, sentRow, version));
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0))) throw error;
    await saveRefusal(context, sentRow, error);
  }
}

/** Sends each unsynced row once, and again after a conflict that leaves it unsynced. */
async function pushChanges(context: SyncContext): Promise<void> {
  const sentIds = new Set<string>();
  let conflictCount = 0;

  // The queue is read again for each row, so that a new conflict copy precedes its source.
  const getNextRow = (): PlanRow | undefined =>
    getWriteQueue(context.store.getState().rows, context.owner).find(({ id }) => !sentIds.has(id));

  for (let row = getNextRow(); row !== undefined; row = getNextRow()) {
    try {
      await pushRow(context, row.id);
      sentIds.add(row.id);
    } catch (error) {
      if (!(error instanceof ApiError) || error.currentRecord === null) throw error;
      await saveRecords(context, [error.currentRecord]);
      conflictCount += 1;
      if (conflictCount >= MAX_CONFLICTS_PER_SYNC) throw error;
    }
  }
}

/** Pulls, then sends deletes, then uploads. The caller must not let two syncs overlap. */
export async function runSync(context: SyncContext): Promise<void> {
  await pullChanges(context);
  await pushChanges(context);
}
