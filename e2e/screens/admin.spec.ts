import type { Page } from '@playwright/test';

import {
  ADMIN_URL,
  fillArticle,
  fillReminder,
  requestEditorCode,
  signInEditor,
  submitEditorCode,
} from '../support/admin';
import { clickButton } from '../support/controls';
import { test } from '../support/screens';

const DESKTOP_WIDTH = 1280;
const MAX_HEIGHT = 3_000;

/** Captures the whole page at the project's phone width, and again on a desktop. */
const adminTest = test.extend<{ capturePage: (name: string) => Promise<void> }>({
  async capturePage({ page, captureScreen }, provide) {
    const phone = page.viewportSize()!;
    await provide(async (name) => {
      await page.waitForLoadState();
      await page.evaluate(() => document.fonts.ready);
      for (const [suffix, width] of [
        ['-desktop', DESKTOP_WIDTH] as const,
        ['', phone.width] as const,
      ]) {
        await page.setViewportSize({ ...phone, width });
        await page.setViewportSize({ width, height: await getPageHeight(page) });
        await captureScreen(`admin-${name}${suffix}`);
      }
      await page.setViewportSize(phone);
    });
  },
});

async function getPageHeight(page: Page): Promise<number> {
  return Math.min(await page.evaluate(() => document.documentElement.scrollHeight), MAX_HEIGHT);
}

adminTest('admin sign-in', async ({ page, capturePage }) => {
  await page.goto(ADMIN_URL);
  await capturePage('sign-in');
  await requestEditorCode(page);
  await submitEditorCode(page, '1234 5678');
  await capturePage('sign-in-code');
  await page.goto(`${ADMIN_URL}/missing`);
  await capturePage('not-found');
});

adminTest('admin lists', async ({ page, capturePage }) => {
  await signInEditor(page);
  await capturePage('articles');
  await page.goto(`${ADMIN_URL}/reminders?page=2`);
  await capturePage('reminders');
  await page.goto(`${ADMIN_URL}/reminders?search=snow`);
  await capturePage('no-matches');
});

adminTest('admin article form', async ({ page, capturePage }) => {
  await signInEditor(page);
  await page.getByRole('link', { name: /Caught in a car/ }).click();
  await capturePage('article');
  await page.getByRole('link', { name: 'Delete' }).click();
  await capturePage('delete');
  await page.goto(`${ADMIN_URL}/articles/new`);
  await page.getByLabel('Web address').fill('cfa');
  await clickButton(page, 'Publish');
  await capturePage('article-errors');
});

adminTest('admin reminder form', async ({ page, capturePage }) => {
  await signInEditor(page);
  const reminder = { title: 'Test the pump', regionName: 'Victoria', dueDate: '2027-10-03' };
  await fillReminder(page, { ...reminder, pushTime: '02:30' });
  await clickButton(page, 'Save draft');
  await capturePage('reminder-errors');
  await page.getByLabel('Notification time').fill('09:00');
  await clickButton(page, 'Save draft');
  await capturePage('reminder');
});

adminTest('admin conflict and expired session', async ({ page, context, capturePage }) => {
  await signInEditor(page);
  await fillArticle(page, { title: 'Check your hoses' });
  await clickButton(page, 'Save draft');
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await otherPage.getByLabel('Title').fill('Check your hoses and fittings');
  await clickButton(otherPage, 'Save draft');
  await clickButton(page, 'Save draft');
  await capturePage('conflict');
  await context.clearCookies();
  await clickButton(page, 'Save draft');
  await capturePage('signed-out');
});
