import { randomUUID } from 'node:crypto';

import { expect, test as base, type Locator, type Page } from '@playwright/test';

import { ADMIN_URL, fillArticle, fillReminder, signInEditor } from './support/admin';
import { openApp } from './support/app';
import { clickButton, openTab } from './support/controls';
import { createEmailAddress } from './support/inbox';
import { expectNoAxeViolations } from './support/screens';
import { signIn } from './support/sign-in';

/** No other spec uses this region, so its reminders can change while they run. */
const REGION = 'NT-Central';
const START_TIME = '2027-05-10T00:00:00Z';
const REMINDER = { regionName: 'Central NT', dueDate: '2027-05-12' };
const HOSTILE_BODY = [
  '<script>document.title = "ran"</script>',
  '<img src=x onerror="document.title = \'ran\'">',
  '[Tap here](javascript:document.title=1)',
].join('\n\n');

const test = base.extend<{ admin: Page }>({
  /** A signed-in editor on a desktop, whose time zone is not Australian. */
  async admin({ browser }, provide) {
    const viewport = { width: 1280, height: 900 };
    const context = await browser.newContext({ viewport, timezoneId: 'America/Los_Angeles' });
    const page = await context.newPage();
    await signInEditor(page);
    await provide(page);
    await context.close();
  },
});

function createTitle(): string {
  return `Test ${randomUUID().slice(0, 8)}`;
}

function getPreview(admin: Page): Locator {
  return admin.getByRole('complementary', { name: 'Preview' });
}

async function saveAs(admin: Page, action: 'Publish' | 'Unpublish'): Promise<void> {
  await clickButton(admin, action);
  await expect(admin.getByRole('status')).toContainText(`${action}ed`);
}

function getPushTimes(page: Page, title: string): Promise<string[]> {
  return page.evaluate(
    (expectedTitle) =>
      window.saltbushPreview.services.pushGateway
        .getScheduledNotifications()
        .filter((notification) => notification.title === expectedTitle)
        .map((notification) => notification.pushAt.toISOString()),
    title,
  );
}

test('the preview follows typing before anything is saved', async ({ admin }) => {
  const title = createTitle();
  await fillArticle(admin, { title, body: '## First step\n\nCall [000](tel:000).' });
  await expect(getPreview(admin).getByRole('heading', { name: 'First step' })).toBeVisible();
  await expect(getPreview(admin).getByRole('link', { name: '000' })).toBeVisible();
});

test('an editor adds and removes sources', async ({ admin }) => {
  const title = createTitle();
  await fillArticle(admin, { title });
  await clickButton(admin, 'Add a source');
  await admin.getByLabel('Source name').last().fill('Council');
  await admin.getByLabel('Web address').last().fill('https://example.com/council');
  await admin.getByRole('button', { name: 'Remove source' }).first().click();
  await clickButton(admin, 'Save draft');
  await expect(admin.getByRole('status')).toContainText('as a draft');
  await expect(admin.getByLabel('Source name')).toHaveValue('Council');
});

test('Enter in a field saves a draft without publishing it', async ({ admin }) => {
  const title = createTitle();
  await fillArticle(admin, { title });
  await admin.getByLabel('Title').press('Enter');
  await expect(admin.getByRole('status')).toContainText('as a draft');
});

test('leaving a form with unsaved text asks first', async ({ admin }) => {
  const title = createTitle();
  await fillArticle(admin, { title });
  const dialogPromise = admin.waitForEvent('dialog');
  await admin.close({ runBeforeUnload: true });
  await (await dialogPromise).dismiss();
  await expect(admin.getByLabel('Title')).toHaveValue(title);
});

test('a deleted draft is found by its filter and restored', async ({ admin }) => {
  const title = createTitle();
  await fillArticle(admin, { title });
  await clickButton(admin, 'Save draft');
  await admin.getByRole('link', { name: 'Delete' }).click();
  await clickButton(admin, 'Delete article');
  await admin.getByRole('searchbox').fill(title);
  await admin.getByLabel('Status').selectOption('Deleted');
  await clickButton(admin, 'Filter');
  await admin.getByRole('link', { name: title }).click();
  await clickButton(admin, 'Restore as draft');
  await expect(admin.getByRole('status')).toContainText('as a draft');
});

test('admin pages have no axe violation and no console error', async ({ admin }) => {
  const errors: string[] = [];
  admin.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  for (const path of ['articles', 'articles/smoke', 'reminders', 'reminders/new']) {
    await admin.goto(`${ADMIN_URL}/${path}`);
    expect(errors).toEqual([]);
    await expectNoAxeViolations(admin);
  }
});

test('raw HTML and javascript: links are inert in admin and app', async ({ admin, page }) => {
  const title = createTitle();
  await fillArticle(admin, { title, body: HOSTILE_BODY });
  await saveAs(admin, 'Publish');
  await openApp(page, { path: `/learn/${admin.url().split('/').at(-1)}` });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  for (const root of [getPreview(admin), page.locator('#root')]) {
    await expect(root.getByText('<script>document.title')).toBeVisible();
    await expect(root.getByText('[Tap here](javascript:')).toBeVisible();
    await expect(root.locator('script, img[src="x"]')).toHaveCount(0);
    await expect(root.getByRole('link', { name: 'Tap here' })).toHaveCount(0);
  }
  await saveAs(admin, 'Unpublish');
});

test('an article appears in and leaves an open, signed-in app', async ({ admin, page }) => {
  const title = createTitle();
  await openApp(page);
  await signIn(page, createEmailAddress());
  await openTab(page, 'Learn');
  await page.getByRole('searchbox').fill(title);

  await fillArticle(admin, { title });
  await saveAs(admin, 'Publish');
  await expect(page.getByRole('button', { name: title })).toBeVisible();

  await saveAs(admin, 'Unpublish');
  await expect(page.getByRole('button', { name: title })).toBeHidden();
});

test('a reminder notifies a signed-in app until unpublished', async ({ admin, page }) => {
  const title = createTitle();
  await openApp(page, { settings: { region: REGION }, startTime: START_TIME });
  await signIn(page, createEmailAddress());
  await openTab(page, 'Reminders');
  await page.getByRole('switch', { name: 'Notify me' }).click();

  await fillReminder(admin, { ...REMINDER, title });
  await saveAs(admin, 'Publish');
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
  await expect.poll(() => getPushTimes(page, title)).toContain('2027-05-11T23:30:00.000Z');

  await saveAs(admin, 'Unpublish');
  await expect(page.getByRole('checkbox', { name: title })).toBeHidden();
  await expect.poll(() => getPushTimes(page, title)).toEqual([]);
});

test('a guest gets an article and a reminder on tab focus', async ({ admin, page }) => {
  const title = createTitle();
  await openApp(page, { settings: { region: REGION }, startTime: START_TIME });

  await fillReminder(admin, { ...REMINDER, title });
  await saveAs(admin, 'Publish');
  await openTab(page, 'Reminders');
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
  await saveAs(admin, 'Unpublish');

  await fillArticle(admin, { title });
  await saveAs(admin, 'Publish');
  await openTab(page, 'Learn');
  await page.getByRole('searchbox').fill(title);
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await saveAs(admin, 'Unpublish');
});

test('a reminder does not appear in another region', async ({ admin, page }) => {
  const title = createTitle();
  await fillReminder(admin, { ...REMINDER, title: `${title} central` });
  await saveAs(admin, 'Publish');
  await fillReminder(admin, { ...REMINDER, title: `${title} north`, regionName: 'Northern NT' });
  await saveAs(admin, 'Publish');

  await openApp(page, { path: '/reminders', settings: { region: REGION }, startTime: START_TIME });
  await expect(page.getByRole('checkbox', { name: `${title} central` })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: `${title} north` })).toBeHidden();
  await saveAs(admin, 'Unpublish');
});
