import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Notifications } from '../services/Notifications';

const CALLS_CHANNEL = {
  id: 'calls',
  name: 'Calls to log',
  importance: AndroidImportance.HIGH,
};

/** Must be called while the entry point loads, because it registers the background handler. */
export function createNativeNotifications(): Notifications {
  let pressListener: ((activityId: string | null) => void) | undefined;
  let undeliveredPress: Notification | undefined;
  let hasReadInitialNotification = false;

  function deliverPress(notification: Notification | undefined): void {
    const activityId = notification?.data?.activityId;
    undeliveredPress = pressListener ? undefined : notification;
    if (notification) {
      pressListener?.(typeof activityId === 'string' ? activityId : null);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async showNotification({ id, title, body, activityId }) {
      await notifee.createChannel(CALLS_CHANNEL);
      await notifee.displayNotification({
        id,
        // On Android the library renders these as HTML.
        title: Platform.OS === 'android' ? escape(title) : title,
        body: Platform.OS === 'android' ? escape(body) : body,
        data: activityId ? { activityId } : {},
        android: {
          channelId: CALLS_CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredPress) {
        deliverPress(undeliveredPress);
      } else if (Platform.OS === 'android' && !hasReadInitialNotification) {
        notifee
          .getInitialNotification()
          .then(initial => deliverPress(initial?.notification), console.error);
      }
      // A later subscription, as after signing in again, must not repeat the press that launched the app.
      hasReadInitialNotification = true;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
