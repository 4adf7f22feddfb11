import { LIMITS } from '@/shared/generated/reference';
import { countCodePoints } from '@/shared/utils/text';

/** Returns the message for the name of a user or recipient, or undefined when `name` is valid. */
export function getPersonNameError(name: string): string | undefined {
  const maxLength = LIMITS.length.shortText;
  const isTooLong = countCodePoints(name.trim()) > maxLength;
  return isTooLong ? `Use ${maxLength} characters or fewer.` : undefined;
}
