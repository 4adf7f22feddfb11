import type { Page } from '@playwright/test';

import { receiveSignInCode } from './inbox';

/** Signs in on the real server from the open sign-in screen, and waits for it to close. */
export async function completeSignIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  const codeField = page.getByRole('textbox', { name: '8-digit code' });
  await codeField.fill(code);
  await codeField.waitFor({ state: 'detached' });
}

/** Signs in from any tab, and ends on Account. With guest plans, the upload offer is then open. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await completeSignIn(page, email);
}

/** Signs in, accepts the offer to upload the guest plans, and waits until the server has them. */
export async function signInAndUploadPlans(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await page.getByRole('dialog').getByRole('button', { name: 'Save to my account' }).click();
  await page.getByText(/on this phone only$/).waitFor({ state: 'detached' });
  await page.getByText('All plans synced').waitFor();
}
