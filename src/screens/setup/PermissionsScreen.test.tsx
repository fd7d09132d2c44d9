import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

async function openPermissions(platform = 'android') {
  const testApp = await createTestApp({ platform, permissionState: 'denied' });
  await testApp.dependencies.settingsStore.saveSettings({
    hasFinishedSetup: false,
  });
  await renderTestApp(testApp);
  return testApp;
}

it.each([
  ['android', 'Allow: Call log'],
  ['ios', 'Settings: Call directory'],
])('has the rows of %s', async (platform, callRowLabel) => {
  await openPermissions(platform);

  const buttons = screen.getAllByLabelText(/^(Allow|Settings): /);

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Allow: Contacts',
    'Allow: Calendar',
    callRowLabel,
    'Allow: Notifications',
    'Allow: Microphone',
    'Allow: Camera',
    'Allow: Location',
    'Allow: Background location',
  ]);
});

it('continues with every row skipped', async () => {
  await openPermissions();

  await pressText('Continue');

  expect(await screen.findByText('More')).toBeOnTheScreen();
});

it('starts recording when background location is allowed', async () => {
  const testApp = await openPermissions();

  await pressButton('Allow: Background location');
  await act(() => testApp.waitUntilSynced());

  expect(testApp.locationTracker.isTracking()).toBe(true);
});
