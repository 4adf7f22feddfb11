import type { PushGateway, ReminderNotification } from '@/shared/types/push-gateway';

/** Leaves exactly `schedule` pending in the system. */
export async function reconcileNotifications(
  gateway: PushGateway,
  schedule: readonly ReminderNotification[],
): Promise<void> {
  const expectedIds = new Set(schedule.map(({ id }) => id));
  const obsoleteIds = (await gateway.getScheduledIds()).filter((id) => !expectedIds.has(id));
  // Cancelling first keeps the total within the system's limit.
  await Promise.all(obsoleteIds.map((id) => gateway.cancelReminder(id)));
  // Listed ids are scheduled again: their text or time may have changed, and a force stop on
  // Android clears their alarms while Notifee still lists them.
  await Promise.all(schedule.map((notification) => gateway.schedule(notification)));
}
