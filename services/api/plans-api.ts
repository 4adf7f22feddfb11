import type { AxiosInstance } from 'axios';

import type { PlanRow } from '@/domain/sync/plan-row';
import type { PlanRecord } from '@/domain/sync/reconcile';
import type { components } from '@/shared/generated/api';

type PlanChanges = components['schemas']['PlanChanges'];

export async function fetchPlanChanges(
  client: AxiosInstance,
  since: number,
  signal: AbortSignal,
): Promise<PlanChanges> {
  return (await client.get<PlanChanges>('/plans', { params: { since }, signal })).data;
}

/** Sends the row's state: DELETE for a deleted row, otherwise PUT. */
export async function sendPlanRow(
  client: AxiosInstance,
  row: PlanRow,
  signal: AbortSignal,
): Promise<PlanRecord> {
  const { baseVersion, mutationId, localEditCount, plan } = row;
  const write = { baseVersion, mutationId, localEditCount };
  const response =
    row.deletedAt === null
      ? await client.put<PlanRecord>(`/plans/${row.id}`, { ...write, plan }, { signal })
      : await client.delete<PlanRecord>(`/plans/${row.id}`, { params: write, signal });
  return response.data;
}
