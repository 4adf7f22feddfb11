import { openApp } from '../support/app';
import { test } from '../support/screens';

const FIRST_LAUNCH = { settings: { hasCompletedOnboarding: false, region: null } };

test('onboarding', async ({ page, captureScreen }) => {
  await openApp(page, FIRST_LAUNCH);
  for (const cardNumber of [1, 2, 3]) {
    await captureScreen(`onboarding-card-${cardNumber}`);
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await captureScreen('onboarding-region');
  await page.getByRole('radio', { name: 'Victoria' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen('onboarding-disclaimer');
});

test('region sheet', async ({ page, captureScreen }) => {
  await openApp(page, FIRST_LAUNCH);
  await page.getByRole('link', { name: /Open the official site/ }).click();
  await captureScreen('region-sheet');
});

test('second tab', async ({ page, context, captureScreen }) => {
  await openApp(await context.newPage());
  await openApp(page);
  await captureScreen('open-in-another-tab');
});
