import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { waitUntil } from '../../dev/testing/waitUntil';

// The library reads its native module when it is imported.
NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitialNotification: jest.fn(async () => ({ notification })),
};
const { EventType } = require('@notifee/react-native');
const { createNativeNotifications } = require('./createNativeNotifications');

const notification = { id: 'call-1', data: { activityId: 'call-1' } };
let notifications;
let listener;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  NativeModules.NotifeeApiModule.getInitialNotification.mockClear();
  notifications = createNativeNotifications();
  listener = jest.fn();
});

function emitEvent(type, detail) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
}

it.each([
  [{ activityId: 'call-1' }, 'call-1'],
  [{}, null],
])('reports a press with the data %j as %j', (data, expectedActivityId) => {
  notifications.subscribeToPresses(listener);

  emitEvent(EventType.PRESS, { notification: { ...notification, data } });

  expect(listener.mock.calls).toEqual([[expectedActivityId]]);
});

it('ignores a dismissal', () => {
  notifications.subscribeToPresses(listener);

  emitEvent(EventType.DISMISSED, { notification });

  expect(listener).not.toHaveBeenCalled();
});

it('reports a press from before the UI was mounted once', () => {
  emitEvent(EventType.PRESS, { notification });

  const unsubscribe = notifications.subscribeToPresses(listener);
  unsubscribe();
  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['call-1']]);
});

describe('the press that launched the Android app', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is reported to the first subscriber', async () => {
    notifications.subscribeToPresses(listener);

    await waitUntil(() => listener.mock.calls.length > 0);

    expect(listener.mock.calls).toEqual([['call-1']]);
  });

  it('is not read again for a later subscriber', () => {
    const unsubscribe = notifications.subscribeToPresses(listener);
    unsubscribe();

    notifications.subscribeToPresses(listener);

    expect(
      NativeModules.NotifeeApiModule.getInitialNotification,
    ).toHaveBeenCalledTimes(1);
  });
});
