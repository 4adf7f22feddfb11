import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL } from './e2e/support/environment';
import type { ScreenOptions } from './e2e/support/screens';

/** The headless shell comes first, because it has no browser window to start for each page. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

const SMALL_PHONE = { width: 320, height: 640 };

const SCREEN_VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE },
  'large-text': { viewport: SMALL_PHONE, textScale: 2 },
} as const;

export default defineConfig<ScreenOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-AU',
    timezoneId: 'Australia/Melbourne',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screens/**' },
    ...Object.entries(SCREEN_VARIANTS).map(([variant, use]) => ({
      name: `screens-${variant}`,
      testDir: 'e2e/screens',
      testIgnore: 'documents.spec.ts',
      use,
    })),
    // The email and the PDF have one appearance.
    { name: 'screens-documents', testDir: 'e2e/screens', testMatch: 'documents.spec.ts' },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: /benchmarks[\\/][^\\/]+\.ts$/,
      timeout: 900_000,
      workers: 1,
    },
  ],
  webServer: {
    command: 'npx tsx e2e/support/start-services.ts',
    url: `${API_URL}/health`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
