import { AxiosError } from 'axios';

import type { AppServices } from '@/services/app-services';
import type { Connectivity } from '@/shared/types/connectivity';

import {
  createInMemoryApi,
  type ApiState,
  type InMemoryApi,
  type InMemoryClient,
} from '../in-memory-api';

export interface Network extends Pick<AppServices, 'httpAdapter' | 'liveUpdates'> {
  api?: InMemoryApi;
  client?: InMemoryClient;
}

const API_STATE_KEY = 'preview.apiState';

/** The real server, cut off whenever `connectivity` is offline. */
export function createServerNetwork(services: AppServices, connectivity: Connectivity): Network {
  return {
    httpAdapter: (config) =>
      connectivity.isOnline()
        ? services.httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    liveUpdates: {
      connect(handlers) {
        let disconnect: (() => void) | undefined;
        function updateConnection(isOnline: boolean): void {
          disconnect?.();
          disconnect = isOnline ? services.liveUpdates.connect(handlers) : undefined;
          if (!isOnline) handlers.onDisconnect();
        }
        updateConnection(connectivity.isOnline());
        const unsubscribe = connectivity.subscribe(updateConnection);
        return () => {
          unsubscribe();
          disconnect?.();
        };
      },
    },
  };
}

/** The in-memory API, whose state survives a reload. */
export function createInMemoryNetwork(services: AppServices, connectivity: Connectivity): Network {
  const storedState = localStorage.getItem(API_STATE_KEY);
  const state = storedState === null ? undefined : (JSON.parse(storedState) as ApiState);
  const api = createInMemoryApi({ ...services, state });
  addEventListener('pagehide', () =>
    localStorage.setItem(API_STATE_KEY, JSON.stringify(api.state)),
  );

  const client = api.createClient();
  client.setSwitches({ isOffline: !connectivity.isOnline() });
  connectivity.subscribe((isOnline) => client.setSwitches({ isOffline: !isOnline }));
  return { api, client, httpAdapter: client.adapter, liveUpdates: client.liveUpdates };
}
