import { screen, waitFor } from '@testing-library/react-native';

import { createDraftPlan } from '@/dev/sample-plans';
import { openDataLayer } from '@/services/data-layer';
import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { completeSignIn, pressButton } from '@/test/user-actions';

import { EMAIL, getServerPlanNames, PLANS } from './support';

async function signInWithGuestPlan() {
  const phone = await renderApp({ path: '/sign-in', plans: PLANS });
  await completeSignIn(phone.api, EMAIL);
  await screen.findByRole('heading', { name: 'Save 1 plan to your account?' });
  return phone;
}

test('accepting the offer uploads the plan', async () => {
  const phone = await signInWithGuestPlan();

  await pressButton('Save to my account');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(getServerPlanNames(phone)).toEqual(['Home on a workday']);
});

test('declining the offer keeps the plan on the phone, labelled', async () => {
  const phone = await signInWithGuestPlan();

  await pressButton('Not now');

  expect(await screen.findByText('On this phone only')).toBeOnTheScreen();
  expect(getServerPlanNames(phone)).toEqual([]);
});

test('a declined plan can be saved from its own screen', async () => {
  const phone = await signInWithGuestPlan();
  await pressButton('Not now');

  await pressButton(/On this phone only/);
  await pressButton('Save to my account');

  await waitFor(() => expect(getServerPlanNames(phone)).toEqual(['Home on a workday']));
});

test('a declined offer is not repeated after a restart', async () => {
  const { services } = await signInWithGuestPlan();
  await pressButton('Not now');

  screen.unmount();
  await launchApp(services);

  expect(screen.getByText('On this phone only')).toBeOnTheScreen();
  expect(screen.queryByText(/to your account\?/)).not.toBeOnTheScreen();
});

test('a plan that passes the account’s limit stays on the phone and says why', async () => {
  const plans = Array.from({ length: 20 }, () => ({ plan: createDraftPlan() }));
  const { api, services } = await createTestPhone({ email: EMAIL, plans });
  const otherPhone = await openDataLayer(services);
  otherPhone.start();
  await otherPhone.sync.syncNow();
  otherPhone.stop();
  await renderApp({ api, path: '/sign-in', plans: PLANS });
  await completeSignIn(api, EMAIL);

  await pressButton('Save to my account');
  await pressButton(/Couldn’t sync/);

  expect(await screen.findByText(/Your account already has 20 plans/)).toBeOnTheScreen();
});
