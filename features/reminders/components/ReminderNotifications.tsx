import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useDeviceRegistration, useNotificationScheduler } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import type { PushGateway } from '@/shared/types/push-gateway';

/** Mount once, inside the navigator. Keeps notifications scheduled and opens Reminders on a tap. */
export function ReminderNotifications(): ReactElement | null {
  const { pushGateway } = useServices();
  return pushGateway ? <NotificationEffects gateway={pushGateway} /> : null;
}

function NotificationEffects({ gateway }: { gateway: PushGateway }): null {
  const navigation = useNavigation();
  useNotificationScheduler(gateway);
  useDeviceRegistration(gateway);
  useEffect(
    () => gateway.onOpen(() => navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true })),
    [gateway, navigation],
  );
  return null;
}
