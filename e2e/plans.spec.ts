import { expect, test, type Page } from '@playwright/test';

import { createDraftPlan, createReadyPlan } from '@/dev/sample-plans';

import { blockApi, openApp, setOffline } from './support/app';

const readyPlan = createReadyPlan();

async function openReadyPlan(page: Page) {
  await page.getByText(readyPlan.name, { exact: true }).click();
  await expect(page.getByRole('heading', { name: readyPlan.name })).toBeVisible();
}

async function deleteReadyPlan(page: Page) {
  await openReadyPlan(page);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
}

test('acceptance 5: a Ready plan shows every section offline, after a restart', async ({
  page,
}) => {
  await openApp(page, { plans: [{ plan: readyPlan }] });
  await blockApi(page);
  await setOffline(page, true);
  await page.reload();

  await openReadyPlan(page);
  await page.getByRole('button', { name: '3 of 4 packed' }).click();

  for (const text of [
    readyPlan.trigger.leaveWhen!,
    'Nan’s place, Preston',
    'South via St Andrews',
    'In our own car.',
    'Woollen blankets',
    '0491 570 156 · Family',
    readyPlan.trigger.backupShelter!,
    '4 people · 1 needs extra help · 2 pets',
    '12 Example Road, Kinglake VIC',
    '5 of 8 property checks done.',
    'Scenario: Home on a workday',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText('Leave early', { exact: true })).toBeVisible();
});

test('Undo returns a deleted plan to Home', async ({ page }) => {
  await openApp(page, { plans: [{ plan: readyPlan }] });
  await deleteReadyPlan(page);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText(readyPlan.name)).toBeVisible();
});

test('a deleted plan is restored from Account after a restart', async ({ page }) => {
  await openApp(page, { plans: [{ plan: readyPlan }] });
  await deleteReadyPlan(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Recently deleted/ }).click();
  await page.getByRole('button', { name: `Restore ${readyPlan.name}` }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /Home on a workday.*Ready/ })).toBeVisible();
});

test('Duplicate adds a draft copy to Home', async ({ page }) => {
  await openApp(page, { plans: [{ plan: readyPlan }] });
  await openReadyPlan(page);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /Duplicate/ }).click();
  await expect(page.getByRole('heading', { name: 'Home on a workday (copy)' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /\(copy\).*Draft/ })).toBeVisible();
});

test('the last of 20 plans can be reached, with "Fire nearby?" still on the screen', async ({
  page,
}) => {
  const plans = Array.from({ length: 20 }, (_, index) => ({
    plan: createDraftPlan({ name: `Plan ${index + 1}` }),
  }));
  await openApp(page, { plans });

  await page.getByText('Plan 20').scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: 'Fire nearby?' }).last()).toBeInViewport();
});
