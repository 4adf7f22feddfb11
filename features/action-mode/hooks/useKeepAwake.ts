import { useEffect, useId } from 'react';

import { useServices } from '@/services/services-context';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

/** A refused lock, as in battery saver mode, only lets the display sleep as usual. */
function ignoreRefusal(): void {}

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => {
    keepAwake?.activate(tag).catch(ignoreRefusal);
    return () => void keepAwake?.deactivate(tag).catch(ignoreRefusal);
  }, [keepAwake, tag]);

  // A browser releases its wake lock whenever the page is hidden.
  useOnForeground(() => void keepAwake?.activate(tag).catch(ignoreRefusal));
}
