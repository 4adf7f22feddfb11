export { useDeviceRegistration } from './useDeviceRegistration';
export { useNotificationScheduler } from './useNotificationScheduler';
export { useNotificationStatus, useSetNotificationsEnabled } from './useNotificationStatus';
