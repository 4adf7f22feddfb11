import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeContactPicker } from '@/dev/fakes/contact-picker';
import { createFakeCrashReporter } from '@/dev/fakes/crash-reporter';
import { createFakeImageSharer } from '@/dev/fakes/image-sharer';
import { createFakeKeepAwake } from '@/dev/fakes/keep-awake';
import { createFakeKeyValueStore } from '@/dev/fakes/key-value-store';
import { createFakeLinks } from '@/dev/fakes/links';
import { createFakePdfExporter } from '@/dev/fakes/pdf-exporter';
import { createFakePushGateway } from '@/dev/fakes/push-gateway';
import { createFakeSms } from '@/dev/fakes/sms';
import { createFakeTokenStore } from '@/dev/fakes/token-store';
import { createInMemoryApi, type InMemoryApi } from '@/dev/in-memory-api';
import { writeSeed, type Seed } from '@/dev/seed';
import { loadSettings } from '@/repositories/settings-repository';
import type { AppServices } from '@/services/app-services';

import { openSqlJsDatabase } from './sql-js-database';

const TEST_TIME = '2027-01-10T00:00:00.000Z';

interface TestPhoneOptions extends Seed {
  time?: string;
  /** Another phone's API, for a second device. */
  api?: InMemoryApi;
}

/** Returns a phone on fakes and the in-memory API, past onboarding unless `settings` differs. */
export async function createTestPhone({ time = TEST_TIME, ...options }: TestPhoneOptions = {}) {
  const clock = createFakeClock(time);
  const api = options.api ?? createInMemoryApi({ clock, generateId: randomUUID });
  const client = api.createClient();
  const database = await openSqlJsDatabase();
  const services = {
    apiUrl: 'http://in-memory-api',
    clock,
    connectivity: createFakeConnectivity(),
    contactPicker: createFakeContactPicker(),
    crashReporter: createFakeCrashReporter(),
    generateId: randomUUID,
    httpAdapter: client.adapter,
    imageSharer: createFakeImageSharer(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    links: createFakeLinks(),
    liveUpdates: client.liveUpdates,
    openDatabase: async () => database,
    pdfExporter: createFakePdfExporter(),
    pushGateway: createFakePushGateway(clock),
    sms: createFakeSms(),
    tokenStore: createFakeTokenStore(),
  } satisfies AppServices;

  const settings = { hasCompletedOnboarding: true, region: 'VIC' as const, ...options.settings };
  await writeSeed(services, { ...options, settings }, api);

  return {
    services,
    api,
    client,
    database,
    getSettings: () => loadSettings(services.keyValueStore),
    setOffline(isOffline: boolean) {
      client.setSwitches({ isOffline });
      services.connectivity.setOnline(!isOffline);
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Starts the whole app at `path`. After `screen.unmount()`, calling it again is a restart. */
export async function launchApp(services: AppServices, path = '/'): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`saltbush:/${path}`);
  render(<App services={services} />);
  await screen.findAllByRole('heading', {}, { timeout: 100_000 });
}

export async function renderApp({ path, ...options }: TestPhoneOptions & { path?: string } = {}) {
  const phone = await createTestPhone(options);
  await launchApp(phone.services, path);
  return phone;
}
