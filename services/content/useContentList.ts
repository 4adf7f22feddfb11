import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type EnsureQueryDataOptions,
} from '@tanstack/react-query';

import { createContentCache, type CachedContent } from '@/repositories/content-repository';
import { useHttpClient } from '@/services/api';
import { fetchContent } from '@/services/api/content-api';
import { useServices } from '@/services/services-context';
import type { KeyValueStore } from '@/shared/types/key-value-store';

import type { ContentList } from './content-lists';

function getCacheQuery<Item>(
  store: KeyValueStore,
  list: ContentList<Item> | null,
): EnsureQueryDataOptions<CachedContent<Item> | null> & { staleTime: number } {
  return {
    queryKey: ['content', list?.key],
    queryFn: list ? () => createContentCache<Item>(store, list.key).load() : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

/**
 * The server's last response, or the snapshot if there has been none. Never waits for the network.
 * Undefined while storage is read, and when `list` is null.
 */
export function useContentList<Item>(list: ContentList<Item> | null): Item[] | undefined {
  const { keyValueStore } = useServices();
  return useQuery({
    ...getCacheQuery(keyValueStore, list),
    select: (cached) => cached?.items ?? list?.getSnapshot(),
  }).data;
}

/** Returns a function that revalidates a list. A failure is silent and keeps the stored list. */
export function useRefreshContentList<Item>(
  resource: ContentList<Item>['request']['resource'],
): (list: ContentList<Item>) => void {
  const { keyValueStore } = useServices();
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    // Requests run in series, so that a slow response cannot overwrite a newer one.
    scope: { id: resource },
    async mutationFn(list: ContentList<Item>) {
      const cacheQuery = getCacheQuery(keyValueStore, list);
      const cached = await queryClient.ensureQueryData(cacheQuery);
      const content = await fetchContent<Item>(httpClient, list.request, cached?.etag ?? null);
      if (content === null) return;
      queryClient.setQueryData(cacheQuery.queryKey, content);
      await createContentCache<Item>(keyValueStore, list.key).save(content);
    },
  }).mutate;
}
