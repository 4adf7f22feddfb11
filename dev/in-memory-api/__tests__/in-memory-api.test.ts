/** Covers what only the in-memory API has. e2e/contract covers its routes. */
import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createFakeClock } from '@/dev/fakes/clock';
import { createInMemoryApi, type ApiState } from '@/dev/in-memory-api';
import { createReadyPlan } from '@/dev/sample-plans';

const EMAIL = 'nan@example.com';
const DAY_MS = 24 * 60 * 60 * 1000;

function setUpApi(state?: ApiState) {
  const clock = createFakeClock('2027-01-10T00:00:00Z');
  const api = createInMemoryApi({ clock, generateId: randomUUID, state });
  const client = api.createClient();
  return { clock, api, client, http: axios.create({ adapter: client.adapter, timeout: 1_000 }) };
}

async function setUpSignedIn() {
  const setup = setUpApi();
  const { api, http } = setup;
  await http.post('/auth/code', { email: EMAIL });
  const { data } = await http.post('/auth/verify', {
    email: EMAIL,
    code: api.getSignInCode(EMAIL),
  });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return setup;
}

describe('latency', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('delays the response', async () => {
    const { client, http } = setUpApi();
    const onResponse = jest.fn();
    client.setSwitches({ latencyMs: 500 });

    void http.get('/health').then(onResponse);

    await jest.advanceTimersByTimeAsync(499);
    expect(onResponse).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalled();
  });

  it('times out at the request’s timeout', async () => {
    const { client, http } = setUpApi();
    client.setSwitches({ latencyMs: 5_000 });

    const result = http.get('/health').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await result).toBe('ECONNABORTED');
  });
});

test('an offline client does not affect another', async () => {
  const { api, client, http } = setUpApi();

  client.setSwitches({ isOffline: true });

  await expect(http.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  const response = await http.get('/health', { adapter: api.createClient().adapter });
  expect(response.status).toBe(200);
});

test('a refused request has no effect', async () => {
  const { api, client, http } = setUpApi();
  client.setSwitches({ refusal: 'service_unavailable' });

  await expect(http.post('/auth/code', { email: EMAIL })).rejects.toMatchObject({ status: 503 });

  expect(api.state.outbox).toEqual([]);
});

test('a token works on an API that resumes from serialised state', async () => {
  const { api, http } = await setUpSignedIn();

  const { client } = setUpApi(JSON.parse(JSON.stringify(api.state)));

  expect((await http.get('/account', { adapter: client.adapter })).data.email).toBe(EMAIL);
});

test('a token expires after 90 days', async () => {
  const { clock, http } = await setUpSignedIn();

  clock.advanceBy(91 * DAY_MS);

  await expect(http.get('/account')).rejects.toMatchObject({ status: 401 });
});

test('the purge erases a deleted plan after 30 days and keeps its tombstone', async () => {
  const { api, clock, http } = await setUpSignedIn();
  const path = `/plans/${randomUUID()}`;
  const write = { mutationId: randomUUID(), localEditCount: 1 };
  await http.put(path, { ...write, baseVersion: 0, plan: createReadyPlan() });
  await http.delete(path, { params: { ...write, baseVersion: 1 } });

  clock.advanceBy(31 * DAY_MS);
  api.purgeDeletedPlans();

  expect((await http.get('/plans')).data.records).toMatchObject([{ version: 2, plan: null }]);
});
