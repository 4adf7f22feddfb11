import type { Page } from '@playwright/test';

import { createDefendPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';
import type { Plan } from '@/domain/plan';

import { openApp } from '../support/app';
import { test } from '../support/screens';

const PLAN_ID = '11111111-1111-4111-8111-111111111111';
const ACTION_PATH = `/plans/${PLAN_ID}/action`;
const FULL_HEIGHT = { isFullHeight: true };

function openActionMode(page: Page, plan: Plan, query = '') {
  return openApp(page, { path: ACTION_PATH + query, plans: [{ id: PLAN_ID, plan }] });
}

test('leaving', async ({ page, captureScreen }) => {
  await openActionMode(page, createReadyPlan());
  await captureScreen('action-leaving');
  await page.getByRole('checkbox', { name: /Emergency kit/ }).click();
  await captureScreen('action-leaving-full', FULL_HEIGHT);
  await page.getByRole('button', { name: 'Other places' }).click();
  await captureScreen('action-places');
  await page.getByRole('radio', { name: /Eltham/ }).click();
  await page.getByRole('button', { name: 'Text family' }).click();
  await captureScreen('action-text-family');
});

test('defending', async ({ page, captureScreen }) => {
  await openActionMode(page, createDefendPlan());
  await captureScreen('action-defending', FULL_HEIGHT);
});

test('practising', async ({ page, captureScreen }) => {
  await openActionMode(page, createReadyPlan({ scenario: 'Travelling' }), '?isPractice=true');
  await captureScreen('action-practice');
  await page.getByRole('button', { name: /Don’t drive/ }).click();
  await captureScreen('shelter-travelling-practice', FULL_HEIGHT);
});

test('the largest plan', async ({ page, captureScreen }) => {
  await openActionMode(page, createLargestPlan());
  await captureScreen('action-largest', FULL_HEIGHT);
});

test('a missing plan', async ({ page, captureScreen }) => {
  await openApp(page, { path: ACTION_PATH });
  await captureScreen('action-missing');
});

test('shelter with no plan', async ({ page, captureScreen }) => {
  await openApp(page, { path: '/shelter' });
  await captureScreen('shelter', FULL_HEIGHT);
});

test('shelter with plans', async ({ page, captureScreen }) => {
  await openApp(page, {
    path: '/shelter',
    plans: [{ plan: createReadyPlan() }, { plan: createDefendPlan() }],
  });
  await captureScreen('shelter-with-plans');
});
