import { expect, test, type Page } from '@playwright/test';

import { buildArticle, buildReminder } from '@/test/content-factories';

import { blockApi, openApp } from './support/app';
import { serveContent } from './support/content';

const SPRING_TIME = '2027-10-12T01:00:00Z';
/** The starter reminder "Practise leaving" is pushed at 9 am on 15 October in Victoria. */
const PRACTICE_PUSH_TIME = Date.parse('2027-10-14T22:00:00Z');

async function turnOnNotifications(page: Page): Promise<void> {
  await page.getByRole('switch', { name: /Notify me/ }).click();
  await page.waitForFunction(
    () => window.saltbushPreview.services.pushGateway.getScheduledNotifications().length > 0,
  );
}

/** Moves the clock to `time` and returns the notification tray. */
function getNotificationsAt(page: Page, time: number) {
  return page.evaluate((nextTime) => {
    const { clock, pushGateway } = window.saltbushPreview.services;
    clock.setTime(new Date(nextTime));
    return pushGateway.getDeliveredNotifications();
  }, time);
}

function tapNotification(page: Page, id: string): Promise<void> {
  return page.evaluate((value) => {
    window.saltbushPreview.services.pushGateway.tapNotification(value);
  }, id);
}

function setAppRunning(page: Page, isRunning: boolean): Promise<void> {
  return page.evaluate((state) => window.saltbushPreview.lifecycle.setState(state), { isRunning });
}

test('acceptance 10: a notification arrives at pushAt, and tapping it opens Reminders', async ({
  page,
}) => {
  await openApp(page, { path: '/reminders', startTime: SPRING_TIME });
  await turnOnNotifications(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  expect(await getNotificationsAt(page, PRACTICE_PUSH_TIME - 60_000)).toEqual([]);

  const notifications = await getNotificationsAt(page, PRACTICE_PUSH_TIME);
  expect(notifications).toMatchObject([{ title: 'Practise leaving' }]);
  await tapNotification(page, notifications[0]!.id);

  await expect(page.getByRole('tab', { name: 'Reminders', selected: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Practise leaving/ })).toBeVisible();
});

test('a tap with the app closed starts it on Reminders', async ({ page }) => {
  await openApp(page, { path: '/reminders', startTime: SPRING_TIME });
  await turnOnNotifications(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await setAppRunning(page, false);
  await expect(page.getByRole('tab')).toHaveCount(0);

  const notifications = await getNotificationsAt(page, PRACTICE_PUSH_TIME);
  await tapNotification(page, notifications[0]!.id);
  await setAppRunning(page, true);

  await expect(page.getByRole('tab', { name: 'Reminders', selected: true })).toBeVisible();
});

for (const year of [2027, 2030]) {
  test(`a first launch with no network in ${year} has full tabs`, async ({ page }) => {
    await blockApi(page);
    await openApp(page, { path: '/reminders', startTime: `${year}-09-01T01:00:00Z` });

    await expect(page.getByRole('heading', { name: `September ${year}` })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /Clear the gutters/ })).toBeVisible();
    await expect(page.getByText('0 of 4 done')).toBeVisible();

    await page.getByRole('tab', { name: 'Learn' }).click();
    await page.getByRole('button', { name: /When to leave/ }).click();
    await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  });
}

test('unchanged content is revalidated with a 304 after a restart', async ({ page }) => {
  await openApp(page);
  await page.waitForFunction(() => localStorage.getItem('content.articles.v1'));

  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/articles') && candidate.request().method() === 'GET',
  );
  await page.reload();

  expect((await response).status()).toBe(304);
});

test('HTML and javascript: links in an article are inert', async ({ page }) => {
  const body = '<img src=x onerror="alert(1)"> [tap](javascript:alert(1))';
  await serveContent(page, { articles: [buildArticle({ body })] });

  await openApp(page, { path: '/learn/kit' });

  await expect(page.getByText(body, { exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: 'tap' })).toHaveCount(0);
});

for (const timezoneId of [
  'Australia/Sydney',
  'Australia/Perth',
  'Australia/Adelaide',
  'America/Los_Angeles',
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the calendar and the list agree on the first and last day of a month', async ({
      page,
    }) => {
      const reminders = ['2024-02-01', '2024-02-29'].map((dueDate) =>
        buildReminder({ id: dueDate, dueDate, pushAt: null }),
      );
      await serveContent(page, { reminders });
      await openApp(page, { path: '/reminders', startTime: '2028-02-10T01:00:00Z' });

      await expect(page.getByRole('checkbox')).toHaveText([/Tue 1 Feb/, /Tue 29 Feb/]);
      await expect(page.getByRole('button', { name: /^Tuesday 1 February/ })).toHaveText('1');
      await expect(page.getByRole('button', { name: /^Tuesday 29 February/ })).toHaveText('29');
    });
  });
}
