import type { AxiosInstance } from 'axios';

import type { Region } from '@/domain/regions';
import type { User } from '@/domain/session';

import { getAuthorizationHeader } from './http-client';

export interface CodeVerification {
  email: string;
  code: string;
  region?: Region | null;
}

interface SignInResult {
  token: string;
  user: User;
}

export type AccountPatch = Partial<Pick<User, 'displayName' | 'region' | 'pushEnabled'>>;

export async function requestCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifyCode(
  client: AxiosInstance,
  verification: CodeVerification,
): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/verify', verification)).data;
}

export async function refreshToken(client: AxiosInstance): Promise<string> {
  return (await client.post<{ token: string }>('/auth/refresh')).data.token;
}

/** Takes the token explicitly, because the device has already signed out. */
export async function revokeSession(client: AxiosInstance, token: string): Promise<void> {
  const headers = { Authorization: getAuthorizationHeader(token) };
  await client.delete('/auth/session', { headers });
}

export async function revokeOtherSessions(client: AxiosInstance): Promise<void> {
  await client.delete('/auth/other-sessions');
}

export async function fetchAccount(client: AxiosInstance): Promise<User> {
  return (await client.get<User>('/account')).data;
}

export async function updateAccount(client: AxiosInstance, patch: AccountPatch): Promise<User> {
  return (await client.patch<User>('/account', patch)).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
