import type { AccountSettings } from '@/domain/account-settings';
import type { KeyValueStore } from '@/shared/types/key-value-store';

import { createJsonStore, type JsonStore } from './json-store';

/** The settings on which this device and the account `userId` last agreed. */
interface SettingsBase extends AccountSettings {
  userId: string;
}

export function createSettingsBaseStore(store: KeyValueStore): JsonStore<SettingsBase> {
  return createJsonStore(store, 'accountSettingsBase.v1');
}
