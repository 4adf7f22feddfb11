import { createBrowserTokenStore } from '../token-store';

function mockLocalStorage() {
  const items = new Map<string, string>();
  const localStorage = {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => items.set(key, value),
    removeItem: (key: string) => items.delete(key),
  };
  Object.defineProperty(globalThis, 'localStorage', {
    get: () => localStorage,
    configurable: true,
  });
}

beforeEach(mockLocalStorage);

test('a token survives a reload', async () => {
  await createBrowserTokenStore().setToken('jwt');

  expect(await createBrowserTokenStore().getToken()).toBe('jwt');
});

test('a cleared token reads as null', async () => {
  const tokenStore = createBrowserTokenStore();
  await tokenStore.setToken('jwt');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('blocked storage rejects instead of throwing', async () => {
  jest.spyOn(globalThis, 'localStorage', 'get').mockImplementation(() => {
    throw new Error('SecurityError');
  });

  await expect(createBrowserTokenStore().getToken()).rejects.toThrow('SecurityError');
});
