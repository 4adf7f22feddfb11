import type { AxiosInstance } from 'axios';

import { useDataLayer } from '../data-layer-context';

export { ApiError } from './api-error';

/** The client attaches the session's token, times out after 15 s and rejects with `ApiError`. */
export function useHttpClient(): AxiosInstance {
  return useDataLayer().httpClient;
}
