import { screen, waitFor } from '@testing-library/react-native';

import type { Plan } from '@/domain/plan';
import { openDataLayer } from '@/services/data-layer';
import { launchApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import { getEmailedAddresses, renderSendForm, sendTo } from './sharing-helpers';

const OUTDATED_TITLE = 'Family’s copy is out of date';

/** Emails the plan, edits it while the app is closed, then opens Plan Detail. */
async function renderEditedPlan(addresses: string[], update: (plan: Plan) => Plan) {
  const phone = await renderSendForm();
  await sendTo(...addresses);
  await screen.findByText(/^(Sent|Couldn’t send) to /);
  screen.unmount();
  const { planCommands } = await openDataLayer(phone.services);
  await planCommands.editPlan(phone.planId, update);
  await launchApp(phone.services, `/plans/${phone.planId}`);
  return phone;
}

function changeTrigger(plan: Plan): Plan {
  return { ...plan, trigger: { ...plan.trigger, leaveWhen: 'The night before a High day.' } };
}

test('an edit names who has the old plan, and one tap sends it again', async () => {
  const { api } = await renderEditedPlan(['Nan <nan@example.com>'], changeTrigger);
  expect(await screen.findByText(/changed since you emailed it to Nan/)).toBeOnTheScreen();

  await pressButton('Send again');

  expect(await screen.findByText('Sent to Nan.')).toBeOnTheScreen();
  expect(screen.queryByText(OUTDATED_TITLE)).toBeNull();
  expect(getEmailedAddresses(api)).toEqual(['nan@example.com', 'nan@example.com']);
});

test('a dismissed notice leaves the screen and sends nothing', async () => {
  const { api } = await renderEditedPlan(['nan@example.com'], changeTrigger);

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(OUTDATED_TITLE)).toBeNull());
  expect(getEmailedAddresses(api)).toEqual(['nan@example.com']);
});

test('a failed email shows on Plan Detail and leads to its Retry', async () => {
  await renderEditedPlan(['refused@example.com'], (plan) => plan);

  await pressButton('See why');

  expect(await screen.findByRole('button', { name: /^Retry sending/ })).toBeOnTheScreen();
});
