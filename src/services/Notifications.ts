import type { Unsubscribe } from '../types/Unsubscribe';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The call that a press opens. Without one, a press opens the feed. */
  activityId: string | null;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, a press that happened before the subscription, such as one that launched the app. */
  subscribeToPresses(
    listener: (activityId: string | null) => void,
  ): Unsubscribe;
}
