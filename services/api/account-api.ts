import type { AxiosInstance } from 'axios';

import type { User } from '@/domain/session';
import type { components } from '@/shared/generated/api';

import { getAuthorizationHeader } from './http-client';

type Schemas = components['schemas'];
type SignInResponse = Schemas['SignInResponse'];

export type CodeVerification = Schemas['VerifyCodeRequest'];
export type AccountPatch = Schemas['UpdateAccountRequest'];

export async function requestCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifyCode(
  client: AxiosInstance,
  verification: CodeVerification,
): Promise<SignInResponse> {
  return (await client.post<SignInResponse>('/auth/verify', verification)).data;
}

export async function refreshToken(client: AxiosInstance): Promise<string> {
  return (await client.post<Schemas['TokenResponse']>('/auth/refresh')).data.token;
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
