import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSettings, useUpdateSettings } from '@/services/settings';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import type { PushGateway } from '@/shared/types/push-gateway';
import { showErrorMessage } from '@/shared/utils/messages';

/** `blocked`: only the system settings can turn notifications on. */
type NotificationStatus = 'on' | 'off' | 'blocked';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Combines the `pushEnabled` setting with the system permission. Undefined while that is read. */
export function useNotificationStatus(gateway: PushGateway): NotificationStatus | undefined {
  const { pushEnabled } = useSettings();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => gateway.getPermissionStatus(),
  });
  useOnForeground(() => void refetch());

  if (permission === undefined) return undefined;
  if (permission === 'denied') return 'blocked';
  return permission === 'granted' && pushEnabled ? 'on' : 'off';
}

/** Turning on prompts for permission, or opens the system settings after a refusal. */
export function useSetNotificationsEnabled(gateway: PushGateway): (isEnabled: boolean) => void {
  const updateSettings = useUpdateSettings();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(isEnabled: boolean) {
      // Saved whatever the answer, so that granting it later in the settings needs no second tap.
      await updateSettings({ pushEnabled: isEnabled });
      if (!isEnabled) return;
      if ((await gateway.getPermissionStatus()) === 'denied') await gateway.openSystemSettings();
      else queryClient.setQueryData(PERMISSION_QUERY_KEY, await gateway.requestPermission());
    },
    onError: () => showErrorMessage('Couldn’t turn on notifications. Check your phone’s settings.'),
  }).mutate;
}
