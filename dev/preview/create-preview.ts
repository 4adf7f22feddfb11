import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/services/app-services';
import { createBrowserServices } from '@/web/browser-services';

import { createFakeClock, type FakeClock } from '../fakes/clock';
import { createFakeConnectivity, type FakeConnectivity } from '../fakes/connectivity';
import { createFakeContactPicker, type FakeContactPicker } from '../fakes/contact-picker';
import { createFakeCrashReporter } from '../fakes/crash-reporter';
import { createFakeLinks, type FakeLinks } from '../fakes/links';
import { createFakePushGateway, type FakePushGateway } from '../fakes/push-gateway';
import { createFakeSms, type FakeSms } from '../fakes/sms';
import { writeSeed } from '../seed';
import { createInMemoryNetwork, createServerNetwork, type Network } from './network';
import type { PreviewOptions } from './preview-options';

interface PreviewServices extends AppServices {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  contactPicker: FakeContactPicker;
  links: FakeLinks;
  pushGateway: FakePushGateway;
  sms: FakeSms;
}

/** The handle through which the panel and browser tests drive the simulated phone. */
export interface Preview extends Pick<Network, 'api' | 'client'> {
  services: PreviewServices;
  /** While `isRunning` is false the app is unmounted, as if the system had closed it. */
  lifecycle: StoreApi<{ isRunning: boolean }>;
}

declare global {
  interface Window {
    saltbushPreview: Preview;
  }
}

const OFFLINE_KEY = 'preview.isOffline';
const SEEDED_KEY = 'preview.isSeeded';

/** Airplane mode survives a reload, as it survives an app restart on a phone. */
function createPersistentConnectivity(): FakeConnectivity {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(localStorage.getItem(OFFLINE_KEY) !== 'true');
  connectivity.subscribe((isOnline) => localStorage.setItem(OFFLINE_KEY, String(!isOnline)));
  return connectivity;
}

export function createPreview(options: PreviewOptions): Preview {
  const clock = createFakeClock();
  if (options.startTime) clock.setTime(options.startTime);
  const browserServices = { ...createBrowserServices(), clock };
  const connectivity = createPersistentConnectivity();
  const createNetwork = options.api === 'server' ? createServerNetwork : createInMemoryNetwork;
  const { api, client, ...networkServices } = createNetwork(browserServices, connectivity);

  const services: PreviewServices = {
    ...browserServices,
    ...networkServices,
    connectivity,
    contactPicker: createFakeContactPicker(),
    crashReporter: createFakeCrashReporter(),
    links: createFakeLinks(),
    pushGateway: createFakePushGateway(clock),
    sms: createFakeSms(),
  };

  const isSeeded = localStorage.getItem(SEEDED_KEY) === 'true';
  const lifecycle = createStore(() => ({ isRunning: isSeeded }));
  if (!isSeeded) {
    void writeSeed(services, options.seed, api).then(() => {
      localStorage.setItem(SEEDED_KEY, 'true');
      lifecycle.setState({ isRunning: true });
    });
  }
  return { services, api, client, lifecycle };
}
