import {
  createSignedInDevice,
  createSyncedPair,
  createTestDevice,
  createTestServer,
} from '@/test/data-layer/test-device';
import { advanceTime, installFakeTimers } from '@/test/data-layer/timers';

installFakeTimers();

/** The account has 19 plans when a device uploads its two guest plans. */
async function uploadGuestPlansPastLimit() {
  const server = createTestServer();
  const tablet = await createSignedInDevice(server);
  for (let index = 0; index < 19; index += 1) await tablet.createPlan(`Plan ${index}`);
  await tablet.syncNow();
  const phone = await createTestDevice(server);
  const acceptedId = await phone.createPlan('Fits');
  const refusedId = await phone.createPlan('Does not fit');
  await phone.signIn();
  await phone.data.planCommands.saveGuestPlansToAccount([acceptedId, refusedId]);
  await phone.syncNow();
  phone.network.requestLog.length = 0;
  return { server, phone, acceptedId, refusedId };
}

test('a guest upload past the limit uploads what fits and keeps the rest with its reason', async () => {
  const { server, phone, acceptedId, refusedId } = await uploadGuestPlansPastLimit();

  expect(server.getPlanNames()).toHaveLength(20);
  expect(phone.getPlan(acceptedId)?.syncState).toBe('Synced');
  expect(phone.getPlan(refusedId)).toMatchObject({
    syncState: 'Pending',
    plan: { name: 'Does not fit' },
    refusal: { code: 'plan_limit_reached' },
  });
});

test('a refusal schedules no sync', async () => {
  const { phone } = await uploadGuestPlansPastLimit();

  await advanceTime(600_000);

  expect(phone.network.requestLog).toEqual([]);
});

test('each sync retries a refused plan once', async () => {
  const { phone, refusedId } = await uploadGuestPlansPastLimit();

  await phone.syncNow();

  expect(phone.network.requestLog).toEqual(['GET /plans', `PUT /plans/${refusedId}`]);
});

test('a delete makes room for a refused plan within the same sync', async () => {
  const { phone, acceptedId, refusedId } = await uploadGuestPlansPastLimit();

  await phone.data.planCommands.deletePlan(acceptedId);
  await phone.syncNow();

  expect(phone.getPlan(refusedId)).toMatchObject({ syncState: 'Synced', refusal: null });
});

test('a full account is not reported as a failure', async () => {
  const { phone } = await uploadGuestPlansPastLimit();

  expect(phone.getPhase()).toBe('idle');
  expect(phone.crashReporter.reports).toEqual([]);
});

test('an invalid plan does not block the plans after it', async () => {
  const { server, phone, planId } = await createSyncedPair();
  await phone.renamePlan(planId, 'x'.repeat(61));
  await phone.createPlan('Farm');

  await phone.syncNow();

  expect(phone.getPlan(planId)?.refusal?.code).toBe('validation_failed');
  expect(server.getPlanNames()).toEqual(['Farm', 'Home']);
});

test('an invalid plan is reported once, without its content', async () => {
  const { phone, planId } = await createSyncedPair();
  await phone.renamePlan(planId, '12 Example Road '.repeat(4));

  await phone.syncNow();
  await phone.syncNow();

  expect(phone.crashReporter.reports).toHaveLength(1);
  expect(JSON.stringify(phone.crashReporter.reports)).not.toContain('Example Road');
});
