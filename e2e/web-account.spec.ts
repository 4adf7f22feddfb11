import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createReadyPlan } from '@/dev/sample-plans';

import { openApp, openWebAccount } from './support/app';
import { test } from './support/devices';
import { WEB_ACCOUNT_URL } from './support/environment';
import { createEmailAddress } from './support/inbox';
import { completeSignIn, signIn, signInAndUploadPlans } from './support/sign-in';

const VIEWPORTS = {
  desktop: { width: 1280, height: 800 },
  phone: { width: 360, height: 740 },
};

const HEADINGS_BY_PATH = {
  '/account': 'Account',
  '/sign-in': 'Sign in or sign up',
  '/account/delete': 'Delete your account',
  '/privacy': 'Privacy',
  '/credits': 'Data credits',
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`at ${viewportName} width`, () => {
    test.use({ viewport });

    test('each account page opens at its own address', async ({ page }) => {
      for (const [path, name] of Object.entries(HEADINGS_BY_PATH)) {
        await openWebAccount(page, { path });

        await expect(page.getByRole('heading', { name, level: 1, exact: true })).toBeVisible();
        await expect(page).toHaveURL(WEB_ACCOUNT_URL + path);
      }
    });

    test('a plan’s address and the session survive a reload', async ({ page, otherPage }) => {
      const email = createEmailAddress();
      const storedPlan = { id: randomUUID(), plan: createReadyPlan() };
      await openApp(otherPage, { plans: [storedPlan] });
      await signInAndUploadPlans(otherPage, email);
      await openWebAccount(page);
      await signIn(page, email);
      await page.getByRole('tab', { name: 'Home' }).click();
      await page.getByText(storedPlan.plan.name).click();
      await expect(page).toHaveURL(`${WEB_ACCOUNT_URL}/plans/${storedPlan.id}`);

      await page.reload();

      await expect(page.getByRole('heading', { name: storedPlan.plan.name })).toBeVisible();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('tab', { name: 'Account' }).click();
      await expect(page.getByText('All plans synced')).toBeVisible();
    });
  });
}

test('the browser’s Back button returns to the previous screen', async ({ page }) => {
  await openWebAccount(page, { path: '/account' });
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page).toHaveURL(`${WEB_ACCOUNT_URL}/privacy`);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Account', exact: true })).toBeVisible();
});

test('the Tab key reaches an open sheet, not the page behind it', async ({ page }) => {
  await openWebAccount(page, { path: '/account' });
  await page.getByRole('button', { name: /^Region/ }).press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
});

test('the privacy page opens on a first visit', async ({ page }) => {
  await openWebAccount(page, { path: '/privacy', isOnboarded: false });

  await expect(page.getByRole('heading', { name: 'Privacy', exact: true })).toBeVisible();
});

test('a first-time visitor deletes their account on the public page', async ({
  page,
  otherPage,
}) => {
  const email = createEmailAddress();
  await openApp(otherPage);
  await signIn(otherPage, email);
  await openWebAccount(page, { path: '/account/delete', isOnboarded: false });

  await page.getByRole('button', { name: 'Sign in to continue' }).click();
  await completeSignIn(page, email);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(otherPage.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
});
