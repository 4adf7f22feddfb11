import { openApp } from '../support/app';
import { serveContent } from '../support/content';
import { test } from '../support/screens';

const REMINDERS_TAB = { path: '/reminders', startTime: '2027-10-12T01:00:00Z' };

test('reminders', async ({ page, captureScreen }) => {
  await openApp(page, REMINDERS_TAB);
  await captureScreen('reminders-notifications-off');
  await page.getByRole('switch').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('heading', { name: 'Reminders' }).scrollIntoViewIfNeeded();
  await captureScreen('reminders');
  await captureScreen('reminders-full', { isFullHeight: true });
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /^Friday 10 September/ }).click();
  await captureScreen('reminders-day-selected', { isFullHeight: true });
});

test('notifications denied', async ({ page, captureScreen }) => {
  await openApp(page, REMINDERS_TAB);
  await page.evaluate(() => window.saltbushPreview.services.pushGateway.setPromptResult('denied'));
  await page.getByRole('switch').click();
  await page.getByText('Turn on in settings').waitFor();
  await captureScreen('reminders-notifications-denied');
});

test('no reminders', async ({ page, captureScreen }) => {
  await serveContent(page, { reminders: [] });
  await openApp(page, REMINDERS_TAB);
  await page.getByText('No reminders this season.').waitFor();
  await captureScreen('reminders-empty', { isFullHeight: true });
});
