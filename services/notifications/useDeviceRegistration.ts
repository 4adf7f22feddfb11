import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHttpClient } from '@/services/api';
import { useSession } from '@/services/session';
import { useIsOnline } from '@/services/useIsOnline';
import type { PushGateway } from '@/shared/types/push-gateway';

import { useNotificationStatus } from './useNotificationStatus';

/**
 * Call once. Keeps the account's device token in step with the notification status. Delivery is
 * local, so a failure is silent, and is retried on the next launch or change of network.
 */
export function useDeviceRegistration(gateway: PushGateway): void {
  const httpClient = useHttpClient();
  const session = useSession();
  const isOnline = useIsOnline();
  const status = useNotificationStatus(gateway);
  const userId = session.status === 'signedIn' ? session.user.id : null;

  const { mutate: setRegistered } = useMutation({
    scope: { id: 'device' },
    mutationFn: (isRegistered: boolean) =>
      isRegistered ? gateway.register(httpClient) : gateway.unregister(httpClient),
  });

  useEffect(() => {
    if (userId !== null && status !== undefined) setRegistered(status === 'on');
  }, [userId, status, isOnline, setRegistered]);
}
