import { act, screen } from '@testing-library/react-native';

import { mockBackButton } from '@/test/back-button';
import { renderApp } from '@/test/render-app';
import { completeSignIn, pasteText, pressButton, requestCode } from '@/test/user-actions';

import { EMAIL } from './support';

async function renderCodeStage() {
  const phone = await renderApp({ path: '/sign-in' });
  await requestCode(EMAIL);
  await screen.findByRole('heading', { name: 'Check your email' });
  return phone;
}

function getWrongCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000';
}

describe('the email stage', () => {
  it('sends the code to the address in a pasted contact', async () => {
    const { api } = await renderApp({ path: '/sign-in' });

    await requestCode(' Nan <NAN@Example.com> ');

    expect(await screen.findByText(`Enter the code we sent to ${EMAIL}.`)).toBeOnTheScreen();
    expect(api.state.outbox).toMatchObject([{ kind: 'signInCode', to: EMAIL }]);
  });

  it('names the mistake in an address and sends nothing', async () => {
    const { api } = await renderApp({ path: '/sign-in' });

    await requestCode('nan.example.com');

    expect(screen.getByText(/needs an @/)).toBeOnTheScreen();
    expect(api.state.outbox).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const phone = await renderApp({ path: '/sign-in' });
    act(() => phone.setOffline(true));

    await requestCode(EMAIL);

    expect(await screen.findByText(/Couldn’t reach Saltbush/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('says how long to wait after too many codes', async () => {
    await renderApp({ path: '/sign-in' });
    for (let requestCount = 0; requestCount < 5; requestCount += 1) {
      await requestCode(EMAIL);
      await pressButton('Use a different email');
    }

    await requestCode(EMAIL);

    expect(await screen.findByText('Too many tries. Try again in 60 minutes.')).toBeOnTheScreen();
  });

  it('accepts an earlier code without sending another', async () => {
    const { api } = await renderCodeStage();
    await pressButton('Use a different email');

    await pressButton('I already have a code');
    await pasteText('8-digit code', api.getSignInCode(EMAIL));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(api.state.outbox).toHaveLength(1);
  });
});

describe('the code stage', () => {
  it('returns to the screen that opened it', async () => {
    const phone = await renderApp({ path: '/account' });
    await pressButton('Sign in or sign up');

    await completeSignIn(phone.api, EMAIL);

    expect(await screen.findByRole('button', { name: /nan@example.com/ })).toBeOnTheScreen();
  });

  it('returns to the address on Android’s back button', async () => {
    const pressBackButton = mockBackButton();
    await renderCodeStage();

    await pressBackButton();

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('closes only itself when an earlier sign-in screen is on the stack', async () => {
    const { api } = await renderApp({ path: '/sign-in' });
    await pressButton('How we use your details');
    await pressButton('Delete an account');
    await pressButton('Sign in to continue');

    await completeSignIn(api, EMAIL);

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });

  it('offers the code from the system’s autofill', async () => {
    await renderCodeStage();

    expect(screen.getByLabelText('8-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in with a code that is pasted with a space', async () => {
    const { api } = await renderCodeStage();
    const code = api.getSignInCode(EMAIL);

    await pasteText('8-digit code', `${code.slice(0, 4)} ${code.slice(4)}`);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('counts the digits of an incomplete code', async () => {
    await renderCodeStage();

    await pasteText('8-digit code', '123');
    await pressButton('Sign in');

    expect(screen.getByText('The code has 8 digits. You’ve entered 3.')).toBeOnTheScreen();
  });

  it('accepts the right code after a wrong one', async () => {
    const { api } = await renderCodeStage();
    await pasteText('8-digit code', getWrongCode(api.getSignInCode(EMAIL)));
    await screen.findByText(/That code isn’t right/);

    await pasteText('8-digit code', api.getSignInCode(EMAIL));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('refuses an expired code', async () => {
    const { api, services } = await renderCodeStage();
    act(() => services.clock.advanceBy(11 * 60 * 1000));

    await pasteText('8-digit code', api.getSignInCode(EMAIL));

    expect(await screen.findByText(/or it has expired/)).toBeOnTheScreen();
  });

  it('retries the same code after the server was unavailable', async () => {
    const { api, client } = await renderCodeStage();
    client.setSwitches({ refusal: 'service_unavailable' });
    await pasteText('8-digit code', api.getSignInCode(EMAIL));
    await screen.findByText(/Saltbush is unavailable/);

    client.setSwitches({ refusal: null });
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('does not offer a new code at once', async () => {
    await renderCodeStage();

    expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  });

  it('sends a new code after 30 seconds', async () => {
    const { api, services } = await renderCodeStage();
    act(() => services.clock.advanceBy(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByText(/New code sent/)).toBeOnTheScreen();
    expect(api.state.outbox).toHaveLength(2);
  });
});
