import { setIn, type FormikErrors } from 'formik';

import { getEmailError, parseEmailInput } from '@/domain/email';
import type { Recipient } from '@/domain/family-sends';
import { getPersonNameError } from '@/domain/person-name';

/** A recipient as typed. */
export interface RecipientEntry extends Recipient {
  key: string;
}

export interface SendFormValues {
  entries: RecipientEntry[];
  /** Asked for only while the account has no display name. */
  senderName: string;
}

type SendFormErrors = FormikErrors<SendFormValues>;

export const BLANK_RECIPIENT: Recipient = { name: '', email: '' };

export function isBlankEntry({ name, email }: Recipient): boolean {
  return name.trim() === '' && email.trim() === '';
}

export function findEntryIndex(entries: RecipientEntry[], email: string): number {
  const address = parseEmailInput(email)?.address;
  return address
    ? entries.findIndex((entry) => parseEmailInput(entry.email)?.address === address)
    : -1;
}

/** Fills the first blank entry, or appends. An address that is already listed is not added. */
export function addEntry(entries: RecipientEntry[], entry: RecipientEntry): RecipientEntry[] {
  if (findEntryIndex(entries, entry.email) >= 0) return entries;
  const blankIndex = entries.findIndex(isBlankEntry);
  if (blankIndex < 0) return [...entries, entry];
  return entries.map((existing, index) => (index === blankIndex ? entry : existing));
}

/** Blank entries are ignored, unless there is no other. */
export function validateSendForm({ entries, senderName }: SendFormValues): SendFormErrors {
  const isFormBlank = entries.every(isBlankEntry);
  const messages: Record<string, string | undefined> = {
    senderName: getPersonNameError(senderName),
  };
  entries.forEach((entry, index) => {
    if (isBlankEntry(entry) && !(isFormBlank && index === 0)) return;
    messages[`entries.${index}.name`] = getPersonNameError(entry.name);
    messages[`entries.${index}.email`] = getEmailError(entry.email);
  });
  return Object.entries(messages).reduce<SendFormErrors>(
    (errors, [path, message]) =>
      message ? (setIn(errors, path, message) as SendFormErrors) : errors,
    {},
  );
}
