import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Plan } from '@/domain/plan';
import { openLocalStore } from '@/repositories/local-store';
import { renderApp, type TestPhone } from '@/test/render-app';

export const PLAN_ID = '00000000-0000-4000-8000-00000000aaaa';

export function renderWizard(plan: Plan, step: number) {
  return renderApp({
    path: `/wizard?planId=${PLAN_ID}&step=${step}`,
    plans: [{ id: PLAN_ID, plan }],
  });
}

/** Also waits for the sections that mount after the first paint. */
export async function renderTriggersStep(plan: Plan) {
  const phone = await renderWizard(plan, 6);
  await screen.findByText('Who will you call?');
  return phone;
}

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function readStoredPlans({ database }: TestPhone): Promise<Plan[]> {
  const { rows } = (await openLocalStore(database)).getState();
  return [...rows.values()].filter((row) => row.deletedAt === null).map((row) => row.plan);
}

export async function expectStoredPlan(phone: TestPhone, expected: object) {
  await waitFor(async () => expect(await readStoredPlans(phone)).toMatchObject([expected]));
}
