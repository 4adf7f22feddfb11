import {
  createDefendPlan,
  createDraftPlan,
  createLargestPlan,
  createReadyPlan,
} from '@/dev/sample-plans';
import { createEmptyPlan } from '@/domain/plan';

import { blockApi, openApp } from '../support/app';
import { clickButton } from '../support/controls';
import { test } from '../support/screens';
import { failDatabaseWrites, getField, openWizard, WIZARD_PLAN_ID } from '../support/wizard';

const FULL_HEIGHT = { isFullHeight: true };

test('a new plan', async ({ page, captureScreen }) => {
  await openApp(page, { path: '/wizard' });
  for (const step of [1, 2, 3, 4, 5, 6]) {
    await captureScreen(`wizard-${step}-empty`);
    await clickButton(page, step === 5 ? /^Confirm/ : 'Next');
  }
  await captureScreen('wizard-7-empty');
  await clickButton(page, 'Mark ready');
  await captureScreen('wizard-7-blocked');
});

test('an answered plan', async ({ page, captureScreen }) => {
  await openWizard(page, createReadyPlan({ status: 'Draft' }), 1);
  for (const step of [1, 2, 3, 4, 5, 6]) {
    await captureScreen(`wizard-${step}`, FULL_HEIGHT);
    await clickButton(page, step === 5 ? /^Confirm/ : 'Next');
  }
  await captureScreen('wizard-7', FULL_HEIGHT);
  await clickButton(page, 'Mark ready');
  await page.getByText('Your plan is ready').waitFor();
  await captureScreen('plan-ready', FULL_HEIGHT);
});

test('place search', async ({ page, captureScreen }) => {
  await openApp(page, { path: '/wizard?step=2' });
  await getField(page, 'Town or suburb').fill('kingl');
  await page.getByRole('group', { name: 'Matching towns' }).waitFor();
  await captureScreen('wizard-2-search');
  await blockApi(page);
  await getField(page, 'Town or suburb').fill('Kinglake');
  await page.getByText('Search isn’t available').waitFor();
  await captureScreen('wizard-2-search-unavailable');
});

test('a travelling plan', async ({ page, captureScreen }) => {
  await openWizard(page, { ...createEmptyPlan(new Date()), scenario: 'Travelling' }, 4);
  await captureScreen('wizard-4-travelling');
});

test('a defend plan', async ({ page, captureScreen }) => {
  await openWizard(page, createDefendPlan(), 5);
  await captureScreen('wizard-5-eligible', FULL_HEIGHT);
  await clickButton(page, /^Confirm/);
  await captureScreen('wizard-6-defend');
});

test('editing the lists', async ({ page, captureScreen }) => {
  await openWizard(page, createReadyPlan(), 6);
  await clickButton(page, 'Edit Battery radio');
  await captureScreen('wizard-6-kit-item');
  await clickButton(page, 'Add another contact');
  await getField(page, 'Phone of contact 2').fill('ask Nan');
  await getField(page, 'Role of contact 2').focus();
  await captureScreen('wizard-6-contact-error');
});

test('the step picker and a plan that needs review', async ({ page, captureScreen }) => {
  await openWizard(page, createReadyPlan(), 3);
  await clickButton(page, 'More people');
  await clickButton(page, /Step 3 of 7/);
  await captureScreen('wizard-step-picker');
  await clickButton(page, /7\. Review/);
  await captureScreen('wizard-7-needs-review');
});

test('over-long text', async ({ page, captureScreen }) => {
  await openWizard(page, createDraftPlan(), 1);
  await getField(page, 'Plan name').fill(`${createLargestPlan().name} And more`);
  await page.getByText('too long. The limit').scrollIntoViewIfNeeded();
  await captureScreen('wizard-too-long');
  await clickButton(page, 'Exit');
  await captureScreen('wizard-too-long-exit');
});

test('a failed save', async ({ page, captureScreen }) => {
  await openWizard(page, createDraftPlan(), 3);
  await failDatabaseWrites(page);
  await clickButton(page, 'More pets');
  await captureScreen('wizard-save-failed');
  await clickButton(page, 'Exit');
  await captureScreen('wizard-save-failed-exit');
});

test('the plan limit', async ({ page, captureScreen }) => {
  await openApp(page, { path: '/wizard', plans: Array(20).fill({ plan: createDraftPlan() }) });
  await captureScreen('wizard-plan-limit');
});

test('a ready plan with the longest name', async ({ page, captureScreen }) => {
  const plans = [{ id: WIZARD_PLAN_ID, plan: createLargestPlan() }];
  await openApp(page, { path: `/plans/${WIZARD_PLAN_ID}/ready`, plans });
  await captureScreen('plan-ready-long-name');
});
