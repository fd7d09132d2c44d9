import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  pressButton,
  pressControl,
  pressText,
} from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { getUserSettings } from '../../usecases/settings/getUserSettings';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp();
  await renderTestApp(testApp);
  await pressText('More');
  await pressText('Work hours');
  await screen.findByText('Save');
});

async function saveEnd(timeOfDay) {
  await pressButton(/^End: /);
  fireEvent.changeText(screen.getByLabelText('System time picker'), timeOfDay);
  await pressText('Done');
  await pressText('Save');
  await act(() => testApp.waitUntilSynced());
}

it('saves work hours that cross midnight', async () => {
  await saveEnd('02:00');

  expect(getUserSettings(testApp.dependencies).workHours).toEqual({
    start: '08:00',
    end: '02:00',
  });
});

it('refuses an end that equals the start', async () => {
  await saveEnd('08:00');

  expect(
    screen.getByText('Choose an end that differs from the start.'),
  ).toBeOnTheScreen();
});

it('shows the battery warning before it starts tracking', async () => {
  await pressControl('switch', 'Background location');

  expect(
    await screen.findByText(/can drain your battery heavily/),
  ).toBeOnTheScreen();
  expect(testApp.locationTracker.isTracking()).toBe(false);
});
