import isEqual from 'fast-deep-equal';

import type { components } from '@/shared/generated/api';

import type { Plan } from '../plan';
import { createConflictCopy } from './conflict-copy';
import {
  advanceBaseVersion,
  changeRowOwner,
  createPlanRow,
  type PlanOwner,
  type PlanRow,
} from './plan-row';

export type PlanRecord = components['schemas']['PlanRecord'];

export interface ReconcileContext {
  /** The account from which the record came. */
  owner: PlanOwner;
  generateId: () => string;
}

function hasEqualContent(first: Plan, second: Plan): boolean {
  const { currentStep, updatedAt, reviewedAt } = second;
  return isEqual({ ...first, currentStep, updatedAt, reviewedAt }, second);
}

function getLivePlan(remote: PlanRecord): Plan | null {
  return remote.deletedAt === null ? remote.plan : null;
}

function takeRemote(local: PlanRow, remote: PlanRecord): PlanRow {
  // Restore returns the document that this device last had.
  const areBothDeleted = local.deletedAt !== null && remote.deletedAt !== null;
  return {
    ...advanceBaseVersion(local, remote.version),
    plan: areBothDeleted ? local.plan : (remote.plan ?? local.plan),
    deletedAt: remote.deletedAt,
    hasUnsyncedChanges: false,
    refusal: null,
  };
}

function isLocalChangeAccepted(local: PlanRow, remote: PlanRecord): boolean {
  return remote.acceptedWrites.some(
    (write) =>
      write.mutationId === local.mutationId && write.localEditCount === local.localEditCount,
  );
}

function reconcileRow(local: PlanRow, remote: PlanRecord, context: ReconcileContext): PlanRow[] {
  if (remote.version <= local.baseVersion) return [];

  const remoteRow = takeRemote(local, remote);
  const rebasedRow = advanceBaseVersion(local, remote.version);
  if (!local.hasUnsyncedChanges || isLocalChangeAccepted(local, remote)) return [remoteRow];

  // The remote record is an earlier write from this device, whose response was lost.
  if (remote.mutationId === local.mutationId) return [rebasedRow];

  // A delete never removes an edit that its user has not seen, on either side.
  const remotePlan = getLivePlan(remote);
  if (local.deletedAt !== null) return [remoteRow];
  if (remotePlan === null) return [rebasedRow];

  if (hasEqualContent(local.plan, remotePlan)) return [remoteRow];

  const isLocalNewer = Date.parse(local.plan.updatedAt) > Date.parse(remotePlan.updatedAt);
  const copy = createConflictCopy(isLocalNewer ? remotePlan : local.plan, local.id);
  return [
    isLocalNewer ? rebasedRow : remoteRow,
    createPlanRow(context.generateId(), copy, context.owner),
  ];
}

/**
 * Copies kept from a deleted account retain their ids, so another device can upload an id that a
 * different owner's row has here. That row moves to a new id unless the record has its content.
 */
function relocateRow(row: PlanRow, remote: PlanRecord, context: ReconcileContext): PlanRow[] {
  const remotePlan = getLivePlan(remote);
  if (remotePlan !== null && hasEqualContent(row.plan, remotePlan)) return [];
  return [changeRowOwner({ ...row, id: context.generateId() }, row.owner)];
}

/**
 * Returns the rows to save, in one transaction, when `remote` arrives from a pull or a 409.
 * `local` is the stored row with the same id. The rules are tabulated in docs/sync.md.
 */
export function reconcileRecord(
  local: PlanRow | undefined,
  remote: PlanRecord,
  context: ReconcileContext,
): PlanRow[] {
  if (local?.owner?.id === context.owner.id) return reconcileRow(local, remote, context);
  if (remote.plan === null) return [];

  const insertedRow = takeRemote(createPlanRow(remote.id, remote.plan, context.owner), remote);
  return local ? [insertedRow, ...relocateRow(local, remote, context)] : [insertedRow];
}
