import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { INBOX_URL } from './environment';
import type { ReceivedEmail } from './mail-server';

/** Returns an address that no other test uses, since the server limits codes by address. */
export function createEmailAddress(prefix = 'resident'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getEmails(address: string): Promise<ReceivedEmail[]> {
  const response = await fetch(`${INBOX_URL}/?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Runs `requestCode` and returns the sign-in code that it causes `address` to receive. */
export async function receiveSignInCode(
  address: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCount = (await getEmails(address)).length;
  await requestCode();
  await expect.poll(async () => (await getEmails(address)).length).toBeGreaterThan(previousCount);
  const code = (await getEmails(address)).at(-1)?.subject.match(/\d{8}/)?.[0];
  if (code === undefined) throw new Error(`The last email to ${address} has no sign-in code.`);
  return code;
}
