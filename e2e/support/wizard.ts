import type { Locator, Page } from '@playwright/test';

import type { Plan } from '@/domain/plan';

import { openApp } from './app';

export const WIZARD_PLAN_ID = '00000000-0000-4000-8000-00000000aaaa';

export function openWizard(page: Page, plan: Plan, step: number): Promise<void> {
  const path = `/wizard?planId=${WIZARD_PLAN_ID}&step=${step}`;
  return openApp(page, { path, plans: [{ id: WIZARD_PLAN_ID, plan }] });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name });
}

/** Makes every later write to SQLite fail, as on a full disk. */
export function failDatabaseWrites(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const database = await window.saltbushPreview.services.openDatabase();
    database.runAsync = () => Promise.reject(new Error('SQLITE_FULL'));
  });
}
