import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { completeSignIn, pressButton } from '@/test/user-actions';

import { EMAIL, PLANS, signInOnOtherPhone } from './support';

function renderDeletionScreen() {
  return renderApp({ path: '/account/delete', email: EMAIL, plans: PLANS });
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

describe('on this phone', () => {
  it('removes the account from the server', async () => {
    const { api } = await renderDeletionScreen();

    await confirmDeletion();

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(api.state.accounts).toEqual([]);
  });

  it('keeps local copies by default', async () => {
    await renderDeletionScreen();

    await confirmDeletion();
    await pressButton('Done');

    expect(await screen.findByText('Home on a workday')).toBeOnTheScreen();
  });

  it('removes the local copies when asked to', async () => {
    await renderDeletionScreen();

    await userEvent.press(screen.getByRole('switch', { name: /Keep local copies/ }));
    await confirmDeletion();
    await pressButton('Done');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('shows a failure and keeps the account', async () => {
    const phone = await renderDeletionScreen();
    act(() => phone.setOffline(true));

    await confirmDeletion();

    expect(await screen.findByText(/Couldn’t reach Saltbush/)).toBeOnTheScreen();
    expect(phone.api.state.accounts).toHaveLength(1);
  });

  it('lets a signed-out visitor sign in and continue', async () => {
    const settings = { hasCompletedOnboarding: false, region: null };
    const phone = await renderApp({ path: '/account/delete', settings });

    await pressButton('Sign in to continue');
    await completeSignIn(phone.api, EMAIL);

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });
});

describe('on another phone', () => {
  async function deleteOnOtherPhone(plans = PLANS) {
    const phone = await createTestPhone({ email: EMAIL, plans });
    await (await signInOnOtherPhone(phone)).deleteAccount({ keepLocalCopies: false });
    return phone;
  }

  it('offers to keep the plans as a guest', async () => {
    await launchApp((await deleteOnOtherPhone()).services);

    await pressButton('Keep on this device');

    expect(await screen.findByRole('button', { name: /Use this plan now/ })).toBeOnTheScreen();
    expect(screen.queryByText('Your account was deleted')).not.toBeOnTheScreen();
  });

  it('offers to remove the plans', async () => {
    await launchApp((await deleteOnOtherPhone()).services);

    await pressButton('Remove from this device');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('keeps the plans when the offer is dismissed', async () => {
    await launchApp((await deleteOnOtherPhone()).services);

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Use this plan now/ })).toBeOnTheScreen();
  });

  it('only tells a phone that has no plans', async () => {
    await launchApp((await deleteOnOtherPhone([])).services, '/account');

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen();
  });

  it('offers the old plans when the same email becomes a new account', async () => {
    const phone = await deleteOnOtherPhone();
    await phone.services.tokenStore.clearToken();
    await launchApp(phone.services);

    await pressButton(/Sign in again/);
    await completeSignIn(phone.api, EMAIL);

    expect(await screen.findByText('Plans from your old account')).toBeOnTheScreen();
  });
});
