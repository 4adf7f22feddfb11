import { expect, test, type Page } from '@playwright/test';

import { createDefendPlan, createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import { createEmptyPlan } from '@/domain/plan';
import { LABELS } from '@/shared/generated/reference';

import { blockApi, openApp } from './support/app';
import { clickButton } from './support/controls';
import {
  failDatabaseWrites,
  getField,
  getRadio,
  openWizard,
  WIZARD_PLAN_ID,
} from './support/wizard';

/** The product's promise: anything entered longer ago than this survives a restart. */
const SAVE_DEADLINE_MS = 500;

const emptyPlan = createEmptyPlan(new Date());

async function answerPropertyChecks(page: Page, answer: 'Yes' | 'No') {
  for (const { title } of LABELS.prepItems) await getRadio(page, `${answer}: ${title}`).click();
}

async function expectStep(page: Page, step: number) {
  await expect(page.getByText(`Step ${step} of 7`, { exact: true })).toBeVisible();
}

test('acceptance 1: a first plan starts at step 1 from the empty Home', async ({ page }) => {
  await openApp(page, { settings: { hasCompletedOnboarding: false, region: null } });
  await clickButton(page, 'Skip');
  await getRadio(page, 'Victoria').click();
  await clickButton(page, 'Next');
  await clickButton(page, /guest/);

  await expect(page.getByText('No plans yet')).toBeVisible();
  await clickButton(page, 'Create a plan');

  await expectStep(page, 1);
});

test('acceptance 2: limited mobility rules out Stay and defend', async ({ page }) => {
  await openWizard(page, createDefendPlan({ status: 'Draft', decision: 'Undecided' }), 4);
  await getRadio(page, 'No: Can everyone move quickly').click();
  await clickButton(page, 'Next');

  await expect(page.getByRole('heading', { name: 'We recommend you leave early' })).toBeVisible();
  await expect(getRadio(page, 'Leave early Recommended')).toBeChecked();
  await expect(getRadio(page, 'Stay and defend')).toBeDisabled();
  await expect(getRadio(page, 'Stay and defend')).toContainText('Not everyone can move quickly');
});

test('acceptance 3: an eligible household is offered both options', async ({ page }) => {
  await openWizard(page, emptyPlan, 3);
  await getRadio(page, 'No: Does anyone need extra help?').click();
  await clickButton(page, 'Next');
  await getRadio(page, 'Yes: Can everyone move quickly').click();
  await getRadio(page, 'Yes: Is someone fit and trained').click();
  await answerPropertyChecks(page, 'Yes');
  await clickButton(page, 'Next');

  await expect(page.getByText('Leaving early is always the safest choice.')).toBeVisible();
  await expect(getRadio(page, 'Leave early Recommended')).toBeEnabled();
  await expect(getRadio(page, 'Stay and defend')).toBeEnabled();
});

test('acceptance 4: Mark ready is blocked without a destination', async ({ page }) => {
  await openWizard(page, createReadyPlan({ status: 'Draft', destinations: [] }), 7);
  await clickButton(page, 'Mark ready');

  await page
    .getByRole('dialog', { name: 'Not ready yet' })
    .getByText('Add at least one place to go')
    .click();

  await expectStep(page, 6);
  await expect(getField(page, 'Place to go 1')).toBeInViewport();
});

test('acceptance 11: editing the household of a Ready plan forces a review', async ({ page }) => {
  const plans = [{ id: WIZARD_PLAN_ID, plan: createReadyPlan() }];
  await openApp(page, { path: `/plans/${WIZARD_PLAN_ID}`, plans });
  await clickButton(page, 'Edit: Household');
  await clickButton(page, 'More people');
  await clickButton(page, 'Exit');

  await expect(page.getByText('Needs review').filter({ visible: true })).toBeVisible();
  await expect(
    page.getByText('Your household has changed.').filter({ visible: true }),
  ).toBeVisible();
});

test('a leave-early plan needs only a town and a place typed, and opens without the API', async ({
  page,
}) => {
  await openApp(page);
  await clickButton(page, 'Create a plan');
  await getRadio(page, 'Home on a weekend').click();
  await clickButton(page, 'Next');

  await getField(page, 'Town or suburb').pressSequentially('kinglake');
  await clickButton(page, 'Kinglake VIC 3763');
  await getRadio(page, 'House').click();
  await getRadio(page, 'Under 100 m').click();
  await clickButton(page, 'Next');

  await clickButton(page, 'More people');
  await getRadio(page, 'No: Does anyone need extra help?').click();
  await clickButton(page, 'Next');

  await getRadio(page, 'Yes: Can everyone move quickly').click();
  await getRadio(page, 'No: Is someone fit and trained').click();
  await answerPropertyChecks(page, 'No');
  await clickButton(page, 'Next');
  await clickButton(page, 'Confirm: leave early');

  await getRadio(page, 'The night before an Extreme day').click();
  await getField(page, 'Place to go 1').pressSequentially('Nan’s place in Preston');
  await clickButton(page, 'Next');
  await clickButton(page, 'Mark ready');
  await clickButton(page, 'View your plan');

  await blockApi(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Home on a weekend' })).toBeVisible();
  for (const text of ['Ready', 'Nan’s place in Preston']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
});

test.describe('a reload returns to the same step with its input', () => {
  async function reloadAfterDeadline(page: Page, step: number) {
    await page.waitForTimeout(SAVE_DEADLINE_MS);
    await page.reload();
    await expectStep(page, step);
  }

  for (const [step, field] of [
    [1, 'Plan name'],
    [2, 'Town or suburb'],
    [3, 'Notes (optional)'],
    [6, 'Route (optional) to place 1'],
  ] as const) {
    test(`step ${step}`, async ({ page }) => {
      await openApp(page, { path: `/wizard?step=${step}` });
      await getField(page, field).pressSequentially('Half typed 🐨', { delay: 40 });
      await reloadAfterDeadline(page, step);
      await expect(getField(page, field)).toHaveValue('Half typed 🐨');
    });
  }

  test('step 4', async ({ page }) => {
    await openApp(page, { path: '/wizard?step=4' });
    await getRadio(page, 'No: Trees cut back').click();
    await reloadAfterDeadline(page, 4);
    await expect(getRadio(page, 'No: Trees cut back')).toBeChecked();
  });

  test('step 5', async ({ page }) => {
    await openWizard(page, createDefendPlan({ status: 'Draft', decision: 'Undecided' }), 5);
    await getRadio(page, 'Stay and defend').click();
    await clickButton(page, 'Confirm: stay and defend');
    await expectStep(page, 6);
    await clickButton(page, 'Back');
    await reloadAfterDeadline(page, 5);
    await expect(getRadio(page, 'Stay and defend')).toBeChecked();
  });

  test('step 7', async ({ page }) => {
    await openWizard(page, createDraftPlan(), 6);
    await getField(page, 'Place to go 1').fill('Geelong');
    await clickButton(page, 'Next');
    await reloadAfterDeadline(page, 7);
    await expect(page.getByText('Geelong')).toBeVisible();
  });
});

for (const [query, expected] of [
  ['Kinglake VIC 3763', 'Kinglake VIC 3763'],
  ['oconnor act', /^O.Connor ACT 2602/],
  ['mt macedon', 'Mount Macedon VIC 3441'],
] as const) {
  test(`place search lists the right town first for "${query}"`, async ({ page }) => {
    await openWizard(page, emptyPlan, 2);
    await getField(page, 'Town or suburb').fill(query);
    const results = page.getByRole('group', { name: 'Matching towns' }).getByRole('button');
    await expect(results.first()).toHaveAccessibleName(expected);
  });
}

test('the town is plain text while the server is down', async ({ page }) => {
  await blockApi(page);
  await openWizard(page, emptyPlan, 2);
  await getField(page, 'Town or suburb').fill('Kinglake');

  await expect(page.getByText('Search isn’t available right now.')).toBeVisible();
  await clickButton(page, 'Exit');
  await expect(page.getByText('Kinglake · Not decided')).toBeVisible();
});

test('stepping through without answering leaves no plan behind', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Create a plan');
  for (const step of [2, 3, 4, 5]) {
    await clickButton(page, 'Next');
    await expectStep(page, step);
  }
  await clickButton(page, 'Exit');

  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('editing the contacts opens the triggers step at that section', async ({ page }) => {
  const plans = [{ id: WIZARD_PLAN_ID, plan: createReadyPlan() }];
  await openApp(page, { path: `/plans/${WIZARD_PLAN_ID}`, plans });
  await clickButton(page, 'Edit: Contacts');

  await expect(getField(page, 'Name of contact 1')).toBeInViewport();
});

test('Next moves the focus to the field that blocks it', async ({ page }) => {
  await openWizard(page, createReadyPlan(), 6);
  await getField(page, 'Phone of contact 1').fill('ask Nan');
  await getField(page, 'We leave when').focus();
  await clickButton(page, 'Next');

  await expect(getField(page, 'Phone of contact 1')).toBeFocused();
});

test('the browser’s back button asks before losing a failed save', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Create a plan');
  await failDatabaseWrites(page);
  await getField(page, 'Plan name').fill('Home');
  await page.goBack();

  await expect(page.getByRole('dialog', { name: 'Your changes aren’t saved' })).toBeVisible();
});
