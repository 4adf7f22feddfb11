/** Runs each contract test twice: against Flask, and against the in-memory API. */
import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { createReadyPlan } from '@/dev/sample-plans';
import { createSocketLiveUpdates } from '@/services/api/socket-live-updates';
import type { LiveEventName, LiveUpdates } from '@/shared/types/live-updates';

import { API_URL } from '../support/environment';
import { createEmailAddress, getEmails } from '../support/inbox';

interface Backend {
  adapter?: AxiosAdapter;
  liveUpdates: LiveUpdates;
  getSignInCode(email: string): Promise<string | undefined>;
}

function createFlaskBackend(): Backend {
  return {
    liveUpdates: createSocketLiveUpdates(API_URL),
    getSignInCode: async (email) => (await getEmails(email)).at(-1)?.subject.match(/\d{8}/)?.[0],
  };
}

function createInMemoryBackend(): Backend {
  const api = createInMemoryApi({ clock: { now: () => new Date() }, generateId: randomUUID });
  return { ...api.createClient(), getSignInCode: async (email) => api.getSignInCode(email) };
}

function createDriver({ adapter, liveUpdates, getSignInCode }: Backend) {
  /** The client resolves for every status, so that tests can assert on errors. */
  function createClient(token?: string): AxiosInstance {
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    return axios.create({ baseURL: API_URL, adapter, headers, validateStatus: null });
  }
  const guest = createClient();

  async function requestCode(email: string) {
    await guest.post('/auth/code', { email });
    return getSignInCode(email);
  }

  async function signIn(email = createEmailAddress(), region?: string) {
    const code = await requestCode(email);
    const { token, user } = (await guest.post('/auth/verify', { email, code, region })).data;
    return { client: createClient(token), token: token as string, user, email };
  }

  /** Resolves once the socket is connected. */
  function connectSocket(token: string) {
    const events: LiveEventName[] = [];
    return new Promise<{ events: LiveEventName[]; close: () => void }>((resolve) => {
      const close = liveUpdates.connect({
        getToken: async () => token,
        onConnect: () => resolve({ events, close }),
        onDisconnect: () => {},
        onEvent: (name) => events.push(name),
      });
    });
  }

  return { guest, createClient, requestCode, signIn, connectSocket };
}

export function describeContract(defineTests: (api: ReturnType<typeof createDriver>) => void) {
  test.describe('Flask', () => defineTests(createDriver(createFlaskBackend())));
  test.describe('in-memory API', () => defineTests(createDriver(createInMemoryBackend())));
}

export function createWrite(baseVersion = 0) {
  return { baseVersion, mutationId: randomUUID(), localEditCount: 1 };
}

export function putPlan(
  client: AxiosInstance,
  id: string,
  baseVersion = 0,
  plan = createReadyPlan(),
) {
  return client.put(`/plans/${id}`, { ...createWrite(baseVersion), plan });
}

export function deletePlan(client: AxiosInstance, id: string, baseVersion: number) {
  return client.delete(`/plans/${id}`, { params: createWrite(baseVersion) });
}

/** The shape of an error response, for `toMatchObject`. */
export function buildError(status: number, code: string) {
  return { status, data: { code } };
}
