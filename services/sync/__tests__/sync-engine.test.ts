import {
  createSignedInDevice,
  createSyncedPair,
  createTestDevice,
  createTestServer,
  START_TIME,
} from '@/test/data-layer/test-device';
import { advanceTime, DAY_MS, flushPromises, installFakeTimers } from '@/test/data-layer/timers';

installFakeTimers();

describe('triggers', () => {
  test('an edit reaches another open device after the edit delay alone', async () => {
    const { phone, tablet, planId } = await createSyncedPair({ hasSocket: true });

    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);

    expect(tablet.getPlanNames()).toEqual(['Farm']);
  });

  test('a burst of edits is sent as one upload', async () => {
    const { phone, planId } = await createSyncedPair();

    for (const name of ['F', 'Fa', 'Farm']) await phone.renamePlan(planId, name);
    await advanceTime(60_000);

    expect(phone.network.requestLog).toEqual(['GET /plans', `PUT /plans/${planId}`]);
  });

  test('a change of the current step alone sends nothing', async () => {
    const { phone, planId } = await createSyncedPair();

    await phone.data.planCommands.editPlan(planId, (plan) => ({ ...plan, currentStep: 4 }));
    await advanceTime(60_000);

    expect(phone.network.requestLog).toEqual([]);
  });

  test('an offline edit goes from Pending to Synced on reconnection', async () => {
    const { server, phone, planId } = await createSyncedPair();
    phone.setSwitches({ isOffline: true });
    phone.connectivity.setOnline(false);
    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);
    expect(phone.getPlan(planId)?.syncState).toBe('Pending');

    phone.setSwitches({ isOffline: false });
    phone.connectivity.setOnline(true);
    await flushPromises();

    expect(phone.getPlan(planId)?.syncState).toBe('Synced');
    expect(server.getPlanNames()).toEqual(['Farm']);
  });

  test('an edit syncs even when connectivity wrongly reports offline', async () => {
    const { server, phone, planId } = await createSyncedPair();
    phone.connectivity.setOnline(false);

    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);

    expect(server.getPlanNames()).toEqual(['Farm']);
  });

  test('a launch uploads the edits of the previous launch', async () => {
    const { server, phone, planId } = await createSyncedPair();
    await phone.renamePlan(planId, 'Farm');

    await phone.restart();

    expect(server.getPlanNames()).toEqual(['Farm']);
  });

  test('a guest makes no request', async () => {
    const phone = await createTestDevice(createTestServer());

    await phone.createPlan('Home');
    await phone.syncNow();
    await advanceTime(60_000);

    expect(phone.network.requestLog).toEqual([]);
  });
});

describe('network failures', () => {
  test('a request times out at 15 seconds, and its edit stays Pending until a retry', async () => {
    const { phone, planId } = await createSyncedPair();
    phone.setSwitches({ latencyMs: 20_000 });
    await phone.renamePlan(planId, 'Farm');
    void phone.syncNow();

    await advanceTime(14_999);
    expect(phone.getPhase()).toBe('syncing');
    await advanceTime(1);
    expect(phone.getPhase()).toBe('unreachable');
    expect(phone.getPlan(planId)).toMatchObject({ syncState: 'Pending', plan: { name: 'Farm' } });

    phone.setSwitches({ latencyMs: 0 });
    await advanceTime(2_000);
    expect(phone.getPlan(planId)?.syncState).toBe('Synced');
  });

  test('an edit made during its plan’s upload stays Pending', async () => {
    const { phone, planId } = await createSyncedPair();
    phone.network.holdRequests(/PUT/);
    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);

    await phone.renamePlan(planId, 'Farmhouse');
    await phone.network.heldRequests[0]?.respond();
    await flushPromises();

    expect(phone.getPlan(planId)).toMatchObject({
      syncState: 'Pending',
      plan: { name: 'Farmhouse' },
    });
  });

  test('a lost response, a further edit and a restart make no conflict copy', async () => {
    const { server, phone, planId } = await createSyncedPair();
    phone.network.holdRequests(/PUT/);
    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);
    await phone.network.heldRequests[0]?.deliver();
    phone.network.holdRequests(null);

    await phone.renamePlan(planId, 'Farmhouse');
    await phone.restart();

    expect(server.getPlanNames()).toEqual(['Farmhouse']);
  });

  test('a failed save of a pull leaves the cursor, so the next sync pulls the same records', async () => {
    const { phone, tablet, planId } = await createSyncedPair();
    await tablet.renamePlan(planId, 'Farm');
    await tablet.syncNow();
    jest.spyOn(phone.database, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));

    await phone.syncNow();
    expect(phone.getPhase()).toBe('failed');
    await phone.syncNow();

    expect(phone.getPlanNames()).toEqual(['Farm']);
  });

  test('a server failure is reported once, however often it is retried', async () => {
    const { phone } = await createSyncedPair();
    phone.setSwitches({ refusal: 'service_unavailable' });

    await phone.syncNow();
    await advanceTime(120_000);

    expect(phone.crashReporter.reports).toEqual([
      { source: 'sync', error: expect.objectContaining({ code: 'service_unavailable' }) },
    ]);
  });

  test('being offline is not reported', async () => {
    const { phone } = await createSyncedPair();
    phone.setSwitches({ isOffline: true });

    await phone.syncNow();

    expect(phone.crashReporter.reports).toEqual([]);
    expect(phone.data.sync.progress.getState()).toEqual({
      phase: 'unreachable',
      lastSyncedAt: START_TIME,
    });
  });
});

describe('conflicts', () => {
  test('the newer edit wins, and the older is uploaded first as a conflict copy', async () => {
    const { server, phone, tablet, planId } = await createSyncedPair();
    await tablet.renamePlan(planId, 'Older');
    await tablet.syncNow();
    phone.clock.advanceBy(1000);
    await phone.renamePlan(planId, 'Newer');

    await phone.syncNow();

    const copy = phone.getPlans().find(({ syncState }) => syncState === 'Conflict');
    expect(server.getPlanNames()).toEqual(['Newer', 'Older (conflict copy)']);
    expect(phone.network.requestLog).toEqual([
      'GET /plans',
      `PUT /plans/${copy?.id}`,
      `PUT /plans/${planId}`,
    ]);
  });

  test('a 409 is reconciled and uploaded within the same sync', async () => {
    const { server, phone, tablet, planId } = await createSyncedPair();
    phone.clock.advanceBy(1000);
    await phone.renamePlan(planId, 'Newer');
    phone.network.holdRequests(/PUT/);
    const sync = phone.syncNow();
    await flushPromises();
    await tablet.renamePlan(planId, 'Older');
    await tablet.syncNow();

    phone.network.holdRequests(null);
    await phone.network.heldRequests[0]?.respond();
    await sync;

    expect(server.getPlanNames()).toEqual(['Newer', 'Older (conflict copy)']);
  });
});

describe('a device that returns after the purge', () => {
  async function purgePlanRemotely() {
    const pair = await createSyncedPair();
    await pair.tablet.data.planCommands.deletePlan(pair.planId);
    await pair.tablet.syncNow();
    [pair.server, pair.phone].forEach(({ clock }) => clock.advanceBy(40 * DAY_MS));
    pair.server.purgeDeletedPlans();
    return pair;
  }

  test('removes its unchanged copy', async () => {
    const { server, phone } = await purgePlanRemotely();

    await phone.restart();

    expect(phone.getPlans()).toEqual([]);
    expect(server.getPlanNames()).toEqual([]);
  });

  test('restores the plan if it had edited it', async () => {
    const { server, phone, planId } = await purgePlanRemotely();
    await phone.renamePlan(planId, 'Edited while away');

    await phone.restart();

    expect(server.getPlanNames()).toEqual(['Edited while away']);
  });

  test('still sends a delete that it made over 30 days ago', async () => {
    const { server, phone, planId } = await createSyncedPair();
    await phone.data.planCommands.deletePlan(planId);
    phone.clock.advanceBy(40 * DAY_MS);

    await phone.restart();

    expect(server.getPlanNames()).toEqual([]);
  });
});

test('a pull continues while the server has more pages', async () => {
  const server = createTestServer();
  const client = server.createClient();
  const sinceValues: number[] = [];
  const adapter: typeof client.adapter = async (config) => {
    if (config.url !== '/plans') return client.adapter(config);
    const { since } = config.params;
    sinceValues.push(since);
    const data = { records: [], cursor: since + 1, hasMore: since < 2 };
    return { status: 200, statusText: '', headers: {}, config, data };
  };

  await createSignedInDevice({ ...server, createClient: () => ({ ...client, adapter }) });

  expect(sinceValues).toEqual([0, 1, 2]);
});
