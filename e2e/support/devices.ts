import { test as base, type Page } from '@playwright/test';

/** Adds `otherPage`: a second device, in a browser context with its own storage. */
export const test = base.extend<{ otherPage: Page }>({
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
