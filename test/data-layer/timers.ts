export const DAY_MS = 24 * 60 * 60 * 1000;

/** Fakes the timers of each test in the file. `setImmediate` stays real for `advanceTime`. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] }));
  afterEach(() => jest.useRealTimers());
}

/** Resolves when every promise that is not waiting for a timer or a held request has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await flushPromises();
}
