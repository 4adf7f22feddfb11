import { screen, userEvent } from '@testing-library/react-native';

import { mockBackButton } from '@/test/back-button';
import { launchApp, renderApp } from '@/test/render-app';
import { completeSignIn, pressButton } from '@/test/user-actions';

function renderFirstLaunch() {
  return renderApp({ settings: { hasCompletedOnboarding: false, region: null } });
}

async function skipToDisclaimer() {
  await pressButton('Skip');
  await userEvent.press(screen.getByRole('radio', { name: 'Tasmania' }));
  await pressButton('Next');
}

test('Next leads through three cards to the region question', async () => {
  await renderFirstLaunch();

  for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) await pressButton('Next');

  expect(screen.getByRole('heading', { name: 'Where do you live?' })).toBeOnTheScreen();
});

test('Skip does not skip the region', async () => {
  await renderFirstLaunch();

  await pressButton('Skip');

  expect(screen.getByRole('button', { name: 'Choose your region' })).toBeDisabled();
});

test('Skip does not skip the disclaimer', async () => {
  await renderFirstLaunch();

  await skipToDisclaimer();

  expect(screen.getByText(/gives no warnings or alerts/)).toBeOnTheScreen();
});

test('the official link asks for the region, then opens its site', async () => {
  const { services } = await renderFirstLaunch();

  await userEvent.press(screen.getByRole('link', { name: /Open the official site/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Southern WA' }));

  expect(services.links.openedUrls).toEqual(['https://www.emergency.wa.gov.au/']);
});

test('a guest who has finished onboarding starts on Home after a restart', async () => {
  const { services } = await renderFirstLaunch();
  await skipToDisclaimer();
  await pressButton('Continue as a guest');

  screen.unmount();
  await launchApp(services);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('leaving sign-in without signing in returns to the disclaimer', async () => {
  await renderFirstLaunch();
  await skipToDisclaimer();

  await pressButton('Sign in');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Continue as a guest' })).toBeOnTheScreen();
});

test('signing in from the disclaimer ends onboarding', async () => {
  const { api } = await renderFirstLaunch();
  await skipToDisclaimer();

  await pressButton('Sign in');
  await completeSignIn(api, 'nan@example.com');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a user who signed in before onboarding still has to confirm the disclaimer', async () => {
  await renderApp({ email: 'nan@example.com', settings: { hasCompletedOnboarding: false } });

  await skipToDisclaimer();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('Android’s back button returns to the previous stage', async () => {
  const pressBackButton = mockBackButton();
  await renderFirstLaunch();
  await skipToDisclaimer();

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Where do you live?' })).toBeOnTheScreen();
});
