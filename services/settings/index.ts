import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { loadSettings, saveSettings, type Settings } from '@/repositories/settings-repository';
import { showErrorMessage } from '@/shared/utils/messages';

import { useServices } from '../services-context';

export type { Appearance, Settings } from '@/repositories/settings-repository';

const SETTINGS_QUERY_KEY = ['settings'];

function useSettingsQuery(): UseQueryResult<Settings> {
  const { keyValueStore } = useServices();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => loadSettings(keyValueStore),
    staleTime: Infinity,
  });
}

/** `App` waits on this and not on Suspense, which delays the commit after a fallback by 300 ms. */
export function useAreSettingsLoaded(): boolean {
  return useSettingsQuery().isSuccess;
}

export function useSettings(): Settings {
  const { data: settings } = useSettingsQuery();
  if (settings === undefined) throw new Error('Settings were read before they were loaded.');
  return settings;
}

/** The change applies at once. A failed save is shown to the user and does not reject. */
export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<void> {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();

  return async (patch) => {
    const settings = queryClient.setQueryData<Settings>(
      SETTINGS_QUERY_KEY,
      (current) => current && { ...current, ...patch },
    );
    if (settings === undefined) throw new Error('Settings were updated before they were loaded.');
    await saveSettings(keyValueStore, settings).catch(() =>
      showErrorMessage('Couldn’t save that setting. It will last until you close Saltbush.'),
    );
  };
}
