import type { AxiosInstance } from 'axios';

import type { components } from '@/shared/generated/api';

export type Place = components['schemas']['Place'];

export async function searchPlaces(
  client: AxiosInstance,
  query: string,
  signal: AbortSignal,
): Promise<Place[]> {
  const config = { params: { q: query }, signal };
  return (await client.get<components['schemas']['PlaceList']>('/places', config)).data.places;
}
