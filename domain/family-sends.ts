import type { components } from '@/shared/generated/api';
import { LIMITS } from '@/shared/generated/reference';
import { truncateCodePoints } from '@/shared/utils/text';

import { parseEmailInput } from './email';

export type FamilySend = components['schemas']['FamilySend'];
export type Recipient = components['schemas']['Recipient'];

/** Keeps the first item for each email address. */
function dedupeByEmail<Item>(items: Item[], getEmail: (item: Item) => string): Item[] {
  const emails = items.map(getEmail);
  return items.filter((item, index) => emails.indexOf(getEmail(item)) === index);
}

/**
 * Normalises recipients as typed. An entry without a valid address is dropped, a repeated address
 * is kept once, and a pasted `Name <address>` supplies a missing name.
 */
export function parseRecipients(entries: Recipient[]): Recipient[] {
  const recipients = entries.flatMap((entry) => {
    const mailbox = parseEmailInput(entry.email);
    if (!mailbox) return [];
    const name = entry.name.trim() || (mailbox.name ?? '');
    return [{ name: truncateCodePoints(name, LIMITS.length.shortText), email: mailbox.address }];
  });
  return dedupeByEmail(recipients, (recipient) => recipient.email);
}

export function getSendRecipient(send: FamilySend): Recipient {
  return { name: send.recipientName, email: send.recipientEmail };
}

export function getRecipientLabel(recipient: Recipient): string {
  return recipient.name || recipient.email;
}

/** "Nan", "Nan and Sam", "Nan, Sam and Jo", or "Nan, Sam and 3 others". */
export function describeRecipients(recipients: Recipient[]): string {
  const labels = recipients.map(getRecipientLabel);
  const parts = labels.length > 3 ? [...labels.slice(0, 2), `${labels.length - 2} others`] : labels;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Each recipient's latest send. `sends` is newest first, as the API lists them. */
export function getLatestSends(sends: FamilySend[]): FamilySend[] {
  return dedupeByEmail(sends, (send) => send.recipientEmail);
}

/** The sends whose recipient holds an older plan. A failed send delivered no copy. */
export function getOutdatedSends(sends: FamilySend[]): FamilySend[] {
  const deliverableSends = sends.filter((send) => send.result !== 'Failed');
  return getLatestSends(deliverableSends).filter((send) => send.isOutdated);
}
