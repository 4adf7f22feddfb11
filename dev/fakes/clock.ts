import type { Clock } from '@/shared/types/clock';

export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceBy(milliseconds: number): void;
  /** Calls `listener` after each `setTime` or `advanceBy`. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** With `startTime`, the clock stands still between changes. Without, it runs with real time. */
export function createFakeClock(startTime?: Date | string): FakeClock {
  const getBaseTime = (): number => (startTime ? new Date(startTime).getTime() : Date.now());
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  function advanceBy(milliseconds: number): void {
    offsetMs += milliseconds;
    listeners.forEach((listener) => listener());
  }

  return {
    now: () => new Date(getBaseTime() + offsetMs),
    advanceBy,
    setTime: (time) => advanceBy(new Date(time).getTime() - getBaseTime() - offsetMs),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
