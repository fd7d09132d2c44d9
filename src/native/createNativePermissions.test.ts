import { NativeModules, Platform } from 'react-native';

// The library reads its native module when it is imported.
NativeModules.RNPermissions = { check: jest.fn() };
const { createNativePermissions } = require('./createNativePermissions');

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])(
  'reports microphone %j with speech recognition %j as %j',
  async (microphoneStatus, speechStatus, expectedState) => {
    NativeModules.RNPermissions.check
      .mockResolvedValueOnce(microphoneStatus)
      .mockResolvedValueOnce(speechStatus);

    expect(await createNativePermissions().checkPermission('microphone')).toBe(
      expectedState,
    );
  },
);

it('reports limited access to contacts as granted', async () => {
  NativeModules.RNPermissions.check.mockResolvedValueOnce('limited');

  expect(await createNativePermissions().checkPermission('contacts')).toBe(
    'granted',
  );
});

it('reports the call log as unavailable on iOS', async () => {
  expect(await createNativePermissions().checkPermission('callLog')).toBe(
    'unavailable',
  );
});

it.each([
  [28, 'android.permission.ACCESS_FINE_LOCATION'],
  [29, 'android.permission.ACCESS_BACKGROUND_LOCATION'],
])(
  'at Android API level %i, checks background location as %s',
  async (apiLevel, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await createNativePermissions().checkPermission('backgroundLocation');

    expect(NativeModules.RNPermissions.check).toHaveBeenLastCalledWith(
      expectedPermission,
    );
  },
);
