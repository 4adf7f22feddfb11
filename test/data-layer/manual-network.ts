import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

/** A request whose every stage is triggered by the test. */
export interface HeldRequest {
  /** For example `PUT /plans/1`. */
  summary: string;
  /** Lets the server process the request, once. This also works after `fail`: a delayed request. */
  deliver(): Promise<unknown>;
  /** Delivers the request if necessary, and passes its response to the client. */
  respond(): Promise<void>;
  /** Gives the client a network error, whether or not the request was delivered. */
  fail(): void;
}

interface ManualNetwork {
  adapter: AxiosAdapter;
  /** The summary of every request, held or not. */
  requestLog: string[];
  /** The held requests whose client is still waiting, oldest first. */
  heldRequests: HeldRequest[];
  /** Holds each later request whose summary matches `pattern`; null holds none. */
  holdRequests(pattern: RegExp | null): void;
}

/** The adapter ignores abort signals, so a response can arrive after its session has ended. */
export function createManualNetwork(serverAdapter: AxiosAdapter): ManualNetwork {
  const requestLog: string[] = [];
  const heldRequests: HeldRequest[] = [];
  let holdPattern: RegExp | null = null;

  function holdRequest(config: InternalAxiosRequestConfig, summary: string) {
    return new Promise<Awaited<ReturnType<AxiosAdapter>>>((resolve, reject) => {
      let response: ReturnType<AxiosAdapter> | undefined;
      const getResponse = () => (response ??= serverAdapter(config));
      const release = () => heldRequests.splice(heldRequests.indexOf(request), 1);
      const request: HeldRequest = {
        summary,
        deliver: () => Promise.allSettled([getResponse()]),
        respond() {
          release();
          return getResponse().then(resolve, reject);
        },
        fail() {
          release();
          reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
        },
      };
      heldRequests.push(request);
    });
  }

  return {
    requestLog,
    heldRequests,
    holdRequests: (pattern) => void (holdPattern = pattern),
    adapter(config) {
      const summary = `${config.method?.toUpperCase()} ${config.url}`;
      requestLog.push(summary);
      return holdPattern?.test(summary) ? holdRequest(config, summary) : serverAdapter(config);
    },
  };
}
