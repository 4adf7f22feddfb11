import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { HttpError, type ErrorCode } from './errors';
import type { ApiRequest, ApiResponse } from './route';

/** One client's network conditions. */
export interface Switches {
  /** Delays each request. At or above the request's timeout, the request times out unsent. */
  latencyMs: number;
  isOffline: boolean;
  /** Answers every request with this error. */
  refusal: ErrorCode | null;
}

function createRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const url = new URL(axios.getUri({ ...config, baseURL: 'http://in-memory-api' }));
  const headers = Object.entries(config.headers.toJSON(true)).map(
    ([name, value]) => [name.toLowerCase(), String(value)] as const,
  );
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: url.searchParams,
    headers: Object.fromEntries(headers),
    body: typeof config.data === 'string' ? config.data : '',
  };
}

function settleResponse(config: InternalAxiosRequestConfig, result: ApiResponse): AxiosResponse {
  const { status, body, headers = {} } = result;
  // Serialised as on a network, so that a client never shares an object with the API's state.
  const data = body === undefined ? '' : JSON.stringify(body);
  const response = { status, statusText: '', headers, config, data };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response);
}

function simulateLatency(config: InternalAxiosRequestConfig, latencyMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    const rejectWithTimeout = (): void =>
      reject(new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config));
    const timer =
      latencyMs < timeoutMs
        ? setTimeout(resolve, latencyMs)
        : setTimeout(rejectWithTimeout, timeoutMs);
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

export function createAdapter(
  handleRequest: (request: ApiRequest) => ApiResponse,
  switches: Switches,
): AxiosAdapter {
  return async (config) => {
    if (switches.latencyMs > 0) await simulateLatency(config, switches.latencyMs);
    if (switches.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const result = switches.refusal
      ? new HttpError(switches.refusal).response
      : handleRequest(createRequest(config));
    return settleResponse(config, result);
  };
}
