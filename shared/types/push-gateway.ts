import type { AxiosInstance } from 'axios';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The notification for one occurrence of a reminder. */
export interface ReminderNotification {
  id: string;
  title: string;
  body: string;
  pushAt: Date;
}

export interface PushGateway {
  getPermissionStatus(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Adds this installation's device token to the account that `httpClient` is signed in to. */
  register(httpClient: AxiosInstance): Promise<void>;
  unregister(httpClient: AxiosInstance): Promise<void>;
  /** Replaces any scheduled notification with the same `id`. `pushAt` must be in the future. */
  schedule(reminder: ReminderNotification): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /**
   * Calls `handler` for each tap on a notification, including the tap that launched the app.
   * Returns a function that unsubscribes.
   */
  onOpen(handler: () => void): () => void;
}
