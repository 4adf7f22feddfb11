import { createDefendPlan, createDraftPlan, createReadyPlan } from '../sample-plans';
import type { Seed } from '../seed';

export interface PreviewOptions {
  api: 'server' | 'inMemory';
  hasPanel: boolean;
  /** Written on the first launch in a browser, and not again after a reload. */
  seed: Seed;
  /** The time at which the clock starts running, as an ISO 8601 instant. */
  startTime?: string;
}

declare global {
  interface Window {
    /** Browser tests set this before the bundle loads. */
    saltbushPreviewOptions?: PreviewOptions;
  }
}

export function getPreviewOptions(): PreviewOptions {
  if (window.saltbushPreviewOptions) return window.saltbushPreviewOptions;
  if (process.env.EXPO_PUBLIC_DEMO !== 'true') return { api: 'server', hasPanel: true, seed: {} };
  const plans = [createReadyPlan(), createDefendPlan(), createDraftPlan()].map((plan) => ({
    plan,
  }));
  return { api: 'inMemory', hasPanel: true, seed: { plans } };
}
