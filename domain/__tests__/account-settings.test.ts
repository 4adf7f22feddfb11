import { getInitialBase, mergeSettings, type AccountSettings } from '@/domain/account-settings';

const BASE: AccountSettings = { region: 'VIC', pushEnabled: false };

function mergeAtFirstSignIn(local: AccountSettings, remote: AccountSettings) {
  return mergeSettings(getInitialBase(local, remote), local, remote);
}

describe('mergeSettings', () => {
  it('changes nothing when both sides equal the base', () => {
    expect(mergeSettings(BASE, BASE, BASE)).toEqual({ localPatch: {}, remotePatch: {} });
  });

  it('keeps changes that each side made to a different setting', () => {
    const merge = mergeSettings(BASE, { ...BASE, region: 'TAS' }, { ...BASE, pushEnabled: true });

    expect(merge).toEqual({ localPatch: { pushEnabled: true }, remotePatch: { region: 'TAS' } });
  });

  it('prefers the local value when both sides changed a setting', () => {
    const merge = mergeSettings(BASE, { ...BASE, region: 'TAS' }, { ...BASE, region: 'SA' });

    expect(merge).toEqual({ localPatch: {}, remotePatch: { region: 'TAS' } });
  });
});

describe('a first sign-in', () => {
  it('takes the region of the account', () => {
    expect(mergeAtFirstSignIn(BASE, { ...BASE, region: 'SA' })).toEqual({
      localPatch: { region: 'SA' },
      remotePatch: {},
    });
  });

  it('gives its region to an account that has none', () => {
    expect(mergeAtFirstSignIn(BASE, { ...BASE, region: null })).toEqual({
      localPatch: {},
      remotePatch: { region: 'VIC' },
    });
  });

  it('does not turn off the notifications that a guest turned on', () => {
    expect(mergeAtFirstSignIn({ ...BASE, pushEnabled: true }, BASE)).toEqual({
      localPatch: {},
      remotePatch: { pushEnabled: true },
    });
  });
});
