import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { deleteDevice, putDevice } from '@/services/api/devices-api';
import { createTapEmitter } from '@/services/notifications/tap-emitter';
import type { KeyValueStore } from '@/shared/types/key-value-store';
import type {
  NotificationPermission,
  PushGateway,
  ReminderNotification,
} from '@/shared/types/push-gateway';

const CHANNEL_ID = 'seasonal-reminders';
const DEVICE_TOKEN_KEY = 'deviceToken.v1';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested.v1';

/**
 * Call once, in the entry module: Notifee needs its background handler before React mounts,
 * because Android delivers background events to a headless task.
 */
export function createNativePushGateway(
  keyValueStore: KeyValueStore,
  generateId: () => string,
): PushGateway {
  async function getDeviceToken(): Promise<string> {
    const storedToken = await keyValueStore.getItem(DEVICE_TOKEN_KEY);
    if (storedToken !== null) return storedToken;
    const token = generateId();
    await keyValueStore.setItem(DEVICE_TOKEN_KEY, token);
    return token;
  }

  return {
    getPermissionStatus: () => getPermissionStatus(keyValueStore),
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissionStatus(keyValueStore);
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async register(httpClient) {
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      await putDevice(httpClient, { token: await getDeviceToken(), platform });
    },
    async unregister(httpClient) {
      await deleteDevice(httpClient, await getDeviceToken());
    },
    schedule: scheduleNotification,
    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    onOpen: listenForTaps(),
  };
}

async function getPermissionStatus(keyValueStore: KeyValueStore): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }
  // Android reports DENIED before the first prompt too.
  const hasPrompted =
    Platform.OS !== 'android' || (await keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return hasPrompted ? 'denied' : 'undetermined';
}

async function scheduleNotification(reminder: ReminderNotification): Promise<void> {
  const body = formatNotificationText(reminder.body);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Seasonal reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: formatNotificationText(reminder.title),
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        style: { type: AndroidStyle.BIGTEXT, text: body },
        // Without a pressAction, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.pushAt.getTime(),
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission; this type also fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Notifee parses a notification's title and body as HTML on Android only. */
function formatNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function listenForTaps(): PushGateway['onOpen'] {
  const tapEmitter = createTapEmitter();
  let hasReadInitialNotification = false;

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) tapEmitter.emitTap();
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return (handler) => {
    // Read on the first subscription, because a headless Android task has no launch intent.
    if (!hasReadInitialNotification) {
      hasReadInitialNotification = true;
      void notifee.getInitialNotification().then((initialNotification) => {
        if (initialNotification) tapEmitter.emitTap();
      });
    }
    return tapEmitter.subscribe(handler);
  };
}
