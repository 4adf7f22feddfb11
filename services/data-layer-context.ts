import { createContext, use, useSyncExternalStore } from 'react';

import type { LocalState } from '@/repositories/local-store';

import type { DataLayer } from './data-layer';

export const DataLayerContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (dataLayer === null) throw new Error('useDataLayer was called outside DataProvider.');
  return dataLayer;
}

/** `select` must return a primitive or a value held by the state, and not build a new object. */
export function useLocalState<Result>(select: (state: LocalState) => Result): Result {
  const { store } = useDataLayer();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
