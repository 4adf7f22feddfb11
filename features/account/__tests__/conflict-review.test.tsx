import { screen } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import { createConflictCopy } from '@/domain/sync/conflict-copy';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import { EMAIL, PLAN_ID, PLANS } from './support';

const COPY_ID = '22222222-2222-4222-8222-222222222222';
const COPY_TRIGGER = 'The night before any Extreme day.';
const SOURCE_TRIGGER = createReadyPlan().trigger.leaveWhen!;
const COPY = {
  id: COPY_ID,
  plan: createConflictCopy(
    createReadyPlan({ trigger: { ...createReadyPlan().trigger, leaveWhen: COPY_TRIGGER } }),
    PLAN_ID,
  ),
};

function renderConflict(path = `/plans/${COPY_ID}/conflict`, plans = [...PLANS, COPY]) {
  return renderApp({ path, email: EMAIL, plans });
}

async function getNamesOnHome() {
  await screen.findByRole('button', { name: 'More actions' });
  await pressButton('Back');
  const names = await screen.findAllByText(/^Home on a workday/);
  return names.map((name) => name.props.children);
}

test.each([
  ['source', PLAN_ID],
  ['copy', COPY_ID],
])('the banner on the %s opens the review', async (_name, planId) => {
  await renderConflict(`/plans/${planId}`);

  await pressButton(/Changed on two devices/);

  expect(await screen.findByRole('heading', { name: 'Which version is right?' })).toBeOnTheScreen();
});

test('the review shows only the field that differs', async () => {
  await renderConflict();

  expect(screen.getByText(SOURCE_TRIGGER)).toBeOnTheScreen();
  expect(screen.getByText(COPY_TRIGGER)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Name|Places to go)$/)).not.toBeOnTheScreen();
});

test.each([
  ['Current plan', SOURCE_TRIGGER],
  ['Conflict copy', COPY_TRIGGER],
])('keeping the %s opens it and leaves one plan', async (versionTitle, expectedTrigger) => {
  await renderConflict();

  await pressButton(`Keep this one: ${versionTitle}`);

  await screen.findByRole('button', { name: 'More actions' });
  expect(screen.getByText(expectedTrigger)).toBeOnTheScreen();
  expect(await getNamesOnHome()).toEqual(['Home on a workday']);
});

test('keeping both leaves two plans and no conflict', async () => {
  await renderConflict();

  await pressButton('Keep both');

  expect(await getNamesOnHome()).toHaveLength(2);
  expect(screen.queryByText('Two versions to compare')).not.toBeOnTheScreen();
});

test('a copy whose source is gone can still be kept', async () => {
  await renderConflict(undefined, [COPY]);

  await pressButton(/Keep this one/);

  expect(await getNamesOnHome()).toEqual(['Home on a workday']);
});

test('a plan with no conflict has nothing to compare', async () => {
  await renderConflict(`/plans/${PLAN_ID}/conflict`, PLANS);

  expect(screen.getByRole('heading', { name: 'Nothing to compare' })).toBeOnTheScreen();
});
