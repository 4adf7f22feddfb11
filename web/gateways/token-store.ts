import type { TokenStore } from '@/shared/types/token-store';

const STORAGE_KEY = 'saltbush.token';

/** localStorage throws when the browser blocks it; the promise chain turns that into a rejection. */
export function createBrowserTokenStore(): TokenStore {
  return {
    getToken: () => Promise.resolve().then(() => localStorage.getItem(STORAGE_KEY)),
    setToken: (token) => Promise.resolve().then(() => localStorage.setItem(STORAGE_KEY, token)),
    clearToken: () => Promise.resolve().then(() => localStorage.removeItem(STORAGE_KEY)),
  };
}
