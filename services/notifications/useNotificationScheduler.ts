import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getNotificationSchedule } from '@/domain/notification-schedule';
import { useDoneReminderIds, useReminders } from '@/services/content';
import { useServices } from '@/services/services-context';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import type { PushGateway } from '@/shared/types/push-gateway';
import { showErrorMessage } from '@/shared/utils/messages';

import { reconcileNotifications } from './reconcile-notifications';
import { useNotificationStatus } from './useNotificationStatus';

/** Call once. Reconciles on launch, on foreground, and when reminders, ticks or status change. */
export function useNotificationScheduler(gateway: PushGateway): void {
  const { clock } = useServices();
  const status = useNotificationStatus(gateway);
  const reminders = useReminders();
  const doneIds = useDoneReminderIds();

  const { mutate: reconcile } = useMutation({
    // Runs in series, so that the last change decides what stays scheduled.
    scope: { id: 'notifications' },
    async mutationFn() {
      if (!status || !reminders || !doneIds) return;
      const schedule =
        status === 'on' ? getNotificationSchedule(reminders, doneIds, clock.now()) : [];
      await reconcileNotifications(gateway, schedule);
    },
    onError: () =>
      showErrorMessage('Couldn’t schedule your reminders. Saltbush will try again when it opens.'),
  });
  const handleChange = useEffectEvent(() => reconcile());

  useEffect(() => handleChange(), [status, reminders, doneIds]);
  useOnForeground(() => reconcile());
}
