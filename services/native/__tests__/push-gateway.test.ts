import axios from 'axios';
import { DeviceEventEmitter, AppRegistry, Linking, NativeModules, Platform } from 'react-native';

import { createFakeKeyValueStore } from '@/dev/fakes/key-value-store';

// Only the native module is mocked, so Notifee's own validators check every argument.
const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  isChannelBlocked: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
const headlessTasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
  headlessTasks.set(name, getTask);
});

const { AlarmType, AuthorizationStatus, EventType } = jest.requireActual('@notifee/react-native');
const { createNativePushGateway } =
  jest.requireActual<typeof import('../push-gateway')>('../push-gateway');

const isAndroid = Platform.OS === 'android';
const NOTIFICATION = {
  id: 'gutters:2099',
  title: 'Gutters & <b>roof</b>',
  body: 'Dry leaves catch embers.',
  pushAt: new Date('2099-10-15T22:00:00Z'),
};

function createGateway(keyValueStore = createFakeKeyValueStore(), token = 'token-1') {
  return createNativePushGateway(keyValueStore, () => token);
}

function setAuthorizationStatus(authorizationStatus: number) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function emitForegroundEvent(type: number) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: {} });
}

async function emitBackgroundEvent(type: number) {
  const event = { type, detail: {} };
  if (isAndroid) await headlessTasks.get('app.notifee.notification-event')()(event);
  else DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
}

function createRecordingClient() {
  const requests: unknown[] = [];
  const httpClient = axios.create({
    adapter: async (config) => {
      requests.push([config.method, config.url, config.data && JSON.parse(config.data)]);
      return { status: 204, statusText: '', data: '', headers: {}, config };
    },
  });
  return { httpClient, requests };
}

beforeEach(() => {
  for (const method of Object.values(nativeModule)) {
    if (typeof method === 'function') method.mockReset().mockResolvedValue(null);
  }
  nativeModule.requestPermission.mockResolvedValue({});
});

describe('scheduling', () => {
  it('creates an inexact timestamp trigger at pushAt', async () => {
    await createGateway().schedule(NOTIFICATION);

    const [notification, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
    expect(notification.id).toBe('gutters:2099');
    expect(trigger).toMatchObject({
      timestamp: NOTIFICATION.pushAt.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('sets the options that the platform needs to show and open a notification', async () => {
    await createGateway().schedule(NOTIFICATION);

    const channelId = nativeModule.createChannel.mock.calls[0]?.[0].id;
    expect(nativeModule.createTriggerNotification.mock.calls[0][0]).toMatchObject(
      isAndroid
        ? { android: { channelId, pressAction: { launchActivity: 'default' } } }
        : { ios: { foregroundPresentationOptions: { banner: true, list: true } } },
    );
  });

  it('keeps markup in a title as text', async () => {
    await createGateway().schedule(NOTIFICATION);

    expect(nativeModule.createTriggerNotification.mock.calls[0][0].title).toBe(
      isAndroid ? 'Gutters &amp; &lt;b>roof&lt;/b>' : NOTIFICATION.title,
    );
  });

  it('cancels the trigger with the given id', async () => {
    await createGateway().cancelReminder('gutters:2099');

    const cancelledIds = isAndroid
      ? nativeModule.cancelAllNotificationsWithIds.mock.calls[0][0]
      : nativeModule.cancelTriggerNotification.mock.calls[0];
    expect(cancelledIds).toEqual(['gutters:2099']);
  });

  it('lists the ids of pending triggers', async () => {
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['gutters:2099']);

    expect(await createGateway().getScheduledIds()).toEqual(['gutters:2099']);
  });
});

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus[isAndroid ? 'DENIED' : 'NOT_DETERMINED']);

    expect(await createGateway().getPermissionStatus()).toBe('undetermined');
  });

  it('is still denied after a refused prompt and a restart', async () => {
    const keyValueStore = createFakeKeyValueStore();
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createGateway(keyValueStore).requestPermission()).toBe('denied');
    expect(await createGateway(keyValueStore).getPermissionStatus()).toBe('denied');
  });

  it('is granted after an accepted prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await createGateway().requestPermission()).toBe('granted');
  });

  it('is denied by a blocked channel on Android only', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await createGateway().getPermissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('opens the system settings', async () => {
    await createGateway().openSystemSettings();

    expect(
      isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
    ).toHaveBeenCalledTimes(1);
  });
});

describe('device token', () => {
  it('registers and unregisters the same token across restarts', async () => {
    const keyValueStore = createFakeKeyValueStore();
    const { httpClient, requests } = createRecordingClient();

    await createGateway(keyValueStore, 'token-1').register(httpClient);
    await createGateway(keyValueStore, 'token-2').unregister(httpClient);

    expect(requests).toEqual([
      ['put', '/devices', { token: 'token-1', platform: Platform.OS }],
      ['delete', '/devices/token-1', undefined],
    ]);
  });
});

describe('onOpen', () => {
  it('reports a tap in the foreground', () => {
    const handler = jest.fn();
    createGateway().onOpen(handler);

    emitForegroundEvent(EventType.PRESS);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a tap in the background', async () => {
    const handler = jest.fn();
    createGateway().onOpen(handler);

    await emitBackgroundEvent(EventType.PRESS);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app to the first subscriber only', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const gateway = createGateway();
    await new Promise<void>((resolve) => gateway.onOpen(resolve));
    const laterHandler = jest.fn();

    gateway.onOpen(laterHandler);
    await Promise.resolve();

    expect(laterHandler).not.toHaveBeenCalled();
  });

  it('buffers a tap that precedes the subscription', async () => {
    const handler = jest.fn();
    const gateway = createGateway();
    await emitBackgroundEvent(EventType.PRESS);

    gateway.onOpen(handler);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('ignores delivery and dismissal', () => {
    const handler = jest.fn();
    createGateway().onOpen(handler);

    emitForegroundEvent(EventType.DELIVERED);
    emitForegroundEvent(EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribing', () => {
    const handler = jest.fn();
    createGateway().onOpen(handler)();

    emitForegroundEvent(EventType.PRESS);

    expect(handler).not.toHaveBeenCalled();
  });
});
