import type { ReactElement } from 'react';

import { useIsOnline } from '@/services/useIsOnline';
import { Banner } from '@/shared/components/Banner';

/** Advises only: the device's report of its connection can be wrong, so it disables nothing. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="wifi-off" title="You’re offline" message={message} />;
}
