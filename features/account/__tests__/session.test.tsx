import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { completeSignIn, openTab, pressButton } from '@/test/user-actions';

import { EMAIL, PLANS, signInOnOtherPhone } from './support';

async function renderExpiredSession() {
  const phone = await createTestPhone({ email: EMAIL, plans: PLANS });
  phone.api.revokeAllSessions();
  await launchApp(phone.services);
  await screen.findByText('Sign in again to keep syncing');
  return phone;
}

describe('after a 401', () => {
  it('keeps the plans on Home beside the prompt', async () => {
    await renderExpiredSession();

    expect(screen.getByText('Home on a workday')).toBeOnTheScreen();
  });

  it('fills in the address for signing in again', async () => {
    await renderExpiredSession();

    await pressButton(/Sign in again/);

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('uploads the waiting plan after signing in again', async () => {
    const phone = await renderExpiredSession();

    await pressButton(/Sign in again/);
    await completeSignIn(phone.api, EMAIL);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('says that the plans will leave the device', async () => {
    await renderApp({ path: '/account', email: EMAIL, plans: PLANS });

    await pressButton('Sign out');

    expect(screen.getByText(/plans will leave this device/)).toBeOnTheScreen();
  });

  it('removes the account’s plans from Home', async () => {
    await renderApp({ path: '/account', email: EMAIL, plans: PLANS });

    await pressButton('Sign out');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in or sign up' });
    await openTab('Home');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('warns about plans that have not synced', async () => {
    const phone = await createTestPhone({ email: EMAIL, plans: PLANS });
    phone.setOffline(true);
    await launchApp(phone.services, '/account');

    await pressButton('Sign out');

    expect(screen.getByText('1 plan hasn’t synced')).toBeOnTheScreen();
  });
});

describe('signing out other devices', () => {
  async function signOutOtherDevices() {
    await pressButton(/Sign out other devices/);
    await pressButton(/Sign out other devices/);
  }

  it('leaves only this session', async () => {
    const phone = await renderApp({ path: '/account', email: EMAIL });
    const ownSessions = [...phone.api.state.sessions];
    await signInOnOtherPhone(phone);

    await signOutOtherDevices();

    await waitFor(() => expect(phone.api.state.sessions).toEqual(ownSessions));
  });

  it('shows a failure', async () => {
    const { client } = await renderApp({ path: '/account', email: EMAIL });
    client.setSwitches({ refusal: 'service_unavailable' });

    await signOutOtherDevices();

    expect(await screen.findByText(/Saltbush is unavailable/)).toBeOnTheScreen();
  });
});
