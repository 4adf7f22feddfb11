import {
  createSignedInDevice,
  createSyncedPair,
  createTestDevice,
  createTestServer,
  EMAIL,
} from '@/test/data-layer/test-device';
import { advanceTime, DAY_MS, flushPromises, installFakeTimers } from '@/test/data-layer/timers';

installFakeTimers();

describe('sign-in', () => {
  test('guest plans stay on the device until they are saved to the account', async () => {
    const server = createTestServer();
    const phone = await createTestDevice(server);
    const homeId = await phone.createPlan('Home');
    const farmId = await phone.createPlan('Farm');
    await phone.signIn();

    await phone.data.planCommands.saveGuestPlansToAccount([homeId]);
    await advanceTime(100);

    expect(server.getPlanNames()).toEqual(['Home']);
    expect(phone.getPlan(farmId)?.syncState).toBe('Local');
  });

  test('a wrong code rejects with invalid_code and leaves the session unchanged', async () => {
    const { phone } = await createSyncedPair();

    const verification = phone.data.sessionCommands.verifyCode({ email: EMAIL, code: '00000000' });

    await expect(verification).rejects.toMatchObject({ code: 'invalid_code' });
    expect(phone.getStatus()).toBe('signedIn');
  });

  test('a token that the keychain cannot store serves until the app closes', async () => {
    const server = createTestServer();
    const phone = await createTestDevice(server);
    jest.spyOn(phone.tokenStore, 'setToken').mockRejectedValue(new Error('keychain failure'));

    await phone.signIn();
    await phone.createPlan('Home');
    await phone.syncNow();

    expect(server.getPlanNames()).toEqual(['Home']);
  });
});

describe('launch', () => {
  test('the account’s plans open while every request hangs', async () => {
    const { phone } = await createSyncedPair();
    phone.network.holdRequests(/./);

    await phone.restart();

    expect(phone.getStatus()).toBe('signedIn');
    expect(phone.getPlanNames()).toEqual(['Home']);
  });

  test('the account’s plans open while the keychain hangs', async () => {
    const { phone } = await createSyncedPair();
    jest.spyOn(phone.tokenStore, 'getToken').mockReturnValue(new Promise(() => {}));

    await phone.restart();

    expect(phone.getPlanNames()).toEqual(['Home']);
  });

  test('a keychain failure expires the session for that launch only', async () => {
    const { phone } = await createSyncedPair();
    jest.spyOn(phone.tokenStore, 'getToken').mockRejectedValueOnce(new Error('keychain failure'));

    await phone.restart();
    expect(phone.getStatus()).toBe('expired');
    expect(phone.getPlanNames()).toEqual(['Home']);

    await phone.restart();
    expect(phone.getStatus()).toBe('signedIn');
  });

  test('a new database clears the token of an earlier installation', async () => {
    const phone = await createTestDevice(createTestServer());
    phone.tokenStore.token = 'token of an earlier installation';

    await phone.restart();

    expect(phone.tokenStore.token).toBeNull();
    expect(phone.getStatus()).toBe('guest');
  });

  test('a stored token of another account is never used', async () => {
    const { server, phone, planId } = await createSyncedPair();
    const otherPhone = await createTestDevice(server);
    await otherPhone.signIn('sam@example.com');
    await phone.renamePlan(planId, 'Private');
    phone.tokenStore.token = otherPhone.tokenStore.token;

    await phone.restart();

    expect(phone.getStatus()).toBe('expired');
    expect(server.getPlanNames('sam@example.com')).toEqual([]);
  });

  test('a malformed stored token expires the session', async () => {
    const { phone } = await createSyncedPair();
    phone.tokenStore.token = 'not a JWT';

    await phone.restart();

    expect(phone.getStatus()).toBe('expired');
  });

  test('account settings changed on another device are loaded', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.data.sessionCommands.updateAccount({ region: 'TAS' });

    await phone.restart();

    expect(phone.data.store.getState().session.user?.region).toBe('TAS');
  });

  test('a slow account fetch does not overwrite a later update', async () => {
    const { phone } = await createSyncedPair();
    phone.network.holdRequests(/GET \/account/);
    await phone.restart();
    await phone.network.heldRequests[0]?.deliver();

    await phone.data.sessionCommands.updateAccount({ displayName: 'Alex' });
    await phone.network.heldRequests[0]?.respond();
    await flushPromises();

    expect(phone.data.store.getState().session.user?.displayName).toBe('Alex');
  });
});

describe('token refresh', () => {
  test('a recent token is kept', async () => {
    const { phone } = await createSyncedPair();
    phone.clock.advanceBy(29 * DAY_MS);

    await phone.restart();

    expect(phone.network.requestLog).not.toContain('POST /auth/refresh');
  });

  test('an early refresh keeps the session past the first token’s expiry', async () => {
    const server = createTestServer();
    const phone = await createSignedInDevice(server);

    for (const dayCount of [50, 50]) {
      [server, phone].forEach(({ clock }) => clock.advanceBy(dayCount * DAY_MS));
      await phone.restart();
    }

    expect(phone.getStatus()).toBe('signedIn');
    expect(phone.getPhase()).toBe('idle');
  });

  test('a device clock set years ahead does not expire the session', async () => {
    const { phone } = await createSyncedPair();
    phone.clock.advanceBy(1000 * DAY_MS);

    await phone.restart();

    expect(phone.getStatus()).toBe('signedIn');
  });
});

describe('a 401 in mid-sync', () => {
  async function expireSessionDuringUpload() {
    const pair = await createSyncedPair();
    const { server, phone, planId } = pair;
    phone.network.holdRequests(/PUT/);
    await phone.renamePlan(planId, 'Farm');
    await advanceTime(100);
    server.revokeAllSessions();
    phone.network.holdRequests(null);
    await phone.network.heldRequests[0]?.respond();
    await flushPromises();
    return pair;
  }

  test('expires the session and keeps the edit, also after a restart', async () => {
    const { phone, planId } = await expireSessionDuringUpload();

    await phone.restart();

    expect(phone.getStatus()).toBe('expired');
    expect(phone.getPlan(planId)).toMatchObject({ syncState: 'Pending', plan: { name: 'Farm' } });
  });

  test('stops all requests while the plans stay editable', async () => {
    const { phone, planId } = await expireSessionDuringUpload();
    phone.network.requestLog.length = 0;

    await phone.renamePlan(planId, 'Farmhouse');
    await advanceTime(600_000);

    expect(phone.network.requestLog).toEqual([]);
    expect(phone.getPlanNames()).toEqual(['Farmhouse']);
  });

  test('uploads everything after the next sign-in', async () => {
    const { server, phone } = await expireSessionDuringUpload();
    await phone.createPlan('Made while expired');

    await phone.signIn();

    expect(server.getPlanNames()).toEqual(['Farm', 'Made while expired']);
  });
});

test('signing out other devices expires an open device at once', async () => {
  const { phone, tablet } = await createSyncedPair({ hasSocket: true });

  await phone.data.sessionCommands.signOutOtherDevices();
  tablet.setSwitches({});
  await flushPromises();

  expect([phone.getStatus(), tablet.getStatus()]).toEqual(['signedIn', 'expired']);
});
