import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone, launchApp, renderApp, type TestPhone } from '@/test/render-app';
import { completeSignIn, pressButton } from '@/test/user-actions';

import { EMAIL, signInOnOtherPhone } from './support';

async function renderSignedIn() {
  const phone = await renderApp({ path: '/account', email: EMAIL });
  await screen.findByText('All plans synced');
  return phone;
}

async function selectRegion(name: string) {
  await pressButton(/Region/);
  await userEvent.press(screen.getByRole('radio', { name }));
}

function expectAccountToMatch({ api }: TestPhone, expectedSettings: object) {
  return waitFor(() => expect(api.state.accounts[0]?.user).toMatchObject(expectedSettings));
}

test('signing in takes the account’s region', async () => {
  const { api } = await createTestPhone({ email: EMAIL, settings: { region: 'SA' } });
  const phone = await renderApp({ api, path: '/account' });

  await pressButton('Sign in or sign up');
  await completeSignIn(phone.api, EMAIL);

  expect(await screen.findByRole('button', { name: /South Australia/ })).toBeOnTheScreen();
});

test('a region change reaches the account', async () => {
  const phone = await renderSignedIn();

  await selectRegion('Tasmania');

  await expectAccountToMatch(phone, { region: 'TAS' });
});

test('turning notifications on reaches the account', async () => {
  const phone = await renderSignedIn();

  await userEvent.press(screen.getByRole('switch', { name: /Notify me/ }));

  await expectAccountToMatch(phone, { pushEnabled: true });
});

test('a change made offline reaches the account after a restart', async () => {
  const phone = await renderSignedIn();
  act(() => phone.setOffline(true));
  await selectRegion('Tasmania');

  screen.unmount();
  phone.setOffline(false);
  await launchApp(phone.services);

  await expectAccountToMatch(phone, { region: 'TAS' });
});

test('an offline change and another phone’s change to a different setting both survive', async () => {
  const phone = await renderSignedIn();
  act(() => phone.setOffline(true));
  await selectRegion('Tasmania');
  await (await signInOnOtherPhone(phone)).updateAccount({ pushEnabled: true });

  act(() => phone.setOffline(false));

  const expectedSettings = { region: 'TAS', pushEnabled: true };
  await expectAccountToMatch(phone, expectedSettings);
  await waitFor(async () => expect(await phone.getSettings()).toMatchObject(expectedSettings));
});
