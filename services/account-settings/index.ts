import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '../api';
import { useDataLayer } from '../data-layer-context';
import { useServices } from '../services-context';
import { useSession } from '../session';
import { useSettings, useUpdateSettings } from '../settings';
import { useSyncStatus } from '../sync';
import { syncAccountSettings } from './sync-account-settings';

/** Keeps `region` and `pushEnabled` equal on this device and the account. Mount it once. */
export function useAccountSettingsSync(): void {
  const { keyValueStore, crashReporter } = useServices();
  const dataLayer = useDataLayer();
  const updateSettings = useUpdateSettings();
  const session = useSession();
  const { region, pushEnabled } = useSettings();
  const { phase } = useSyncStatus();
  const [mutex] = useState(() => new Mutex());

  const startSync = useEffectEvent(() => {
    mutex
      .runExclusive(() => syncAccountSettings({ dataLayer, keyValueStore, updateSettings }))
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) crashReporter?.reportError(error, 'sync');
      });
  });

  // `phase` changes with every plan sync, which retries a failed upload on that sync's schedule.
  useEffect(() => {
    if (session.status === 'signedIn') startSync();
  }, [session, region, pushEnabled, phase]);
}
