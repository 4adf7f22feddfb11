import { ApiError } from '@/services/api';
import { showErrorMessage } from '@/shared/utils/messages';
import { formatCount } from '@/shared/utils/text';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save that on this device. Try again.';

function describeDelay(seconds: number | null): string {
  if (seconds === null) return 'later';
  const minuteCount = Math.ceil(seconds / 60);
  if (minuteCount <= 90) return `in ${formatCount(minuteCount, 'minute')}`;
  return `in ${formatCount(Math.ceil(minuteCount / 60), 'hour')}`;
}

/** Returns the user's text for a failed account command. Only storage fails without an ApiError. */
export function describeError(error: Error): string {
  if (!(error instanceof ApiError)) return SAVE_FAILURE_MESSAGE;
  switch (error.code) {
    case 'invalid_code':
      return 'That code isn’t right, or it has expired. Check the latest email, or send a new code.';
    case 'rate_limited':
      return `Too many tries. Try again ${describeDelay(error.retryAfterSeconds)}.`;
    default:
      return Object.values(error.fieldErrors)[0] ?? error.message;
  }
}

export function showError(error: Error): void {
  showErrorMessage(describeError(error));
}
