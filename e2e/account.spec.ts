import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createDefendPlan, createReadyPlan } from '@/dev/sample-plans';

import { openApp, openWebAccount, setOffline } from './support/app';
import { clickButton, openTab } from './support/controls';
import { test } from './support/devices';
import { createEmailAddress } from './support/inbox';
import { signIn, signInAndUploadPlans } from './support/sign-in';

const PLAN_NAME = createReadyPlan().name;

function getPlanCard(page: Page, planName: string) {
  return page.getByRole('button').filter({ has: page.getByText(planName, { exact: true }) });
}

/** Leaves both phones on Home, signed in to one account that has one synced plan. */
async function setUpTwoPhones(page: Page, otherPage: Page) {
  const email = createEmailAddress();
  await openApp(page, { plans: [{ id: randomUUID(), plan: createReadyPlan() }] });
  await signInAndUploadPlans(page, email);
  await openApp(otherPage);
  await signIn(otherPage, email);
  for (const phone of [page, otherPage]) {
    await openTab(phone, 'Home');
    await expect(getPlanCard(phone, PLAN_NAME)).toContainText('Synced');
  }
}

/** Starts and ends on Home. */
async function renamePlan(page: Page, newName: string) {
  await getPlanCard(page, PLAN_NAME).click();
  await clickButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Plan name' }).fill(newName);
  await clickButton(page, 'Exit');
  await page.getByRole('heading', { name: newName }).waitFor();
  await clickButton(page, 'Back');
}

test('acceptance 6: an offline edit syncs to a second device on reconnection', async ({
  page,
  otherPage,
}) => {
  await setUpTwoPhones(page, otherPage);
  await setOffline(page, true);

  await renamePlan(page, 'Weekdays at Kinglake');
  await expect(getPlanCard(page, 'Weekdays at Kinglake')).toContainText('Sync pending');
  await expect(getPlanCard(otherPage, PLAN_NAME)).toBeVisible();
  await setOffline(page, false);

  await expect(getPlanCard(page, 'Weekdays at Kinglake')).toContainText('Synced');
  await expect(getPlanCard(otherPage, 'Weekdays at Kinglake')).toBeVisible();
});

test('acceptance 7: a guest’s two plans appear in the web account', async ({ page, otherPage }) => {
  const email = createEmailAddress();
  const plans = [createReadyPlan(), createDefendPlan()];
  await openApp(page, { plans: plans.map((plan) => ({ plan })) });

  await signInAndUploadPlans(page, email);
  await openWebAccount(otherPage);
  await signIn(otherPage, email);
  await openTab(otherPage, 'Home');

  for (const { name } of plans) await expect(getPlanCard(otherPage, name)).toContainText('Synced');
});

test('acceptance 12: a deleted plan disappears from Home on all devices', async ({
  page,
  otherPage,
}) => {
  await setUpTwoPhones(page, otherPage);

  await getPlanCard(page, PLAN_NAME).click();
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete plan');

  for (const phone of [page, otherPage]) {
    await expect(phone.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  }
});

test('an edit appears on the other open device by itself', async ({ page, otherPage }) => {
  await setUpTwoPhones(page, otherPage);
  await getPlanCard(otherPage, PLAN_NAME).click();

  await renamePlan(page, 'Weekdays at Kinglake');

  await expect(otherPage.getByRole('heading', { name: 'Weekdays at Kinglake' })).toBeVisible();
});

test('edits on two devices are both kept until the user chooses', async ({ page, otherPage }) => {
  await setUpTwoPhones(page, otherPage);
  await setOffline(page, true);
  await renamePlan(page, 'Older edit');
  await renamePlan(otherPage, 'Newer edit');
  await expect(getPlanCard(otherPage, 'Newer edit')).toContainText('Synced');

  await setOffline(page, false);
  await expect(getPlanCard(page, 'Newer edit')).toBeVisible();
  await getPlanCard(otherPage, 'Older edit (conflict copy)').click();
  await clickButton(otherPage, /Changed on two devices/);
  await clickButton(otherPage, 'Keep this one: Conflict copy');

  await expect(getPlanCard(page, 'Older edit')).toContainText('Synced');
  await expect(getPlanCard(page, 'Newer edit')).toHaveCount(0);
});

test('a device that is signed out remotely keeps its plans and asks to sign in', async ({
  page,
  otherPage,
}) => {
  await setUpTwoPhones(page, otherPage);

  await openTab(page, 'Account');
  await clickButton(page, /Sign out other devices/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out other devices' }).click();

  await expect(otherPage.getByRole('button', { name: /Sign in again/ })).toBeVisible();
  await expect(getPlanCard(otherPage, PLAN_NAME)).toBeVisible();
});

test('deleting the account offers each device its local copies', async ({ page, otherPage }) => {
  await setUpTwoPhones(page, otherPage);

  await openTab(page, 'Account');
  await clickButton(page, 'Delete account');
  await page.getByRole('switch', { name: /Keep local copies/ }).click();
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Done');
  await openTab(page, 'Home');
  await clickButton(otherPage, 'Keep on this device');
  await otherPage.getByRole('dialog').waitFor({ state: 'detached' });
  await otherPage.reload();

  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  await expect(getPlanCard(otherPage, PLAN_NAME)).toBeVisible();
});
