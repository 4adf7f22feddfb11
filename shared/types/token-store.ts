/** Keeps the session's JWT between launches. Every method rejects when the storage fails. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
