import type { ActionTick } from '@/domain/action-ticks';
import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore } from './json-store';

/** What action mode remembers on this device. It is never synced and never part of a plan. */
export interface ActionModeState {
  ticks: ActionTick[];
  practisedAtByPlanId: Record<string, string | undefined>;
}

const ACTION_MODE_KEY = 'actionMode.v1';

export const EMPTY_ACTION_MODE_STATE: ActionModeState = { ticks: [], practisedAtByPlanId: {} };

export async function loadActionModeState(store: KeyValueStore): Promise<ActionModeState> {
  const storedState = await createJsonStore<ActionModeState>(store, ACTION_MODE_KEY).load();
  return { ...EMPTY_ACTION_MODE_STATE, ...storedState };
}

export function saveActionModeState(store: KeyValueStore, state: ActionModeState): Promise<void> {
  return createJsonStore<ActionModeState>(store, ACTION_MODE_KEY).save(state);
}
