import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { InMemoryApi } from '@/dev/in-memory-api';
import { createReadyPlan } from '@/dev/sample-plans';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

export const SENDER_EMAIL = 'alex@example.com';

export function createPlanSeed(plan = createReadyPlan()) {
  return { id: randomUUID(), plan };
}

export async function renderSendForm({ plan = createReadyPlan(), isGuest = false } = {}) {
  const seed = createPlanSeed(plan);
  const email = isGuest ? undefined : SENDER_EMAIL;
  const phone = await renderApp({ path: `/plans/${seed.id}/send`, plans: [seed], email });
  return { ...phone, planId: seed.id };
}

export function getEmailField(personNumber: number) {
  return screen.getByLabelText(`Email, person ${personNumber}`);
}

export async function sendTo(...addresses: string[]) {
  for (const [index, address] of addresses.entries()) {
    if (index > 0) await pressButton('Add another');
    await act(async () => fireEvent.changeText(getEmailField(index + 1), address));
  }
  await pressButton('Send email');
}

export function getEmailedAddresses(api: InMemoryApi) {
  return api.state.outbox.filter(({ kind }) => kind === 'plan').map(({ to }) => to);
}
