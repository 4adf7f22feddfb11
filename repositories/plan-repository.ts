import type { Plan } from '@/domain/plan';
import type { PlanRefusal, PlanRow } from '@/domain/sync/plan-row';
import type { Database } from '@/shared/types/database';

interface PlanColumns {
  id: string;
  owner_id: string | null;
  owner_email: string | null;
  document: string;
  deleted_at: string | null;
  base_version: number;
  mutation_id: string | null;
  local_edit_count: number;
  has_unsynced_changes: number;
  refusal: string | null;
}

/** An upsert keeps the rowid, and with it the plan's position in creation order. */
const SAVE_PLAN_SQL = `
  INSERT INTO plans (
    id, owner_id, owner_email, document, deleted_at,
    base_version, mutation_id, local_edit_count, has_unsynced_changes, refusal
  ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    owner_id = excluded.owner_id,
    owner_email = excluded.owner_email,
    document = excluded.document,
    deleted_at = excluded.deleted_at,
    base_version = excluded.base_version,
    mutation_id = excluded.mutation_id,
    local_edit_count = excluded.local_edit_count,
    has_unsynced_changes = excluded.has_unsynced_changes,
    refusal = excluded.refusal`;

function parsePlanRow(columns: PlanColumns): PlanRow {
  const { owner_id: ownerId, owner_email: ownerEmail } = columns;
  return {
    id: columns.id,
    owner: ownerId === null || ownerEmail === null ? null : { id: ownerId, email: ownerEmail },
    plan: JSON.parse(columns.document) as Plan,
    deletedAt: columns.deleted_at,
    baseVersion: columns.base_version,
    mutationId: columns.mutation_id,
    localEditCount: columns.local_edit_count,
    hasUnsyncedChanges: columns.has_unsynced_changes === 1,
    refusal: columns.refusal === null ? null : (JSON.parse(columns.refusal) as PlanRefusal),
  };
}

/** Returns the rows of every owner, in creation order. */
export async function loadPlanRows(database: Database): Promise<PlanRow[]> {
  const rows = await database.getAllAsync<PlanColumns>('SELECT * FROM plans ORDER BY rowid', []);
  return rows.map(parsePlanRow);
}

export async function savePlanRow(database: Database, row: PlanRow): Promise<void> {
  await database.runAsync(SAVE_PLAN_SQL, [
    row.id,
    row.owner?.id ?? null,
    row.owner?.email ?? null,
    JSON.stringify(row.plan),
    row.deletedAt,
    row.baseVersion,
    row.mutationId,
    row.localEditCount,
    Number(row.hasUnsyncedChanges),
    row.refusal && JSON.stringify(row.refusal),
  ]);
}

export async function removePlanRow(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM plans WHERE id = ?', [id]);
}
