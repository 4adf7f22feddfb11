import type { AxiosInstance } from 'axios';

import type { CachedContent } from '@/repositories/content-repository';

const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;

export interface ContentRequest {
  /** Both the route and the response's only field. */
  resource: 'articles' | 'reminders';
  params?: Record<string, string>;
}

/** Resolves to null when the server's list still matches `etag`. */
export async function fetchContent<Item>(
  httpClient: AxiosInstance,
  { resource, params }: ContentRequest,
  etag: string | null,
): Promise<CachedContent<Item> | null> {
  const response = await httpClient.get<Record<typeof resource, Item[]>>(`/${resource}`, {
    params,
    headers: etag === null ? {} : { 'If-None-Match': etag },
    validateStatus: (status) => status === HTTP_OK || status === HTTP_NOT_MODIFIED,
  });
  if (response.status === HTTP_NOT_MODIFIED) return null;

  const nextEtag = response.headers.etag as string | undefined;
  return { etag: nextEtag ?? null, items: response.data[resource] };
}
