import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import {
  createDefendPlan,
  createDraftPlan,
  createLargestPlan,
  createReadyPlan,
} from '@/dev/sample-plans';
import { createEmptyPlan, type Plan } from '@/domain/plan';

import { API_URL } from './environment';
import { createEmailAddress, receiveSignInCode } from './inbox';

/** The plans that stretch the layout of the email and the PDF. */
export const DOCUMENT_PLANS = {
  empty: createEmptyPlan(new Date('2027-01-08T09:15:00Z')),
  draft: createDraftPlan(),
  ready: createReadyPlan(),
  defend: createDefendPlan(),
  largest: createLargestPlan(),
};

/** Stores `plan` in a new account on the real server, and returns a function that emails it. */
export async function createPlanMailer(request: APIRequestContext, plan: Plan) {
  const email = createEmailAddress('alex');
  const code = await receiveSignInCode(email, () =>
    request.post(`${API_URL}/auth/code`, { data: { email } }),
  );
  const verification = await request.post(`${API_URL}/auth/verify`, { data: { email, code } });
  const headers = { Authorization: `Bearer ${(await verification.json()).token}` };
  const planUrl = `${API_URL}/plans/${randomUUID()}`;
  const write = { baseVersion: 0, mutationId: randomUUID(), localEditCount: 1, plan };
  await request.patch(`${API_URL}/account`, { headers, data: { displayName: 'Alex Walker' } });
  await expect(await request.put(planUrl, { headers, data: write })).toBeOK();

  return async function sendPlan(addresses: string[]): Promise<void> {
    const recipients = addresses.map((address) => ({ name: 'Nan', email: address }));
    const data = { requestId: randomUUID(), recipients };
    await expect(await request.post(`${planUrl}/send`, { headers, data })).toBeOK();
  };
}

/** Fills the open Send to family form. `recipients` maps each name to its address. */
export async function fillRecipients(page: Page, recipients: Record<string, string>) {
  for (const [index, [name, address]] of Object.entries(recipients).entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Add another' }).click();
    await page.getByLabel(`Name (optional), person ${index + 1}`, { exact: true }).fill(name);
    await page.getByLabel(`Email, person ${index + 1}`, { exact: true }).fill(address);
  }
}
