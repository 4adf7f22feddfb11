import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstPaintProps {
  /** Mounts `children` with the first paint after all. */
  isDisabled?: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` in an interruptible render that follows the screen's first paint. It is for
 * content below the fold and for background work.
 */
export function AfterFirstPaint({ isDisabled = false, children }: AfterFirstPaintProps): ReactNode {
  const shouldMount = useDeferredValue(true, isDisabled);
  return shouldMount ? children : null;
}
