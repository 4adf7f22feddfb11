import { createReadyPlan } from '@/dev/sample-plans';
import { openDataLayer } from '@/services/data-layer';
import { createTestPhone, type TestPhone } from '@/test/render-app';

export const EMAIL = 'nan@example.com';
export const PLAN_ID = '11111111-1111-4111-8111-111111111111';
export const PLANS = [{ id: PLAN_ID, plan: createReadyPlan() }];

/** Returns the session commands of a second phone that is signed in to the same account. */
export async function signInOnOtherPhone({ api }: TestPhone) {
  const { services } = await createTestPhone({ api, email: EMAIL });
  return (await openDataLayer(services)).sessionCommands;
}

export function getServerPlanNames({ api }: TestPhone) {
  return api.state.accounts.flatMap(({ plans }) => plans.map(({ record }) => record.plan?.name));
}
