import { createSyncedPair, OTHER_EMAIL } from '@/test/data-layer/test-device';
import { flushPromises, installFakeTimers } from '@/test/data-layer/timers';

installFakeTimers();

describe('on the device that deletes the account', () => {
  test('kept copies become guest plans that were never uploaded', async () => {
    const { server, phone, planId } = await createSyncedPair({ hasSocket: true });

    await phone.data.sessionCommands.deleteAccount({ keepLocalCopies: true });
    await phone.restart();

    expect(server.state.accounts).toEqual([]);
    expect(phone.getStatus()).toBe('guest');
    expect(phone.data.store.getState().rows.get(planId)).toMatchObject({
      owner: null,
      baseVersion: 0,
      mutationId: null,
    });
  });

  test('kept copies include the latest edits from other devices', async () => {
    const { phone, tablet, planId } = await createSyncedPair();
    await tablet.renamePlan(planId, 'Farm');
    await tablet.syncNow();

    await phone.data.sessionCommands.deleteAccount({ keepLocalCopies: true });

    expect(phone.getPlanNames()).toEqual(['Farm']);
  });

  test('without copies, no plan or token remains', async () => {
    const { phone } = await createSyncedPair();
    await phone.createPlan('Unsynced');

    await phone.data.sessionCommands.deleteAccount({ keepLocalCopies: false });

    expect(await phone.database.getAllAsync('SELECT id FROM plans', [])).toEqual([]);
    expect(phone.tokenStore.token).toBeNull();
  });

  test('offline, the deletion rejects and changes nothing', async () => {
    const { phone } = await createSyncedPair();
    phone.setSwitches({ isOffline: true });

    const deletion = phone.data.sessionCommands.deleteAccount({ keepLocalCopies: false });

    await expect(deletion).rejects.toMatchObject({ code: 'network_error' });
    expect(phone.getStatus()).toBe('signedIn');
    expect(phone.getPlanNames()).toEqual(['Home']);
  });

  test.each([
    { keepLocalCopies: true, expectedNames: ['Home'] },
    { keepLocalCopies: false, expectedNames: [] },
  ])(
    'a retry after a lost response completes with keepLocalCopies $keepLocalCopies',
    async ({ keepLocalCopies, expectedNames }) => {
      const { phone } = await createSyncedPair();
      phone.network.holdRequests(/DELETE/);
      const firstAttempt = phone.data.sessionCommands.deleteAccount({ keepLocalCopies });
      await flushPromises();
      await phone.network.heldRequests[0]?.deliver();
      phone.network.heldRequests[0]?.fail();
      await expect(firstAttempt).rejects.toMatchObject({ code: 'network_error' });
      phone.network.holdRequests(null);

      await phone.data.sessionCommands.deleteAccount({ keepLocalCopies });

      expect(phone.getStatus()).toBe('guest');
      expect(phone.getPlanNames()).toEqual(expectedNames);
    },
  );
});

describe('on another device', () => {
  async function deleteAccountOnTablet() {
    const pair = await createSyncedPair();
    await pair.tablet.data.sessionCommands.deleteAccount({ keepLocalCopies: true });
    return pair;
  }

  test('the plans stay visible, across restarts, until the user decides', async () => {
    const { phone } = await deleteAccountOnTablet();

    await phone.syncNow();
    await phone.restart();

    expect(phone.getStatus()).toBe('accountDeleted');
    expect(phone.getPlanNames()).toEqual(['Home']);
  });

  test('keeping the copies makes them guest plans', async () => {
    const { phone, planId } = await deleteAccountOnTablet();
    await phone.syncNow();

    await phone.data.sessionCommands.keepLocalCopies();

    expect(phone.getStatus()).toBe('guest');
    expect(phone.getPlan(planId)?.syncState).toBe('Local');
  });

  test('discarding the copies leaves a plan made after the deletion', async () => {
    const { phone } = await deleteAccountOnTablet();
    await phone.syncNow();
    await phone.createPlan('Made afterwards');

    await phone.data.sessionCommands.discardLocalCopies();

    expect(phone.getPlanNames()).toEqual(['Made afterwards']);
  });

  test('another email’s account does not see the undecided plans', async () => {
    const { phone } = await deleteAccountOnTablet();
    await phone.syncNow();

    await phone.signIn(OTHER_EMAIL);

    expect(phone.getPlans()).toEqual([]);
  });

  test('the same email, as a new account, sees the old plans but does not upload them', async () => {
    const { server, phone } = await deleteAccountOnTablet();

    await phone.signIn();

    expect(phone.getPlanNames()).toEqual(['Home']);
    expect(server.getPlanNames()).toEqual([]);
  });

  test('the new account stays signed in when the old plans are kept', async () => {
    const { phone, planId } = await deleteAccountOnTablet();
    await phone.signIn();

    await phone.data.sessionCommands.keepLocalCopies();

    expect(phone.getStatus()).toBe('signedIn');
    expect(phone.getPlan(planId)?.syncState).toBe('Local');
  });

  test('a kept copy survives when another device uploads a different plan with its id', async () => {
    const { phone, tablet, planId } = await deleteAccountOnTablet();
    await phone.syncNow();
    await phone.data.sessionCommands.keepLocalCopies();
    await phone.renamePlan(planId, 'Phone’s copy');
    await tablet.signIn();
    await tablet.data.planCommands.saveGuestPlansToAccount([planId]);
    await tablet.syncNow();

    await phone.signIn();

    expect(phone.getPlans()).toMatchObject([
      { id: planId, syncState: 'Synced', plan: { name: 'Home' } },
      { syncState: 'Local', plan: { name: 'Phone’s copy' } },
    ]);
  });
});
