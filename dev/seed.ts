import type { Plan } from '@/domain/plan';
import { loadSettings, saveSettings, type Settings } from '@/repositories/settings-repository';
import type { AppServices } from '@/services/app-services';
import { openDataLayer } from '@/services/data-layer';

import type { InMemoryApi } from './in-memory-api';

/** The stored state that the preview or a test starts from. */
export interface Seed {
  settings?: Partial<Settings>;
  /** Signs in before `plans` are created. It needs the in-memory API. */
  email?: string;
  plans?: { id?: string; plan: Plan }[];
}

/** Writes `seed` through the app's own commands. Call it before the app is mounted. */
export async function writeSeed(
  services: AppServices,
  { settings, email, plans = [] }: Seed,
  api: InMemoryApi | undefined,
): Promise<void> {
  const { keyValueStore } = services;
  const seededSettings = { ...(await loadSettings(keyValueStore)), ...settings };
  await saveSettings(keyValueStore, seededSettings);
  if (email === undefined && plans.length === 0) return;

  const { sessionCommands, planCommands } = await openDataLayer(services);
  if (email !== undefined) {
    if (api === undefined) throw new Error(`Seeding email ${email} needs the in-memory API.`);
    await sessionCommands.requestCode(email);
    const region = seededSettings.region ?? undefined;
    await sessionCommands.verifyCode({ email, code: api.getSignInCode(email), region });
  }
  for (const { id, plan } of plans) await planCommands.createPlan(plan, id);
}
