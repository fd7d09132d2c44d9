import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { getUserSettings } from '../../usecases/settings/getUserSettings';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp();
  await renderTestApp(testApp);
  fireEvent.press(screen.getByText('More'));
  fireEvent.press(await screen.findByText('Work hours'));
  await screen.findByText('Save');
});

async function saveEnd(timeOfDay) {
  fireEvent.press(screen.getByLabelText(/^End: /));
  fireEvent.changeText(screen.getByLabelText('System time picker'), timeOfDay);
  fireEvent.press(screen.getByText('Done'));
  await act(async () => fireEvent.press(screen.getByText('Save')));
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
  fireEvent.press(screen.getByRole('switch', { name: 'Background location' }));

  expect(
    await screen.findByText(/can drain your battery heavily/),
  ).toBeOnTheScreen();
  expect(testApp.locationTracker.isTracking()).toBe(false);
});
