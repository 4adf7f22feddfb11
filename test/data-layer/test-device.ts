import { randomUUID } from 'node:crypto';

import { createFakeClock, type FakeClock } from '@/dev/fakes/clock';
import { createFakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeCrashReporter } from '@/dev/fakes/crash-reporter';
import { createFakeLiveUpdates } from '@/dev/fakes/live-updates';
import { createFakeTokenStore } from '@/dev/fakes/token-store';
import { createInMemoryApi, type InMemoryApi } from '@/dev/in-memory-api';
import { createEmptyPlan } from '@/domain/plan';
import { openDataLayer, type DataLayerServices } from '@/services/data-layer';
import { getVisiblePlans } from '@/services/plans/stored-plan';
import type { Database } from '@/shared/types/database';

import { openSqlJsDatabase } from '../sql-js-database';
import { createManualNetwork } from './manual-network';
import { flushPromises } from './timers';

export const START_TIME = '2027-01-10T00:00:00.000Z';
export const EMAIL = 'alex@example.com';
export const OTHER_EMAIL = 'sam@example.com';

export interface TestServer extends InMemoryApi {
  clock: FakeClock;
  /** Returns the sorted names of the account's live plans. */
  getPlanNames(email?: string): string[];
}

export function createTestServer(): TestServer {
  const clock = createFakeClock(START_TIME);
  const api = createInMemoryApi({ clock, generateId: randomUUID });
  return {
    ...api,
    clock,
    getPlanNames: (email = EMAIL) =>
      api.state.accounts
        .filter(({ user }) => user.email === email)
        .flatMap(({ plans }) => plans)
        .flatMap(({ record }) => (record.deletedAt === null && record.plan ? record.plan.name : []))
        .sort(),
  };
}

interface TestDeviceOptions {
  database?: Database;
  /** Without the socket, a device learns of remote changes only when it syncs. */
  hasSocket?: boolean;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Starts a real data layer, on its own SQLite database, as a guest. */
export async function createTestDevice(server: TestServer, options: TestDeviceOptions = {}) {
  const database = options.database ?? (await openSqlJsDatabase());
  const client = server.createClient();
  const network = createManualNetwork(client.adapter);
  const services = {
    apiUrl: 'http://api.test',
    clock: createFakeClock(START_TIME),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    generateId: randomUUID,
    httpAdapter: network.adapter,
    liveUpdates: options.hasSocket ? client.liveUpdates : createFakeLiveUpdates(),
    openDatabase: async () => database,
    tokenStore: createFakeTokenStore(),
  } satisfies DataLayerServices;

  const device = {
    ...services,
    database,
    network,
    setSwitches: client.setSwitches,
    data: await openDataLayer(services),
    /** Simulates the OS killing the app, and the next launch. */
    async restart() {
      device.data.stop();
      device.data = await openDataLayer(services);
      device.data.start();
      await flushPromises();
    },
    async signIn(email = EMAIL) {
      await device.data.sessionCommands.requestCode(email);
      await device.data.sessionCommands.verifyCode({ email, code: server.getSignInCode(email) });
      await flushPromises();
    },
    syncNow: () => device.data.sync.syncNow(),
    async createPlan(name: string, id?: string) {
      const plan = { ...createEmptyPlan(services.clock.now()), name };
      return (await device.data.planCommands.createPlan(plan, id)).id;
    },
    renamePlan: (id: string, name: string) =>
      device.data.planCommands.editPlan(id, (plan) => ({ ...plan, name })),
    getStatus: () => device.data.store.getState().session.status,
    getPhase: () => device.data.sync.progress.getState().phase,
    /** Includes the deleted plans that can be restored. */
    getPlans: () => getVisiblePlans(device.data.store.getState(), services.clock.now()),
    getPlan: (id: string) => device.getPlans().find((plan) => plan.id === id),
    /** Returns the sorted names of the visible live plans. */
    getPlanNames: () =>
      device
        .getPlans()
        .flatMap(({ deletedAt, plan }) => (deletedAt === null ? plan.name : []))
        .sort(),
  };
  device.data.start();
  await flushPromises();
  return device;
}

export async function createSignedInDevice(server: TestServer, options?: TestDeviceOptions) {
  const device = await createTestDevice(server, options);
  await device.signIn();
  return device;
}

/** Returns two devices of one account, which both hold the synced plan "Home". */
export async function createSyncedPair(options?: TestDeviceOptions) {
  const server = createTestServer();
  const phone = await createSignedInDevice(server, options);
  const planId = await phone.createPlan('Home');
  await phone.syncNow();
  const tablet = await createSignedInDevice(server, options);
  phone.network.requestLog.length = 0;
  return { server, phone, tablet, planId };
}
