import type { Page } from '@playwright/test';

import type { PreviewOptions } from '@/dev/preview/preview-options';
import type { Seed } from '@/dev/seed';
import type { Settings } from '@/repositories/settings-repository';

import { API_URL, PREVIEW_URL, WEB_ACCOUNT_URL } from './environment';

export interface OpenAppOptions extends Seed, Partial<Pick<PreviewOptions, 'api' | 'startTime'>> {
  path?: string;
  origin?: string;
}

const ONBOARDED_SETTINGS: Partial<Settings> = {
  hasCompletedOnboarding: true,
  region: 'VIC',
};

/**
 * Opens the preview, which stands for a phone: on the real server and past onboarding, unless
 * the options say otherwise. `window.saltbushPreview` then holds its fakes.
 */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { path = '/', origin = PREVIEW_URL, api = 'server', startTime, ...seed } = options;
  const settings = { ...ONBOARDED_SETTINGS, ...seed.settings };
  await page.addInitScript(
    (previewOptions) => {
      window.saltbushPreviewOptions = previewOptions;
    },
    { api, startTime, hasPanel: false, seed: { ...seed, settings } },
  );
  await page.goto(origin + path);
  await page.getByRole('heading').first().waitFor();
}

/** Opens the production web account, on a first visit or past onboarding. */
export async function openWebAccount(
  page: Page,
  { path = '/', isOnboarded = true } = {},
): Promise<void> {
  if (isOnboarded) {
    await page.addInitScript((json) => {
      if (!localStorage.getItem('settings.v1')) localStorage.setItem('settings.v1', json);
    }, JSON.stringify(ONBOARDED_SETTINGS));
  }
  await page.goto(WEB_ACCOUNT_URL + path);
  await page.getByRole('heading').first().waitFor();
}

/** Switches the preview's airplane mode, which survives a reload. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate(
    (isOnline) => window.saltbushPreview.services.connectivity.setOnline(isOnline),
    !isOffline,
  );
}

/** Makes the real server unreachable while the device still believes that it is online. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/** Sets the browser's text size preference. Call it before opening the app. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
