import type { Region } from '@/domain/regions';
import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore } from './json-store';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  appearance: Appearance;
  crashReportsEnabled: boolean;
  hasCompletedOnboarding: boolean;
  pushEnabled: boolean;
  region: Region | null;
}

const SETTINGS_KEY = 'settings.v1';

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  crashReportsEnabled: true,
  hasCompletedOnboarding: false,
  pushEnabled: false,
  region: null,
};

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const storedSettings = await createJsonStore<Settings>(store, SETTINGS_KEY).load();
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return createJsonStore<Settings>(store, SETTINGS_KEY).save(settings);
}
