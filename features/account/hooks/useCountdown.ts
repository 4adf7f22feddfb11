import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

const TICK_INTERVAL_MS = 250;

/** Counts down from mount. It reads the clock, because timers pause while the user is in Mail. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const startTime = clock.now();
    const timer = setInterval(() => {
      const elapsedSeconds = differenceInSeconds(clock.now(), startTime);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, isRunning]);

  return { remainingSeconds, restart: () => setRemainingSeconds(durationSeconds) };
}
