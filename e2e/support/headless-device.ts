import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';
import axios from 'axios';

import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeLiveUpdates } from '@/dev/fakes/live-updates';
import { createFakeTokenStore } from '@/dev/fakes/token-store';
import { createSocketLiveUpdates } from '@/services/api/socket-live-updates';
import { openDataLayer, type DataLayer } from '@/services/data-layer';
import type { Database } from '@/shared/types/database';
import { openSqlJsDatabase } from '@/test/sql-js-database';

import { API_URL } from './environment';
import { receiveSignInCode } from './inbox';

/** Opens the app's data layer in Node, with no screens, on the real server. */
export function openHeadlessDevice(database: Database, hasSocket = false): Promise<DataLayer> {
  return openDataLayer({
    apiUrl: API_URL,
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(),
    generateId: randomUUID,
    httpAdapter: axios.getAdapter('fetch'),
    liveUpdates: hasSocket ? createSocketLiveUpdates(API_URL) : createFakeLiveUpdates(),
    openDatabase: async () => database,
    tokenStore: createFakeTokenStore(),
  });
}

type SignInDevice = (email: string, options?: { hasSocket: boolean }) => Promise<DataLayer>;

/** `signInDevice` returns a new device that has synced, and that stops when the test ends. */
export const test = baseTest.extend<{ signInDevice: SignInDevice }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  signInDevice: async ({}, provideFixture) => {
    const devices: DataLayer[] = [];
    await provideFixture(async (email, options) => {
      const device = await openHeadlessDevice(await openSqlJsDatabase(), options?.hasSocket);
      devices.push(device);
      device.start();
      const code = await receiveSignInCode(email, () => device.sessionCommands.requestCode(email));
      await device.sessionCommands.verifyCode({ email, code });
      await device.sync.syncNow();
      return device;
    });
    devices.forEach((device) => device.stop());
  },
});
