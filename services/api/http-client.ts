import axios, { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { convertAxiosError, createClientError, type ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

interface HttpClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  getToken: () => Promise<string | null>;
  /** Receives each 401 with the token that its request carried, before the request rejects. */
  onUnauthorized: (error: ApiError, token: string) => Promise<void>;
}

export function getAuthorizationHeader(token: string): string {
  return BEARER_PREFIX + token;
}

/** Returns a client that attaches the session's token and rejects with `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });

  client.interceptors.request.use(async (config) => {
    const token = await options.getToken();
    if (token !== null) config.headers.Authorization ??= getAuthorizationHeader(token);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // The API sends JSON or nothing. Text is a page from a captive portal or a wrong `apiUrl`.
      const isText = typeof response.data === 'string' && response.data !== '';
      if (isText) throw createClientError('unexpected_response', response);
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      const header = error.config?.headers.Authorization;
      if (apiError.status === 401 && typeof header === 'string') {
        await options.onUnauthorized(apiError, header.slice(BEARER_PREFIX.length));
      }
      throw apiError;
    },
  );

  return client;
}
