import { expect, type Page } from '@playwright/test';

import { runFlask } from '@/dev/scripts/server-commands';

import { clickButton } from './controls';
import { API_URL, getServerEnvironment } from './environment';
import { createEmailAddress, receiveSignInCode } from './inbox';

export const ADMIN_URL = `${API_URL}/admin`;

/** Grants a new editor, asks for a code on the sign-in page, and returns the code. */
export async function requestEditorCode(page: Page): Promise<string> {
  const email = createEmailAddress('editor');
  runFlask(['editors', 'grant', email], getServerEnvironment());
  await page.goto(ADMIN_URL);
  await page.getByLabel('Email').fill(email);
  return receiveSignInCode(email, () => clickButton(page, 'Email me a code'));
}

export async function submitEditorCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('8-digit code').fill(code);
  await clickButton(page, 'Sign in');
}

export async function signInEditor(page: Page): Promise<void> {
  await submitEditorCode(page, await requestEditorCode(page));
  await expect(page.getByRole('heading', { name: 'Articles', exact: true })).toBeVisible();
}

/** Opens the new-article form and fills every required field. */
export async function fillArticle(
  page: Page,
  { title, body = 'Unroll every hose.' }: { title: string; body?: string },
): Promise<void> {
  await page.goto(`${ADMIN_URL}/articles/new`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Summary').fill('Five minutes in spring.');
  await page.getByLabel('Body').fill(body);
  await page.getByLabel('Source name').fill('Fire agency');
  await page.getByLabel('Web address').fill('https://example.com/hoses');
}

interface ReminderFields {
  title: string;
  regionName: string;
  dueDate: string;
  pushTime?: string;
}

/** Opens the new-reminder form and fills every required field, and the notification time. */
export async function fillReminder(
  page: Page,
  { title, regionName, dueDate, pushTime = '09:00' }: ReminderFields,
): Promise<void> {
  await page.goto(`${ADMIN_URL}/reminders/new`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Body').fill('Run it for ten minutes.');
  await page.getByLabel(regionName).check();
  await page.getByLabel('Due date').fill(dueDate);
  await page.getByLabel('Notification time').fill(pushTime);
}
