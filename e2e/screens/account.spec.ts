import type { Page } from '@playwright/test';

import { createDefendPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';
import { createConflictCopy } from '@/domain/sync/conflict-copy';

import { openApp, openWebAccount, setOffline, type OpenAppOptions } from '../support/app';
import { clickButton } from '../support/controls';
import { test } from '../support/screens';

const EMAIL = 'margaret.obrien@example.com';
const SOURCE_ID = '11111111-1111-4111-8111-111111111111';
const COPY_ID = '22222222-2222-4222-8222-222222222222';
const PLANS = [{ id: SOURCE_ID, plan: createReadyPlan() }, { plan: createDefendPlan() }];
const FULL_HEIGHT = { isFullHeight: true };

function openAsGuest(page: Page, path: string, options: OpenAppOptions = {}) {
  return openApp(page, { api: 'inMemory', path, plans: PLANS, ...options });
}

function openSignedIn(page: Page, path: string, options: OpenAppOptions = {}) {
  return openAsGuest(page, path, { email: EMAIL, ...options });
}

function refuseRequests(
  page: Page,
  refusal: 'invalid_token' | 'account_deleted' | 'service_unavailable',
) {
  return page.evaluate(
    (code) => window.saltbushPreview.client?.setSwitches({ refusal: code }),
    refusal,
  );
}

test('account as a guest', async ({ page, captureScreen }) => {
  await openAsGuest(page, '/account');
  await captureScreen('account-guest', FULL_HEIGHT);
  await clickButton(page, /Appearance/);
  await captureScreen('account-appearance');
});

test('account when signed in', async ({ page, captureScreen }) => {
  await openSignedIn(page, '/account');
  await page.getByText('All plans synced').waitFor();
  await clickButton(page, /Add your name/);
  await captureScreen('account-name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Margaret O’Brien');
  await clickButton(page, 'Save');
  await captureScreen('account-signed-in', FULL_HEIGHT);
  await clickButton(page, /Sign out other devices/);
  await captureScreen('account-sign-out-others');
});

test('account offline', async ({ page, captureScreen }) => {
  await openSignedIn(page, `/plans/${SOURCE_ID}`, { plans: PLANS.slice(0, 1) });
  await page.getByText('Synced').filter({ visible: true }).last().waitFor();
  await setOffline(page, true);
  await clickButton(page, 'More actions');
  await clickButton(page, /Duplicate/);
  await page.getByText('Sync pending').filter({ visible: true }).first().waitFor();
  await page.goto(new URL('/account', page.url()).href);
  await page.getByText('1 plan waiting to sync').waitFor();
  await captureScreen('account-offline');
  await clickButton(page, 'Sign out');
  await captureScreen('account-sign-out');
});

test('account when sync fails', async ({ page, captureScreen }) => {
  await openSignedIn(page, '/account');
  await refuseRequests(page, 'service_unavailable');
  await clickButton(page, /Sync now/);
  await captureScreen('account-sync-failed');
});

test('expired session', async ({ page, captureScreen }) => {
  await openSignedIn(page, '/account');
  await page.getByText('All plans synced').waitFor();
  await refuseRequests(page, 'invalid_token');
  await clickButton(page, /Sync now/);
  await captureScreen('account-expired');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen('home-expired');
});

test('sign-in and guest upload', async ({ page, captureScreen }) => {
  await openAsGuest(page, '/sign-in', { plans: [...PLANS, { plan: createLargestPlan() }] });
  await captureScreen('sign-in-email');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Email address' }).fill(EMAIL);
  await clickButton(page, 'Email me a code');
  await captureScreen('sign-in-offline');
  await setOffline(page, false);
  await clickButton(page, 'Email me a code');
  await captureScreen('sign-in-code');
  const codeField = page.getByRole('textbox', { name: '8-digit code' });
  await codeField.fill('1234 5678');
  await captureScreen('sign-in-wrong-code');
  await codeField.fill(
    await page.evaluate((to) => window.saltbushPreview.api!.getSignInCode(to), EMAIL),
  );
  await captureScreen('guest-upload-offer');
  await clickButton(page, 'Not now');
  await clickButton(page, /^100% Home on a workday/);
  await captureScreen('plan-on-this-phone-only');
});

test('account deletion', async ({ page, captureScreen }) => {
  await openSignedIn(page, '/account/delete');
  await captureScreen('delete-account', FULL_HEIGHT);
  await setOffline(page, true);
  await clickButton(page, 'Delete account');
  await captureScreen('delete-account-confirmation');
  await clickButton(page, 'Delete my account');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('delete-account-failed');
  await setOffline(page, false);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('delete-account-done');
});

test('public pages', async ({ page, captureScreen }) => {
  for (const [path, name] of [
    ['/account/delete', 'delete-account-signed-out'],
    ['/privacy', 'privacy'],
    ['/credits', 'credits'],
  ] as const) {
    await openAsGuest(page, path);
    await captureScreen(name, FULL_HEIGHT);
  }
});

test('account deleted on another device', async ({ page, captureScreen }) => {
  await openSignedIn(page, '/account');
  await page.getByText('All plans synced').waitFor();
  await refuseRequests(page, 'account_deleted');
  await clickButton(page, /Sync now/);
  await captureScreen('keep-copies-offer');
});

test('conflict', async ({ page, captureScreen }) => {
  const loser = createReadyPlan({ contacts: [], updatedAt: '2027-01-07T22:40:00.000Z' });
  loser.trigger.leaveWhen = 'The fire danger is High or worse, and it’s windy.';
  loser.trigger.kitItems.push({ label: 'Spare glasses', packed: false });
  const copy = { id: COPY_ID, plan: createConflictCopy(loser, SOURCE_ID) };
  await openSignedIn(page, '/', { plans: [...PLANS, copy] });
  await captureScreen('home-conflict', FULL_HEIGHT);
  await clickButton(page, /Two versions to compare/);
  await captureScreen('plan-conflict');
  await clickButton(page, /Changed on two devices/);
  await captureScreen('conflict-review', FULL_HEIGHT);
});

test('conflict already resolved', async ({ page, captureScreen }) => {
  await openSignedIn(page, `/plans/${SOURCE_ID}/conflict`);
  await captureScreen('conflict-resolved');
});

test('refused plan', async ({ page, captureScreen }) => {
  const plans = [{ id: SOURCE_ID, plan: createReadyPlan({ name: 'Overlong name '.repeat(5) }) }];
  await openSignedIn(page, `/plans/${SOURCE_ID}`, { plans });
  await page.getByText('Not saved to your account').waitFor();
  await captureScreen('plan-refused');
});

test('web account on a desktop', async ({ page, captureScreen }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openWebAccount(page, { path: '/account' });
  await captureScreen('web-account-desktop');
  await clickButton(page, 'Sign in or sign up');
  await captureScreen('web-sign-in-desktop');
});
