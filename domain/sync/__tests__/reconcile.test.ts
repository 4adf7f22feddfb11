import { createReadyPlan } from '@/dev/sample-plans';

import { createPlanRow, type PlanRow } from '../plan-row';
import { reconcileRecord, type PlanRecord } from '../reconcile';

const EARLIER = '2027-01-10T00:00:00.000Z';
const LATER = '2027-01-10T00:00:01.000Z';
const owner = { id: 'user', email: 'alex@example.com' };
const context = { owner, generateId: () => 'new id' };
const localPlan = createReadyPlan({ name: 'Local', updatedAt: EARLIER });
const remotePlan = createReadyPlan({ name: 'Remote', updatedAt: EARLIER });

/** An edit on version 1 that has been sent, without a response. */
function createLocal(overrides: Partial<PlanRow> = {}): PlanRow {
  const row = createPlanRow('plan', localPlan, owner);
  return { ...row, baseVersion: 1, mutationId: 'ours', localEditCount: 3, ...overrides };
}

/** Another device's version 2. */
function createRemote(overrides: Partial<PlanRecord> = {}): PlanRecord {
  const write = { mutationId: 'theirs', acceptedWrites: [] };
  return { id: 'plan', version: 2, deletedAt: null, plan: remotePlan, ...write, ...overrides };
}

const REBASED = { id: 'plan', baseVersion: 2, mutationId: null };
const REMOTE_TAKEN = { ...REBASED, plan: remotePlan, deletedAt: null, hasUnsyncedChanges: false };
const LOCAL_KEPT = { ...REBASED, plan: localPlan, deletedAt: null, hasUnsyncedChanges: true };

function reconcile(local: PlanRow | undefined, remote = createRemote()) {
  return reconcileRecord(local, remote, context);
}

test('a record with no local row is inserted', () => {
  expect(reconcile(undefined)).toMatchObject([{ ...REMOTE_TAKEN, owner }]);
});

test('a tombstone with no content and no local row is skipped', () => {
  expect(reconcile(undefined, createRemote({ deletedAt: LATER, plan: null }))).toEqual([]);
});

test.each([2, 3])('version 2 is ignored when baseVersion is %i', (baseVersion) => {
  expect(reconcile(createLocal({ baseVersion }))).toEqual([]);
});

test('a row with no unsynced change takes the record', () => {
  expect(reconcile(createLocal({ hasUnsyncedChanges: false }))).toMatchObject([REMOTE_TAKEN]);
});

test('a row whose change was accepted takes a later record', () => {
  const acceptedWrites = [{ mutationId: 'ours', localEditCount: 3 }];

  expect(reconcile(createLocal(), createRemote({ acceptedWrites }))).toMatchObject([REMOTE_TAKEN]);
});

test('an accepted write does not cover an edit made after it', () => {
  const acceptedWrites = [{ mutationId: 'ours', localEditCount: 2 }];

  expect(reconcile(createLocal(), createRemote({ acceptedWrites }))).toHaveLength(2);
});

test('the device’s own earlier write advances baseVersion and keeps the row unsynced', () => {
  expect(reconcile(createLocal(), createRemote({ mutationId: 'ours' }))).toMatchObject([
    LOCAL_KEPT,
  ]);
});

test('the device’s own earlier upload does not undo its later delete', () => {
  const rows = reconcile(createLocal({ deletedAt: LATER }), createRemote({ mutationId: 'ours' }));

  expect(rows).toMatchObject([{ ...LOCAL_KEPT, deletedAt: LATER }]);
});

test('when both are deleted, the row is synced and keeps its own document', () => {
  const rows = reconcile(createLocal({ deletedAt: EARLIER }), createRemote({ deletedAt: LATER }));

  expect(rows).toMatchObject([{ ...REMOTE_TAKEN, plan: localPlan, deletedAt: LATER }]);
});

test('equal content takes the record, whatever the step and the timestamps', () => {
  const plan = { ...remotePlan, currentStep: 2, updatedAt: LATER, reviewedAt: LATER };

  expect(reconcile(createLocal({ plan }))).toMatchObject([REMOTE_TAKEN]);
});

test.each([remotePlan, null])('a local edit survives a remote delete (%#)', (plan) => {
  const rows = reconcile(createLocal(), createRemote({ deletedAt: LATER, plan }));

  expect(rows).toMatchObject([LOCAL_KEPT]);
});

test('a remote edit survives a local delete', () => {
  expect(reconcile(createLocal({ deletedAt: LATER }))).toMatchObject([REMOTE_TAKEN]);
});

describe('when both are edited', () => {
  test('a newer local edit wins, and the remote document becomes the copy', () => {
    const plan = { ...localPlan, updatedAt: LATER };

    expect(reconcile(createLocal({ plan }))).toMatchObject([
      { ...LOCAL_KEPT, plan },
      { id: 'new id', baseVersion: 0, plan: { name: 'Remote (conflict copy)' } },
    ]);
  });

  test('the server wins a tie, however it formats the instant', () => {
    const plan = { ...remotePlan, updatedAt: '2027-01-10T00:00:00+00:00' };

    expect(reconcile(createLocal(), createRemote({ plan }))).toMatchObject([
      { ...REMOTE_TAKEN, plan },
      { id: 'new id', owner, hasUnsyncedChanges: true, plan: { name: 'Local (conflict copy)' } },
    ]);
  });
});

describe('when a guest row has the record’s id', () => {
  test('different content moves to a new id', () => {
    expect(reconcile(createPlanRow('plan', localPlan, null))).toMatchObject([
      { ...REMOTE_TAKEN, owner },
      { id: 'new id', owner: null, plan: localPlan },
    ]);
  });

  test('equal content is not duplicated', () => {
    expect(reconcile(createPlanRow('plan', remotePlan, null))).toMatchObject([REMOTE_TAKEN]);
  });
});
