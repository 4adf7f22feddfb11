export type ErrorSource = 'sync' | 'render';

/** Reports errors without their messages, so a caller may pass any error as it is. */
export interface CrashReporter {
  /** Nothing is collected or sent until this is called with `true`. */
  setEnabled(isEnabled: boolean): void;
  /** Reports a handled error. Unhandled errors are reported automatically. */
  reportError(error: unknown, source: ErrorSource): void;
}
