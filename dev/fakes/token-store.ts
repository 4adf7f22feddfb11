import type { TokenStore } from '@/shared/types/token-store';

interface FakeTokenStore extends TokenStore {
  token: string | null;
}

export function createFakeTokenStore(): FakeTokenStore {
  const tokenStore: FakeTokenStore = {
    token: null,
    getToken: () => Promise.resolve(tokenStore.token),
    setToken(token) {
      tokenStore.token = token;
      return Promise.resolve();
    },
    clearToken() {
      tokenStore.token = null;
      return Promise.resolve();
    },
  };
  return tokenStore;
}
