import { ValidationError, type Schema } from 'yup';

import type { ApiResponse } from './route';

const ERRORS = {
  invalid_token: { status: 401, message: 'Sign in again to continue.' },
  invalid_code: { status: 401, message: 'That code is wrong or has expired.' },
  account_deleted: { status: 401, message: 'This account has been deleted.' },
  not_found: { status: 404, message: 'We couldn’t find that.' },
  version_conflict: { status: 409, message: 'This plan has changed on another device.' },
  payload_too_large: { status: 413, message: 'That is too large to send.' },
  validation_failed: { status: 422, message: 'Some details aren’t valid.' },
  plan_limit_reached: { status: 422, message: 'An account can hold up to 20 plans.' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  service_unavailable: { status: 503, message: 'Saltbush is unavailable. Try again soon.' },
};

export type ErrorCode = keyof typeof ERRORS;

/** Thrown by a handler to end the request with the API's error format. */
export class HttpError extends Error {
  readonly response: ApiResponse;

  constructor(code: ErrorCode, details: object = {}, headers: Record<string, string> = {}) {
    const { status, message } = ERRORS[code];
    super(message);
    this.response = { status, headers, body: { code, message, ...details } };
  }
}

export function createValidationError(path: string, message: string): HttpError {
  return new HttpError('validation_failed', { fieldErrors: { [path]: message } });
}

export function validateInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw createValidationError(error.path ?? '', error.message);
  }
}
