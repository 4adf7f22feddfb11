import { isCancel, type AxiosError, type AxiosResponse } from 'axios';

import type { PlanRecord } from '@/domain/sync/reconcile';
import type { components } from '@/shared/generated/api';

/** The failures for which the server supplies no message. */
const CLIENT_ERROR_MESSAGES = {
  network_error: 'Couldn’t reach Saltbush. Check your connection and try again.',
  timeout: 'Saltbush is taking too long to answer. Try again in a moment.',
  cancelled: 'That was cancelled before it finished.',
  unexpected_response: 'Saltbush isn’t available right now. Try again in a moment.',
};

type ClientErrorCode = keyof typeof CLIENT_ERROR_MESSAGES;

type ApiErrorCode = components['schemas']['ErrorCode'] | ClientErrorCode;

interface ErrorBody extends Omit<components['schemas']['ErrorBody'], 'code'> {
  code: ApiErrorCode;
  currentRecord?: PlanRecord;
}

/** A failed request. Branch on `code`; `message` is text for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: Record<string, string>;
  /** The server's record, for `version_conflict`. */
  readonly currentRecord: PlanRecord | null;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(body: ErrorBody, response?: AxiosResponse) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.currentRecord = body.currentRecord ?? null;
    this.status = response?.status ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }

  get isUnreachable(): boolean {
    return this.code === 'network_error' || this.code === 'timeout';
  }
}

export function createClientError(code: ClientErrorCode, response?: AxiosResponse): ApiError {
  return new ApiError({ code, message: CLIENT_ERROR_MESSAGES[code] }, response);
}

/** A proxy in front of the API answers with its own error pages. */
function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

export function convertAxiosError(error: AxiosError): ApiError {
  const { code, response } = error;
  if (isCancel(error)) return createClientError('cancelled');
  if (response === undefined) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return createClientError(isTimeout ? 'timeout' : 'network_error');
  }
  return isErrorBody(response.data)
    ? new ApiError(response.data, response)
    : createClientError('unexpected_response', response);
}
