import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { createReadyPlan } from '@/dev/sample-plans';

import { openApp, setOffline } from './support/app';
import { createEmailAddress, getEmails } from './support/inbox';
import { fillRecipients } from './support/sharing';
import { completeSignIn } from './support/sign-in';

const PNG_WIDTH_OFFSET = 16;

async function openPlanDetail(page: Page, plan = createReadyPlan()) {
  const id = randomUUID();
  await openApp(page, { path: `/plans/${id}`, plans: [{ id, plan }] });
}

/** Starts as a guest, fills the form, signs in on the real server and sends. */
async function sendAsNewUser(page: Page, recipients: Record<string, string>) {
  await openPlanDetail(page);
  await page.getByRole('button', { name: 'Send to family' }).click();
  await fillRecipients(page, recipients);
  await page.getByRole('button', { name: 'Sign in to send' }).click();
  await completeSignIn(page, createEmailAddress());
  await page.getByRole('dialog').getByRole('button', { name: 'Save to my account' }).click();
  await page.getByRole('button', { name: 'Send email' }).click();
}

function getResult(page: Page, name: string, result: string) {
  return page.getByRole('listitem', { name }).getByText(result, { exact: true });
}

test('acceptance 8: a plan sent to two recipients is Sent to both', async ({ page }) => {
  const recipients = { Nan: createEmailAddress('nan'), Sam: createEmailAddress('sam') };

  await sendAsNewUser(page, recipients);

  for (const [name, address] of Object.entries(recipients)) {
    await expect(getResult(page, name, 'Sent')).toBeVisible();
    expect(await getEmails(address)).toEqual([
      expect.objectContaining({ text: expect.stringContaining('Nan’s place, Preston') }),
    ]);
  }
});

test('acceptance 8: a refused email shows Failed, and Retry sends it', async ({ page }) => {
  const recipients = { Nan: createEmailAddress('nan'), Sam: createEmailAddress('refused-once') };
  await sendAsNewUser(page, recipients);
  await expect(getResult(page, 'Nan', 'Sent')).toBeVisible();
  await expect(getResult(page, 'Sam', 'Failed')).toBeVisible();

  await page.getByRole('button', { name: 'Retry sending to Sam' }).click();

  await expect(getResult(page, 'Sam', 'Sent')).toBeVisible();
  expect(await getEmails(recipients.Sam)).toHaveLength(1);
  expect(await getEmails(recipients.Nan)).toHaveLength(1);
});

test('an address that only the server refuses is marked in the form', async ({ page }) => {
  await sendAsNewUser(page, { Nan: createEmailAddress('nan'), Sam: 'sam@example.invalid' });

  await expect(page.getByText('Enter an email like name@example.com.').first()).toBeVisible();
  await expect(page.getByLabel('Email, person 2')).toHaveValue('sam@example.invalid');
});

test('an edit makes the family’s copy out of date until it is sent again', async ({ page }) => {
  const address = createEmailAddress('nan');
  await sendAsNewUser(page, { Nan: address });
  await expect(getResult(page, 'Nan', 'Sent')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit: Household' }).click();
  await page.getByRole('textbox', { name: /notes/i }).fill('The spare key is with Jo.');
  await page.getByRole('button', { name: 'Exit' }).click();

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect.poll(async () => (await getEmails(address))[1]?.text).toContain('spare key');
  await expect(page.getByText('Family’s copy is out of date')).toBeHidden();
});

test('acceptance 9: the status card has the name and status but no address', async ({ page }) => {
  await openPlanDetail(page);

  await page.getByRole('button', { name: 'Share status' }).click();

  const card = page.getByRole('img', { name: /^Status card/ });
  await expect(card).toContainText('Our bushfire plan is ready — have you made yours?');
  await expect(card).toContainText('Home on a workday');
  await expect(card).toContainText('Ready');
  await expect(card).not.toContainText(/Example|Kinglake|VIC/);
});

test('a browser that cannot share files downloads the card as a high-resolution PNG', async ({
  page,
}) => {
  await openPlanDetail(page, createReadyPlan({ name: '12 Example Rd' }));
  await page.getByRole('button', { name: 'Share status' }).click();
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share card' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Our bushfire plan.png');
  const png = readFileSync(await download.path());
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThan(1000);
});

test('Export PDF prints the plan while offline', async ({ page }) => {
  await openPlanDetail(page);
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Export PDF' }).click();

  await expect(page.frameLocator('#print-frame').locator('body')).toContainText('Whittlesea Rd');
});
