import { deleteDevice, putDevice } from '@/services/api/devices-api';
import { createTapEmitter } from '@/services/notifications/tap-emitter';
import type { Clock } from '@/shared/types/clock';
import type {
  NotificationPermission,
  PushGateway,
  ReminderNotification,
} from '@/shared/types/push-gateway';

export interface FakePushGateway extends PushGateway {
  readonly registeredTokens: ReadonlySet<string>;
  /** Sets the status as the system settings would. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the system prompt; the default is `granted`. */
  setPromptResult(result: 'granted' | 'denied'): void;
  getOpenSettingsCount(): number;
  getScheduledNotifications(): ReminderNotification[];
  /** The notification tray: those whose `pushAt` the clock has passed, until they are tapped. */
  getDeliveredNotifications(): ReminderNotification[];
  /** With the app unmounted, the tap reaches the next `onOpen` handler, as on a cold start. */
  tapNotification(id: string): void;
}

export function createFakePushGateway(clock: Clock, token = 'fake-device-token'): FakePushGateway {
  const registeredTokens = new Set<string>();
  const scheduled = new Map<string, ReminderNotification>();
  const delivered = new Map<string, ReminderNotification>();
  const tapEmitter = createTapEmitter();
  let permission: NotificationPermission = 'undetermined';
  let promptResult: NotificationPermission = 'granted';
  let openSettingsCount = 0;

  // Runs before each read or change, so that the fake follows any clock without a timer.
  function deliverDueNotifications(): void {
    for (const notification of scheduled.values()) {
      if (notification.pushAt > clock.now()) continue;
      scheduled.delete(notification.id);
      if (permission === 'granted') delivered.set(notification.id, notification);
    }
  }

  function getScheduledNotifications(): ReminderNotification[] {
    deliverDueNotifications();
    return [...scheduled.values()];
  }

  return {
    registeredTokens,
    getPermissionStatus: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = promptResult;
      return Promise.resolve(permission);
    },
    openSystemSettings() {
      openSettingsCount += 1;
      return Promise.resolve();
    },
    async register(httpClient) {
      await putDevice(httpClient, { token, platform: 'ios' });
      registeredTokens.add(token);
    },
    async unregister(httpClient) {
      await deleteDevice(httpClient, token);
      registeredTokens.delete(token);
    },
    schedule(reminder) {
      if (reminder.pushAt <= clock.now()) {
        throw new Error(`pushAt must be in the future, but is ${reminder.pushAt.toISOString()}`);
      }
      deliverDueNotifications();
      scheduled.set(reminder.id, reminder);
      return Promise.resolve();
    },
    cancelReminder(id) {
      deliverDueNotifications();
      scheduled.delete(id);
      return Promise.resolve();
    },
    getScheduledIds: () => Promise.resolve(getScheduledNotifications().map(({ id }) => id)),
    onOpen: tapEmitter.subscribe,
    setPermission(nextPermission) {
      deliverDueNotifications();
      permission = nextPermission;
    },
    setPromptResult(result) {
      promptResult = result;
    },
    getOpenSettingsCount: () => openSettingsCount,
    getScheduledNotifications,
    getDeliveredNotifications() {
      deliverDueNotifications();
      return [...delivered.values()];
    },
    tapNotification(id) {
      deliverDueNotifications();
      if (!delivered.delete(id)) throw new Error(`No delivered notification has id "${id}"`);
      tapEmitter.emitTap();
    },
  };
}
