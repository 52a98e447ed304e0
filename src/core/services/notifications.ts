export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a notification is about, which decides its Android channel and the screen that it opens. */
export type NotificationTarget = { kind: 'timer'; profileId: string } | { kind: 'review' };

export type NotificationTrigger =
  { kind: 'delay'; delaySec: number } | { kind: 'daily'; hour: number; minute: number };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  trigger: NotificationTrigger;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any scheduled notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
