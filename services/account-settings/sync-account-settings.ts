import { getInitialBase, mergeSettings, type AccountSettings } from '@/domain/account-settings';
import { getSignedInUser } from '@/domain/session';
import { createSettingsBaseStore } from '@/repositories/settings-base-repository';
import { loadSettings } from '@/repositories/settings-repository';
import type { KeyValueStore } from '@/shared/types/key-value-store';

import type { DataLayer } from '../data-layer';

interface SettingsSyncOptions {
  dataLayer: DataLayer;
  keyValueStore: KeyValueStore;
  updateSettings: (patch: Partial<AccountSettings>) => Promise<void>;
}

/**
 * Merges the device's settings with the account's. A change made offline differs from the stored
 * base until an upload succeeds, so it survives a restart. Calls must not overlap.
 */
export async function syncAccountSettings(options: SettingsSyncOptions): Promise<void> {
  const { dataLayer, keyValueStore, updateSettings } = options;
  const baseStore = createSettingsBaseStore(keyValueStore);
  const storedBase = await baseStore.load();
  const settings = await loadSettings(keyValueStore);
  const user = getSignedInUser(dataLayer.store.getState().session);
  if (user === null) return;

  const base =
    storedBase?.userId === user.id
      ? storedBase
      : { ...getInitialBase(settings, user), userId: user.id };
  const { localPatch, remotePatch } = mergeSettings(base, settings, user);
  const hasLocalPatch = Object.keys(localPatch).length > 0;
  if (hasLocalPatch) await updateSettings(localPatch);
  if (hasLocalPatch || base !== storedBase) await baseStore.save({ ...base, ...localPatch });

  if (Object.keys(remotePatch).length === 0) return;
  await dataLayer.sessionCommands.updateAccount(remotePatch);
  await baseStore.save({ ...base, ...localPatch, ...remotePatch });
}
