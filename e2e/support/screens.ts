import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base, type Page } from '@playwright/test';

import { setTextScale } from './app';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const MAX_SCREENSHOT_HEIGHT = 6_000;

const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPTS = 20;

/** Waits until two screenshots in a row are equal, or gives up on a spinner that never stops. */
async function waitUntilSettled(page: Page): Promise<void> {
  let previousImage = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
  expect.soft(summaries, 'axe violations').toEqual([]);
}

/** Returns how much of the tallest visible scrolling area lies outside it. */
function getHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

interface CaptureOptions {
  /** Makes the window tall enough to show all of the scrolling content. */
  isFullHeight?: boolean;
}

interface ScreenFixtures {
  /** Saves the page as screenshots/PROJECT/NAME.png, and checks it with axe. */
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}

export interface ScreenOptions {
  textScale: number;
}

/** A test that runs once for each project in playwright.config.ts whose name starts "screens". */
export const test = base.extend<ScreenFixtures & ScreenOptions>({
  textScale: [1, { option: true }],
  async page({ page, textScale }, provide) {
    const session = await page.context().newCDPSession(page);
    // Chromium drops the override when a navigation changes the renderer process.
    page.on('framenavigated', () => {
      session
        .send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
        .catch(() => {});
    });
    await setTextScale(page, textScale);
    await provide(page);
  },
  async captureScreen({ page }, provide, { project }) {
    await provide(async (name, { isFullHeight = false } = {}) => {
      const viewport = page.viewportSize()!;
      await waitUntilSettled(page);
      if (isFullHeight) {
        const height = viewport.height + (await getHiddenHeight(page));
        await page.setViewportSize({
          ...viewport,
          height: Math.min(height, MAX_SCREENSHOT_HEIGHT),
        });
        await waitUntilSettled(page);
      }
      const variant = project.name.replace('screens-', '');
      await page.screenshot({ path: `screenshots/${variant}/${name}.png`, caret: 'hide' });
      await expectNoAxeViolations(page);
      await page.setViewportSize(viewport);
    });
  },
});
