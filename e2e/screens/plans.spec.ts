import type { Page } from '@playwright/test';

import {
  createDefendPlan,
  createDraftPlan,
  createLargestPlan,
  createReadyPlan,
} from '@/dev/sample-plans';
import { createEmptyPlan, type Plan } from '@/domain/plan';

import { openApp } from '../support/app';
import { test } from '../support/screens';

const PLAN_ID = '11111111-1111-4111-8111-111111111111';
const FULL_HEIGHT = { isFullHeight: true };
const readyPlan = createReadyPlan();
const weakPlan = createReadyPlan({
  name: 'Road trip',
  scenario: 'Travelling',
  status: 'NeedsReview',
  reviewReasons: ['HouseholdChanged'],
  trigger: { ...readyPlan.trigger, leaveWhen: 'When we see smoke', backupShelter: null },
  destinations: readyPlan.destinations.slice(0, 1),
});

function openPlan(page: Page, plan: Plan) {
  return openApp(page, { path: `/plans/${PLAN_ID}`, plans: [{ id: PLAN_ID, plan }] });
}

test('home with no plans', async ({ page, captureScreen }) => {
  await openApp(page);
  await captureScreen('home-empty');
});

test('home', async ({ page, captureScreen }) => {
  await openApp(page, { plans: [{ plan: readyPlan }, { plan: createDraftPlan() }] });
  await captureScreen('home');
});

test('home with every kind of card', async ({ page, captureScreen }) => {
  const plans = [
    createLargestPlan(),
    createDefendPlan({ reviewedAt: '2025-01-01T00:00:00.000Z' }),
    weakPlan,
    createEmptyPlan(new Date()),
  ];
  await openApp(page, {
    api: 'inMemory',
    email: 'resident@example.com',
    plans: plans.map((plan) => ({ plan })),
  });
  await captureScreen('home-many', FULL_HEIGHT);
  await page.getByText('Untitled plan').evaluate((element) => element.scrollIntoView());
  await captureScreen('home-scrolled');
});

test('plan detail, its menu and deletion', async ({ page, captureScreen }) => {
  await openPlan(page, readyPlan);
  await captureScreen('plan-detail');
  await page.getByRole('button', { name: '3 of 4 packed' }).click();
  await captureScreen('plan-detail-full', FULL_HEIGHT);
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen('plan-menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen('plan-delete');
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await captureScreen('plan-deleted');
  await openApp(page, { path: `/plans/${PLAN_ID}` });
  await captureScreen('plan-missing');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await captureScreen('recently-deleted');
  await page.getByRole('button', { name: /^Restore/ }).click();
  await captureScreen('recently-deleted-empty');
});

test('plan detail for a traveller, with advice', async ({ page, captureScreen }) => {
  await openPlan(page, weakPlan);
  await captureScreen('plan-detail-review', FULL_HEIGHT);
  await page.getByRole('button', { name: /Change state/ }).click();
  await captureScreen('plan-state-switcher');
});

for (const [name, plan] of Object.entries({
  defend: createDefendPlan(),
  draft: createDraftPlan(),
  largest: createLargestPlan(),
})) {
  test(`plan detail: ${name}`, async ({ page, captureScreen }) => {
    await openPlan(page, plan);
    await captureScreen(`plan-detail-${name}`, FULL_HEIGHT);
  });
}
