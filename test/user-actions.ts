import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { InMemoryApi } from '@/dev/in-memory-api';

/** A sheet renders after its screen, so the last match is the sheet's when one is open. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.at(-1)!);
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** `userEvent.paste` blurs the field afterwards, which fails once the text has closed the screen. */
export async function pasteText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function requestCode(emailText: string) {
  await pasteText('Email address', emailText);
  await pressButton('Email me a code');
}

/** Signs in from the open sign-in screen. */
export async function completeSignIn(api: InMemoryApi, email: string) {
  await requestCode(email);
  await screen.findByRole('heading', { name: 'Check your email' });
  await pasteText('8-digit code', api.getSignInCode(email));
}
