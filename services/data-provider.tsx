import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { subscribeToForeground } from '@/shared/hooks/useOnForeground';

import type { AppServices } from './app-services';
import { openDataLayer, type DataLayer } from './data-layer';
import { DataLayerContext } from './data-layer-context';
import { PLANS_QUERY_KEY } from './plans/plan-hooks';
import { getVisiblePlans } from './plans/stored-plan';
import { useServices } from './services-context';

/** The subscription lasts as long as the query cache, which holds the data layer. */
async function openCachedDataLayer(
  services: AppServices,
  queryClient: QueryClient,
): Promise<DataLayer> {
  const dataLayer = await openDataLayer(services);
  dataLayer.store.subscribe((state, previousState) => {
    queryClient.setQueryData(PLANS_QUERY_KEY, getVisiblePlans(state, services.clock.now()));
    const previousUserId = previousState.session.user?.id;
    if (previousUserId !== undefined && previousUserId !== state.session.user?.id) {
      queryClient.removeQueries({ queryKey: ['account', previousUserId] });
    }
  });
  return dataLayer;
}

/**
 * Renders its children once the plans are loaded, and runs sync while it is mounted. A failure to
 * open the database reaches the error boundary, and mounting the provider again retries.
 */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  // The cache keeps the database's single writer across a reset of the error boundary.
  const { data: dataLayer, error } = useQuery({
    queryKey: ['dataLayer'],
    queryFn: () => openCachedDataLayer(services, queryClient),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => {
    if (dataLayer === undefined) return;
    dataLayer.start();
    const unsubscribeFromForeground = subscribeToForeground(dataLayer.resume);
    return () => {
      unsubscribeFromForeground();
      dataLayer.stop();
    };
  }, [dataLayer]);

  if (error) throw error;
  return dataLayer && <DataLayerContext value={dataLayer}>{children}</DataLayerContext>;
}
