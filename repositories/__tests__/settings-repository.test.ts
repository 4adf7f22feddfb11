import { createFakeKeyValueStore } from '@/dev/fakes/key-value-store';

import { loadSettings } from '../settings-repository';

const VERSION_1_SETTINGS = {
  appearance: 'dark',
  crashReportsEnabled: false,
  hasCompletedOnboarding: true,
  pushEnabled: true,
  region: 'NT-North',
};

test('settings in format version 1 open whole', async () => {
  const store = createFakeKeyValueStore({ 'settings.v1': JSON.stringify(VERSION_1_SETTINGS) });

  expect(await loadSettings(store)).toMatchObject(VERSION_1_SETTINGS);
});

test('a first launch assumes no region', async () => {
  expect((await loadSettings(createFakeKeyValueStore())).region).toBeNull();
});

test('unreadable settings give the defaults', async () => {
  const store = createFakeKeyValueStore({ 'settings.v1': '{"region":' });

  expect(await loadSettings(store)).toEqual(await loadSettings(createFakeKeyValueStore()));
});
