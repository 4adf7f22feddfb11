import type { AxiosInstance } from 'axios';

import type { FamilySend, Recipient } from '@/domain/family-sends';
import type { components } from '@/shared/generated/api';

type Schemas = components['schemas'];

export async function fetchSends(client: AxiosInstance, planId: string): Promise<FamilySend[]> {
  return (await client.get<Schemas['FamilySendList']>(`/plans/${planId}/sends`)).data.sends;
}

export async function fetchRecipients(client: AxiosInstance): Promise<Recipient[]> {
  return (await client.get<Schemas['RecipientList']>('/recipients')).data.recipients;
}

export async function createSends(
  client: AxiosInstance,
  planId: string,
  request: Schemas['SendPlanRequest'],
): Promise<FamilySend[]> {
  const response = await client.post<Schemas['FamilySendList']>(`/plans/${planId}/send`, request);
  return response.data.sends;
}

export async function retrySend(client: AxiosInstance, sendId: string): Promise<FamilySend> {
  return (await client.post<FamilySend>(`/sends/${sendId}/retry`)).data;
}
