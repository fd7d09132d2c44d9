import type { StoreApi } from 'zustand';
import type {
  LocalNotification,
  Notifications,
} from '../../src/services/Notifications';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

export interface FakeNotifications extends Notifications {
  store: StoreApi<{ shown: LocalNotification[] }>;
  pressNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(
  storage: FakeStorage,
): FakeNotifications {
  const store = createPersistedStore<{ shown: LocalNotification[] }>(
    storage,
    'notifications',
    { shown: [] },
  );
  let pressListener: ((activityId: string | null) => void) | undefined;
  let undeliveredPress: LocalNotification | undefined;

  const listOtherNotifications = (id: string): LocalNotification[] =>
    store.getState().shown.filter(notification => notification.id !== id);

  function pressNotification(notification: LocalNotification): void {
    store.setState({ shown: listOtherNotifications(notification.id) });
    undeliveredPress = pressListener ? undefined : notification;
    pressListener?.(notification.activityId);
  }

  return {
    store,
    pressNotification,
    showNotification: async notification =>
      store.setState({
        shown: [notification, ...listOtherNotifications(notification.id)],
      }),
    cancelNotification: async id =>
      store.setState({ shown: listOtherNotifications(id) }),
    cancelAllNotifications: async () => store.setState({ shown: [] }),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredPress) {
        pressNotification(undeliveredPress);
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
