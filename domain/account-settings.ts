import type { User } from './session';

/** The settings that follow the account from device to device. */
export type AccountSettings = Pick<User, 'region' | 'pushEnabled'>;

interface SettingsMerge {
  /** The account's changes, to apply to this device. */
  localPatch: Partial<AccountSettings>;
  /** This device's changes, to send to the account. */
  remotePatch: Partial<AccountSettings>;
}

const SETTING_NAMES = ['region', 'pushEnabled'] as const;

/**
 * Returns the merge base for a device's first sign-in to an account. With it, the account's region
 * wins if there is one, and notifications stay on if either side has them on.
 */
export function getInitialBase(local: AccountSettings, remote: AccountSettings): AccountSettings {
  return { region: remote.region === null ? null : local.region, pushEnabled: false };
}

/** A three-way merge against `base`, the last agreed values. A local change wins a conflict. */
export function mergeSettings(
  base: AccountSettings,
  local: AccountSettings,
  remote: AccountSettings,
): SettingsMerge {
  const merge: SettingsMerge = { localPatch: {}, remotePatch: {} };
  for (const name of SETTING_NAMES) {
    if (local[name] !== base[name]) Object.assign(merge.remotePatch, { [name]: local[name] });
    else if (remote[name] !== base[name]) Object.assign(merge.localPatch, { [name]: remote[name] });
  }
  return merge;
}
