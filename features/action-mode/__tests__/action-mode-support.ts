import { screen, userEvent } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import type { Plan } from '@/domain/plan';
import { renderApp } from '@/test/render-app';

export const PLAN_ID = '11111111-1111-4111-8111-111111111111';
export const PLAN_PATH = `/plans/${PLAN_ID}`;
export const ACTION_PATH = `${PLAN_PATH}/action`;

export function renderPlanAt(path: string, plan: Plan = createReadyPlan()) {
  return renderApp({ path, plans: [{ id: PLAN_ID, plan }] });
}

export async function tickTask(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
  await screen.findByRole('checkbox', { name, checked: true });
}

export function getHeadingTexts() {
  return screen.getAllByRole('heading').map(({ children }) => children.join(''));
}
