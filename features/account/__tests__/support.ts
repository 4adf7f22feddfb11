import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import { openDataLayer } from '@/services/data-layer';
import { createTestPhone, type TestPhone } from '@/test/render-app';

export const EMAIL = 'nan@example.com';
export const PLAN_ID = '11111111-1111-4111-8111-111111111111';
export const PLANS = [{ id: PLAN_ID, plan: createReadyPlan() }];

/** A sheet renders after its screen, so the last match is the sheet's when one is open. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.at(-1)!);
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** `userEvent.paste` blurs the field afterwards, which fails once a code has closed the screen. */
export async function pasteText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function requestCode(emailText = EMAIL) {
  await pasteText('Email address', emailText);
  await pressButton('Email me a code');
}

/** Signs in from the open sign-in screen. */
export async function completeSignIn({ api }: TestPhone, email = EMAIL) {
  await requestCode(email);
  await screen.findByRole('heading', { name: 'Check your email' });
  await pasteText('8-digit code', api.getSignInCode(email));
}

/** Returns the session commands of a second phone that is signed in to the same account. */
export async function signInOnOtherPhone({ api }: TestPhone) {
  const { services } = await createTestPhone({ api, email: EMAIL });
  return (await openDataLayer(services)).sessionCommands;
}

export function getServerPlanNames({ api }: TestPhone) {
  return api.state.accounts.flatMap(({ plans }) => plans.map(({ record }) => record.plan?.name));
}
