import { createSyncedPair, OTHER_EMAIL } from '@/test/data-layer/test-device';
import { advanceTime, DAY_MS, flushPromises, installFakeTimers } from '@/test/data-layer/timers';

installFakeTimers();

async function signOutWithUnsyncedEdit() {
  const pair = await createSyncedPair();
  const { phone, planId } = pair;
  phone.setSwitches({ isOffline: true });
  await phone.renamePlan(planId, 'Farm');
  await phone.data.sessionCommands.signOut();
  await flushPromises();
  phone.setSwitches({ isOffline: false });
  return pair;
}

test('sign-out uploads pending edits, then removes the account’s plans', async () => {
  const { server, phone, planId } = await createSyncedPair();
  await phone.renamePlan(planId, 'Farm');

  await phone.data.sessionCommands.signOut();

  expect(server.getPlanNames()).toEqual(['Farm']);
  expect(await phone.database.getAllAsync('SELECT id FROM plans', [])).toEqual([]);
});

test('sign-out clears the token and revokes it on the server', async () => {
  const { server, phone } = await createSyncedPair();

  await phone.data.sessionCommands.signOut();
  await flushPromises();

  expect(phone.tokenStore.token).toBeNull();
  expect(server.state.sessions).toHaveLength(1);
});

test('sign-out keeps guest plans', async () => {
  const { phone } = await createSyncedPair();
  await phone.data.sessionCommands.signOut();
  await phone.createPlan('Guest plan');
  await phone.signIn();

  await phone.data.sessionCommands.signOut();

  expect(phone.getPlanNames()).toEqual(['Guest plan']);
});

test('an unsynced plan is hidden after sign-out, and uploaded when its account returns', async () => {
  const { server, phone } = await signOutWithUnsyncedEdit();
  await phone.restart();
  expect(phone.getPlans()).toEqual([]);

  await phone.signIn();

  expect(server.getPlanNames()).toEqual(['Farm']);
});

describe('a second account on the same device', () => {
  test('neither sees nor uploads the first account’s plans', async () => {
    const { server, phone, planId } = await signOutWithUnsyncedEdit();

    await phone.signIn(OTHER_EMAIL);
    await phone.data.planCommands.saveGuestPlansToAccount([planId]);
    await phone.syncNow();

    expect(phone.getPlans()).toEqual([]);
    expect(server.getPlanNames(OTHER_EMAIL)).toEqual([]);
  });

  test('cannot edit the first account’s plan by id', async () => {
    const { phone, planId } = await signOutWithUnsyncedEdit();
    await phone.signIn(OTHER_EMAIL);

    await expect(phone.renamePlan(planId, 'Mine')).rejects.toMatchObject({
      name: 'PlanNotFoundError',
    });
  });

  test('pulls from its own cursor when it replaces an expired session', async () => {
    const { server, phone, tablet } = await createSyncedPair();
    await tablet.data.sessionCommands.signOut();
    await tablet.signIn(OTHER_EMAIL);
    await tablet.createPlan('Sam’s plan');
    await tablet.syncNow();
    server.revokeAllSessions();
    await phone.syncNow();

    await phone.signIn(OTHER_EMAIL);

    expect(phone.getPlanNames()).toEqual(['Sam’s plan']);
  });
});

describe('a response that arrives after sign-out', () => {
  test('a pull is dropped', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.createPlan('Farm');
    await tablet.syncNow();
    phone.network.holdRequests(/GET/);
    void phone.syncNow();
    await flushPromises();
    await phone.network.heldRequests[0]?.deliver();

    await phone.data.sessionCommands.signOut();
    await phone.network.heldRequests[0]?.respond();
    await flushPromises();

    expect(phone.data.store.getState()).toMatchObject({ rows: new Map(), syncCursor: 0 });
  });

  test('a pull that is waiting behind the sign-out transaction is dropped', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.createPlan('Farm');
    await tablet.syncNow();
    phone.network.holdRequests(/GET/);
    void phone.syncNow();
    await flushPromises();
    let finishStatement = () => {};
    jest
      .spyOn(phone.database, 'runAsync')
      .mockReturnValueOnce(new Promise<void>((resolve) => (finishStatement = resolve)));

    const signOut = phone.data.sessionCommands.signOut();
    await flushPromises();
    await phone.network.heldRequests[0]?.respond();
    await flushPromises();
    finishStatement();
    await signOut;
    await flushPromises();

    expect(phone.data.store.getState().rows.size).toBe(0);
  });

  test('a 401 does not expire the next session', async () => {
    const { phone } = await createSyncedPair();
    phone.network.holdRequests(/GET \/account/);
    await phone.restart();
    await phone.data.sessionCommands.signOut();
    await phone.signIn();

    await phone.network.heldRequests[0]?.respond();
    await advanceTime(100);

    expect(phone.getStatus()).toBe('signedIn');
  });

  test('a refreshed token is not stored', async () => {
    const { phone } = await createSyncedPair();
    phone.clock.advanceBy(40 * DAY_MS);
    phone.network.holdRequests(/refresh/);
    await phone.restart();
    const [request] = phone.network.heldRequests;
    await request!.deliver();

    await phone.data.sessionCommands.signOut();
    await request!.respond();
    await flushPromises();

    expect(phone.tokenStore.token).toBeNull();
  });
});
