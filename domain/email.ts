import { parseOneAddress } from 'email-addresses';

import { LIMITS } from '@/shared/generated/reference';
import { removeInvisibleMarks } from '@/shared/utils/text';

interface EmailInput {
  /** Lower case, so that two addresses compare with `===`. */
  address: string;
  /** The display name of a pasted `Name <address>`. */
  name: string | null;
}

/** Room for an address and a display name. Longer input is refused without parsing. */
const MAX_INPUT_LENGTH = LIMITS.length.email * 2;
/** RFC 6532 parsing admits any script in the name, but the server mails only ASCII mailboxes. */
const DELIVERABLE_LOCAL_PART = /^[!-~]+$/;
/** RFC 5322 also admits punctuation and address literals. The last label ends in a letter. */
const DELIVERABLE_DOMAIN =
  /^((?!-)[\p{L}\p{M}\p{N}-]+(?<!-)\.)+(?!-)[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}]$/u;

/** "Copy link" on an address gives it with its `mailto:` scheme. */
function normaliseEmailText(text: string): string {
  return removeInvisibleMarks(text)
    .trim()
    .replace(/^mailto:/i, '');
}

/** Parses a typed address or a pasted `Name <address>`. Returns null for anything else. */
export function parseEmailInput(text: string): EmailInput | null {
  const input = normaliseEmailText(text);
  if (input.length > MAX_INPUT_LENGTH) return null;
  const mailbox = parseOneAddress({
    input,
    rfc6532: true,
    rejectTLD: true,
    atInDisplayName: true,
    commaInDisplayName: true,
  });
  if (mailbox?.type !== 'mailbox' || mailbox.address.length > LIMITS.length.email) return null;
  if (!DELIVERABLE_LOCAL_PART.test(mailbox.local) || !DELIVERABLE_DOMAIN.test(mailbox.domain))
    return null;
  return { address: mailbox.address.toLowerCase(), name: mailbox.name };
}

/** Returns the message to show beside an email field, or undefined when `text` is valid. */
export function getEmailError(text: string): string | undefined {
  if (parseEmailInput(text)) return undefined;
  const input = normaliseEmailText(text);
  const atSignCount = input.split('@').length - 1;
  if (input === '') return 'Enter an email address.';
  if (input.length > LIMITS.length.email) return 'That email address is too long.';
  if (atSignCount === 0) return 'An email address needs an @, like name@example.com.';
  if (atSignCount > 1) return 'Enter one email address, with one @.';
  if (/\s/.test(input) && !input.includes('<')) return 'An email address can’t have spaces.';
  return 'Check the email address. It should look like name@example.com.';
}
