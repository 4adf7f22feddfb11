import { LIMITS } from '@/shared/generated/reference';

/** Extracts the digits, so that a code may be pasted with spaces or with the email's subject. */
export function parseSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Returns the message to show beside the code field, or undefined when `code` is complete. */
export function getSignInCodeError(code: string): string | undefined {
  const expectedLength = LIMITS.length.signInCode;
  if (code.length === expectedLength) return undefined;
  if (code === '') return `Enter the ${expectedLength}-digit code from the email.`;
  return `The code has ${expectedLength} digits. You’ve entered ${code.length}.`;
}
