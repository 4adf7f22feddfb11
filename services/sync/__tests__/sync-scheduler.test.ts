import type { AxiosResponse } from 'axios';

import { ApiError } from '@/services/api/api-error';
import { advanceTime, flushPromises, installFakeTimers } from '@/test/data-layer/timers';

import { createSyncScheduler } from '../sync-scheduler';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

function createScheduler(sync: () => Promise<void>) {
  const controller = new AbortController();
  return { controller, ...createSyncScheduler(sync, controller.signal) };
}

/** Asserts that the next call of `sync` comes after exactly `delayMs`. */
async function expectRetryAfter(sync: jest.Mock, delayMs: number) {
  sync.mockClear();
  await advanceTime(delayMs - 1);
  expect(sync).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(sync).toHaveBeenCalledTimes(1);
}

test('requests made during a sync share one further sync, after it', async () => {
  let finishSync = () => {};
  const sync = jest.fn(() => new Promise<void>((resolve) => (finishSync = resolve)));
  const scheduler = createScheduler(sync);
  void scheduler.syncNow();
  await flushPromises();

  void scheduler.syncNow();
  void scheduler.syncNow();
  await flushPromises();
  expect(sync).toHaveBeenCalledTimes(1);
  finishSync();
  await flushPromises();
  finishSync();
  await flushPromises();

  expect(sync).toHaveBeenCalledTimes(2);
});

test('continuous edits do not postpone the sync', async () => {
  const sync = jest.fn(async () => {});
  const scheduler = createScheduler(sync);

  scheduler.scheduleSync();
  await advanceTime(60);
  scheduler.scheduleSync();

  await expectRetryAfter(sync, 40);
});

test('the retry delay doubles up to a minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sync = jest.fn().mockRejectedValue(new Error('failure'));

  await createScheduler(sync).syncNow();

  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) await expectRetryAfter(sync, seconds * 1000);
});

test('jitter shortens the retry delay by at most half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const sync = jest.fn().mockRejectedValue(new Error('failure'));

  await createScheduler(sync).syncNow();

  await expectRetryAfter(sync, 1000);
});

test('a success resets the retry delay', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sync = jest.fn().mockRejectedValue(new Error('failure'));
  const scheduler = createScheduler(sync);
  await scheduler.syncNow();
  sync.mockResolvedValueOnce(undefined);
  await scheduler.syncNow();

  await scheduler.syncNow();

  await expectRetryAfter(sync, 2000);
});

test('the retry waits for Retry-After', async () => {
  const response = { status: 429, headers: { 'retry-after': '90' } } as unknown as AxiosResponse;
  const error = new ApiError({ code: 'rate_limited', message: 'Wait.' }, response);
  const sync = jest.fn().mockRejectedValue(error);

  await createScheduler(sync).syncNow();

  await expectRetryAfter(sync, 90_000);
});

test('aborting cancels the retry and the scheduled sync', async () => {
  const scheduler = createScheduler(jest.fn().mockRejectedValue(new Error('failure')));
  await scheduler.syncNow();
  scheduler.scheduleSync();

  scheduler.controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
