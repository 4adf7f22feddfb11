import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '@/shared/types/crash-reporter';

/** Bugsnag's class for a thrown non-Error, whose whole value it copies into the metadata. */
const NON_ERROR_CLASS = 'InvalidError';
const ERROR_CODE_PATTERN = /^\w{1,60}$/;

/** Returns the error's `code` if it is an identifier, such as `service_unavailable`. */
function getErrorCode(error: unknown): string | null {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : null;
}

function containsNonError(event: Event): boolean {
  return event.errors.some((error) => error.errorClass === NON_ERROR_CLASS);
}

/** JSON, SQLite and validation messages can quote plan content, so none leaves the phone. */
function redactMessages(event: Event): void {
  const replacement = getErrorCode(event.originalError) ?? '[REDACTED]';
  for (const error of event.errors) {
    error.errorMessage = replacement;
  }
}

/** Returns the Bugsnag reporter, or undefined for a build that has no `apiKey`. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter | undefined {
  if (!apiKey) return undefined;
  let isEnabled = false;

  function filterEvent(event: Event): boolean {
    redactMessages(event);
    return isEnabled && !containsNonError(event);
  }

  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      // Starting stores a device id and resends queued reports, so it waits for the setting.
      if (!isEnabled || Bugsnag.isStarted()) return;
      Bugsnag.start({
        apiKey,
        autoTrackSessions: false,
        // Request, console and error breadcrumbs hold URLs, logged values and messages.
        enabledBreadcrumbTypes: ['state'],
        onError: filterEvent,
      });
    },
    reportError(error, source) {
      if (!isEnabled) return;
      Bugsnag.notify(error instanceof Error ? error : new Error(), (event) => {
        event.context = source;
      });
    },
  };
}
