import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createDraftPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import { openApp, setOffline } from '../support/app';
import { clickButton } from '../support/controls';
import { test } from '../support/screens';
import { fillRecipients } from '../support/sharing';

const FULL_HEIGHT = { isFullHeight: true };

async function openPlan(
  page: Page,
  route: string,
  { plan = createReadyPlan(), isGuest = false } = {},
) {
  const id = randomUUID();
  const email = isGuest ? undefined : 'alex@example.com';
  await openApp(page, {
    api: 'inMemory',
    path: `/plans/${id}${route}`,
    plans: [{ id, plan }],
    email,
  });
}

test('send to family as a guest', async ({ page, captureScreen }) => {
  await openPlan(page, '/send', { isGuest: true });
  await captureScreen('send-guest', FULL_HEIGHT);
  await setOffline(page, true);
  await captureScreen('send-offline');
});

test('send to family form', async ({ page, captureScreen }) => {
  await openPlan(page, '/send', { plan: createDraftPlan() });
  await captureScreen('send-draft', FULL_HEIGHT);
  await clickButton(page, /Preview the plan/);
  await captureScreen('send-preview');
  await clickButton(page, 'Close');
  await page.evaluate(() => {
    const emails = ['june@example.com', 'june.walker@example.org'];
    window.saltbushPreview.services.contactPicker.nextResult = {
      outcome: 'picked',
      name: 'June',
      emails,
    };
  });
  await clickButton(page, 'From contacts');
  await captureScreen('send-choose-email');
  await clickButton(page, 'Close');
  await fillRecipients(page, { Nan: 'nan@example.com', Sam: 'sam.example.com' });
  await clickButton(page, 'Send email');
  await captureScreen('send-invalid', FULL_HEIGHT);
});

test('send results and notices', async ({ page, captureScreen }) => {
  await openPlan(page, '');
  await clickButton(page, 'Send to family');
  await page.evaluate(() => window.saltbushPreview.api?.setWorkerPaused(true));
  await fillRecipients(page, {
    Nan: 'nan@example.com',
    'Christopher Featherstonehaugh': 'christopher.featherstonehaugh@example.com',
    Sam: 'refused@example.com',
  });
  await clickButton(page, 'Send email');
  await page.getByText('Queued').first().waitFor();
  await captureScreen('send-queued');
  await page.evaluate(() => window.saltbushPreview.api?.setWorkerPaused(false));
  await page.getByText('Failed').waitFor();
  await captureScreen('send-results');

  await clickButton(page, 'Back');
  await captureScreen('plan-email-failed');
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Edit: Household');
  await page.getByRole('textbox', { name: /notes/i }).fill('The spare key is with Jo.');
  await clickButton(page, 'Exit');
  await page.getByRole('button', { name: 'Send again' }).scrollIntoViewIfNeeded();
  await captureScreen('plan-family-copy-outdated');
  await clickButton(page, 'Send to family');
  await captureScreen('send-earlier-recipients', FULL_HEIGHT);
});

const STATUS_CARD_PLANS = {
  ready: createReadyPlan(),
  'draft-street-name': createDraftPlan({ name: '12 Example Rd' }),
  'needs-review-long-name': createLargestPlan({ status: 'NeedsReview' }),
};

for (const [name, plan] of Object.entries(STATUS_CARD_PLANS)) {
  test(`share status: ${name}`, async ({ page, captureScreen }) => {
    await openPlan(page, '/share', { plan, isGuest: true });
    await captureScreen(`share-status-${name}`, FULL_HEIGHT);
  });
}

test('shared status card', async ({ page }, { project }) => {
  await openPlan(page, '/share', { isGuest: true });
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Share card');
  const variant = project.name.replace('screens-', '');
  await (await downloadEvent).saveAs(`screenshots/${variant}/shared-status-card.png`);
});
