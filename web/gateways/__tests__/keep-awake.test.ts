import { createBrowserKeepAwake } from '../keep-awake';

function setNavigator(navigator: object) {
  Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
}

function mockWakeLock() {
  const heldLocks = new Set<object>();
  async function request() {
    const lock = { release: async () => void heldLocks.delete(lock) };
    await Promise.resolve();
    heldLocks.add(lock);
    return lock;
  }
  setNavigator({ wakeLock: { request } });
  return heldLocks;
}

test('is absent in a browser without the Screen Wake Lock API', () => {
  setNavigator({});

  expect(createBrowserKeepAwake()).toBeUndefined();
});

test('holds a lock while another tag is still active', async () => {
  const heldLocks = mockWakeLock();
  const keepAwake = createBrowserKeepAwake()!;
  await keepAwake.activate('actionMode');
  await keepAwake.activate('shelter');

  await keepAwake.deactivate('shelter');

  expect(heldLocks.size).toBe(1);
});

test('releases a lock that is granted after deactivate was called', async () => {
  const heldLocks = mockWakeLock();
  const keepAwake = createBrowserKeepAwake()!;

  await Promise.all([keepAwake.activate('shelter'), keepAwake.deactivate('shelter')]);

  expect(heldLocks.size).toBe(0);
});
