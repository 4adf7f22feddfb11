import { createReadyPlan } from '@/dev/sample-plans';
import {
  createSyncedPair,
  createTestDevice,
  createTestServer,
  START_TIME,
  type TestDevice,
} from '@/test/data-layer/test-device';
import { DAY_MS, installFakeTimers } from '@/test/data-layer/timers';

import { PlanLimitError } from '../plan-errors';

installFakeTimers();

let phone: TestDevice;
let planId: string;

beforeEach(async () => {
  phone = await createTestDevice(createTestServer());
  const plan = createReadyPlan({ name: 'Home', updatedAt: START_TIME });
  planId = (await phone.data.planCommands.createPlan(plan)).id;
});

describe('editPlan', () => {
  test('overlapping edits each apply to the previous one’s result', async () => {
    const { editPlan } = phone.data.planCommands;

    await Promise.all(
      ['1', '2', '3'].map((digit) =>
        editPlan(planId, (plan) => ({ ...plan, name: plan.name + digit })),
      ),
    );
    await phone.restart();

    expect(phone.getPlanNames()).toEqual(['Home123']);
  });

  test('applies the plan rules', async () => {
    await phone.data.planCommands.editPlan(planId, (plan) => ({
      ...plan,
      household: { ...plan.household, people: 9 },
    }));

    expect(phone.getPlan(planId)?.plan.status).toBe('NeedsReview');
  });

  test('advances updatedAt even when the clock has gone back', async () => {
    phone.clock.advanceBy(-DAY_MS);

    await phone.renamePlan(planId, 'Farm');

    expect(phone.getPlan(planId)?.plan.updatedAt).toBe('2027-01-10T00:00:00.001Z');
  });

  test('saves a change of step without changing updatedAt', async () => {
    await phone.data.planCommands.editPlan(planId, (plan) => ({ ...plan, currentStep: 3 }));
    await phone.restart();

    expect(phone.getPlan(planId)?.plan).toMatchObject({ currentStep: 3, updatedAt: START_TIME });
  });

  test('restores a plan that was deleted while the user was typing', async () => {
    await phone.data.planCommands.deletePlan(planId);

    await phone.renamePlan(planId, 'Farm');

    expect(phone.getPlanNames()).toEqual(['Farm']);
  });

  test('rejects when the write fails, and keeps the stored plan', async () => {
    jest.spyOn(phone.database, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));

    await expect(phone.renamePlan(planId, 'Farm')).rejects.toThrow('disk is full');

    expect(phone.getPlanNames()).toEqual(['Home']);
  });
});

test('createPlan never overwrites an existing id', async () => {
  await expect(phone.createPlan('Farm', planId)).rejects.toThrow('already exists');
});

test('markPlanReady records the time of the review', async () => {
  phone.clock.advanceBy(DAY_MS);

  await phone.data.planCommands.markPlanReady(planId);

  expect(phone.getPlan(planId)?.plan.reviewedAt).toBe('2027-01-11T00:00:00.000Z');
});

test('the duplicate of a guest plan stays on the device after sign-in', async () => {
  await phone.signIn();

  expect(await phone.data.planCommands.duplicatePlan(planId)).toMatchObject({
    syncState: 'Local',
    plan: { name: 'Home (copy)', status: 'Draft' },
  });
});

describe('the plan limit', () => {
  beforeEach(async () => {
    for (let index = 1; index < 20; index += 1) await phone.createPlan(`Plan ${index}`);
  });

  test('refuses a 21st plan, new or duplicated', async () => {
    await expect(phone.createPlan('Extra')).rejects.toThrow(PlanLimitError);
    await expect(phone.data.planCommands.duplicatePlan(planId)).rejects.toThrow(PlanLimitError);
  });

  test('admits one of two overlapping creates for the last slot', async () => {
    await phone.data.planCommands.deletePlan(planId);

    const results = await Promise.allSettled([phone.createPlan('A'), phone.createPlan('B')]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses a restore when the deleted plan’s slot has been filled', async () => {
    await phone.data.planCommands.deletePlan(planId);
    await phone.createPlan('Replacement');

    await expect(phone.data.planCommands.restorePlan(planId)).rejects.toThrow(PlanLimitError);
  });
});

describe('a deleted plan', () => {
  beforeEach(() => phone.data.planCommands.deletePlan(planId));

  test('can be restored after 30 days', async () => {
    phone.clock.advanceBy(30 * DAY_MS);
    await phone.restart();

    await phone.data.planCommands.restorePlan(planId);

    expect(phone.getPlanNames()).toEqual(['Home']);
  });

  test('is purged from the database after more than 30 days', async () => {
    phone.clock.advanceBy(30 * DAY_MS + 1);

    await phone.restart();

    expect(await phone.database.getAllAsync('SELECT id FROM plans', [])).toEqual([]);
  });
});

test.each([
  ['keepCopy', ['Loser']],
  ['keepSource', ['Winner']],
  ['keepBoth', ['Loser (conflict copy)', 'Winner']],
] as const)('resolving a conflict with %s leaves %j on every device', async (resolution, names) => {
  const pair = await createSyncedPair();
  await pair.tablet.renamePlan(pair.planId, 'Winner');
  await pair.tablet.syncNow();
  await pair.phone.renamePlan(pair.planId, 'Loser');
  await pair.phone.syncNow();
  const copy = pair.phone.getPlans().find(({ syncState }) => syncState === 'Conflict');

  await pair.phone.data.planCommands.resolveConflict(copy!.id, resolution);
  await pair.phone.syncNow();
  await pair.tablet.syncNow();

  const livePlans = pair.tablet.getPlans().filter(({ deletedAt }) => deletedAt === null);
  expect(pair.tablet.getPlanNames()).toEqual(names);
  expect(livePlans.map(({ syncState }) => syncState)).not.toContain('Conflict');
});
