import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { pasteText, pressButton } from '@/test/user-actions';

import { EMAIL, PLANS } from './support';

describe('for a guest', () => {
  it('offers sign-in and no account actions', async () => {
    await renderApp({ path: '/account' });

    expect(screen.getByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out|Delete account/ })).not.toBeOnTheScreen();
  });

  it('opens the official site of the chosen region', async () => {
    const { services } = await renderApp({ path: '/account' });

    await pressButton(/Region/);
    await userEvent.press(screen.getByRole('radio', { name: 'Tasmania' }));
    await userEvent.press(await screen.findByRole('link', { name: /TasALERT/ }));

    expect(services.links.openedUrls).toEqual(['https://alert.tas.gov.au/']);
  });

  it('shows the disclaimer with the Bureau of Meteorology', async () => {
    await renderApp({ path: '/account' });

    expect(screen.getByText(/gives no warnings or alerts/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Bureau of Meteorology/ })).toBeOnTheScreen();
  });

  it('stores the chosen appearance', async () => {
    const { getSettings } = await renderApp({ path: '/account' });

    await pressButton(/Appearance/);
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(await getSettings()).toMatchObject({ appearance: 'dark' });
  });

  it('turns crash reports off', async () => {
    const { services } = await renderApp({ path: '/account' });

    await userEvent.press(screen.getByRole('switch', { name: /crash reports/, checked: true }));

    await waitFor(() => expect(services.crashReporter.isEnabled).toBe(false));
  });

  it('hides the crash report switch in a build with no reporter', async () => {
    const { services } = await createTestPhone();

    await launchApp({ ...services, crashReporter: undefined }, '/account');

    expect(screen.queryByRole('switch', { name: /crash reports/ })).not.toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'Without an account'],
    ['Data credits', 'Towns and postcodes'],
  ])('opens %s', async (rowName, expectedHeading) => {
    await renderApp({ path: '/account' });

    await pressButton(rowName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the sync status', () => {
  it('says when every plan is synced', async () => {
    await renderApp({ path: '/account', email: EMAIL, plans: PLANS });

    expect(await screen.findByText('All plans synced')).toBeOnTheScreen();
  });

  it('counts the waiting plans while offline', async () => {
    const phone = await createTestPhone({ email: EMAIL, plans: PLANS });
    phone.setOffline(true);

    await launchApp(phone.services, '/account');

    const name = /Offline. We’ll sync later. 1 plan waiting to sync/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('retries a failed sync when pressed', async () => {
    const { client, services } = await createTestPhone({ email: EMAIL, plans: PLANS });
    client.setSwitches({ refusal: 'service_unavailable' });
    await launchApp(services, '/account');
    await screen.findByText(/Couldn’t sync/);

    client.setSwitches({ refusal: null });
    await pressButton(/Sync now/);

    expect(await screen.findByText('All plans synced')).toBeOnTheScreen();
  });
});

describe('the name', () => {
  async function enterName(name: string) {
    const phone = await renderApp({ path: '/account', email: EMAIL });
    await pressButton(/Add your name/);
    await pasteText('Name', name);
    return phone;
  }

  it('is saved to the account, trimmed', async () => {
    const { api } = await enterName('  Nan O’Brien 👵 ');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Nan O’Brien 👵/ })).toBeOnTheScreen();
    expect(api.state.accounts[0]?.user.displayName).toBe('Nan O’Brien 👵');
  });

  it('is refused over 80 characters', async () => {
    await enterName('n'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  it('survives a failed save and a dismissed sheet', async () => {
    const phone = await enterName('Nan');
    act(() => phone.setOffline(true));
    await pressButton('Save');
    await screen.findByText(/Couldn’t reach Saltbush/);

    await pressButton('Close');
    await pressButton(/Add your name/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nan');
  });
});
