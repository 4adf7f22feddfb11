import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/shared/hooks/useOnForeground';

import { useServices } from './services-context';

/**
 * The current minute, read again on each render and on foreground. React Compiler would memoise
 * a direct `clock.now()` for the life of the component.
 */
export function useNow(): Date {
  const { clock } = useServices();
  const time = useSyncExternalStore(subscribeToForeground, () =>
    startOfMinute(clock.now()).getTime(),
  );
  return new Date(time);
}
