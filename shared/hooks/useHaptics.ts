import { createContext, use } from 'react';

import type { Haptics } from '../types/haptics';

export const HapticsContext = createContext<Haptics | undefined>(undefined);

/** Returns undefined on a device without haptics. */
export function useHaptics(): Haptics | undefined {
  return use(HapticsContext);
}
