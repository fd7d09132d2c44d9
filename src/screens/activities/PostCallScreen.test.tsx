import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard } from 'react-native';
import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  pressButton,
  pressControl,
  pressText,
} from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { UserError } from '../../domain/UserError';
import { recordCalls } from '../../usecases/calls/recordCalls';

const OWN_NUMBER = '+12025550142';
const SHARED_NUMBER = '+12025550110';
const noor = buildContact({
  firstName: 'Noor',
  lastName: 'Haddad',
  phone: SHARED_NUMBER,
});
const contacts = [
  buildContact({ phone: OWN_NUMBER }),
  noor,
  buildContact({ firstName: 'Wesley', lastName: 'Tran', phone: SHARED_NUMBER }),
];

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

function pressCallNotification({ notifications }) {
  notifications.pressNotification(notifications.store.getState().shown[0]);
}

/** Opens the prompt as a press on its notification does when the app is not running. */
async function openPrompt(phone) {
  const testApp = await createTestApp({ contacts });
  await captureTestCall(testApp, { phone });
  pressCallNotification(testApp);
  await renderTestApp(testApp);
  await screen.findByRole('button', { name: 'Change' });
  return testApp;
}

function recordCall({ clock, dependencies }, call) {
  return recordCalls(dependencies, [
    { rawNumber: OWN_NUMBER, startedAt: clock.getNow(), ...call },
  ]);
}

async function pressSave(testApp) {
  await pressButton('Save');
  await screen.findByText('Logged');
  await act(() => testApp.waitUntilSynced());
}

it('logs the call with the chosen outcome and the typed note', async () => {
  const testApp = await openPrompt(OWN_NUMBER);

  await pressControl('radio', 'Left voicemail');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Call back Friday ');
  await pressSave(testApp);

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { outcome: 'Left voicemail', body: 'Call back Friday' },
  ]);
});

it('logs a shared number on the chosen contact only', async () => {
  const testApp = await openPrompt(SHARED_NUMBER);

  await pressControl('radio', /Noor Haddad/);
  await pressSave(testApp);

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { contactId: noor.id, subject: 'Call with Noor Haddad' },
  ]);
});

it('asks for a contact before saving a shared number', async () => {
  await openPrompt(SHARED_NUMBER);

  await pressButton('Save');

  expect(
    await screen.findByText('Choose who this call was with.'),
  ).toBeOnTheScreen();
});

it('logs the direction and duration that the phone did not report', async () => {
  const testApp = await createTestApp({ contacts });
  await recordCall(testApp, { direction: null, durationSec: null });
  await renderTestApp(testApp);
  await pressText('Review');

  await pressText('Incoming');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '4');
  await pressSave(testApp);

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { direction: 'in', durationSec: 240 },
  ]);
});

it('disables Save while dictation is recording', async () => {
  await openPrompt(OWN_NUMBER);

  await pressButton('Hold to talk');

  expect(
    await screen.findByRole('button', { name: 'Save', disabled: true }),
  ).toBeOnTheScreen();
});

it('says on iOS that leaving the app logs the call', async () => {
  const testApp = await createTestApp({ contacts, platform: 'ios' });
  await recordCall(testApp, { direction: 'out', durationSec: 120 });

  await renderTestApp(testApp);

  expect(
    await screen.findByText('Logs in 10 min or when you leave the app'),
  ).toBeOnTheScreen();
});

it('asks before closing with an unsaved note', async () => {
  await openPrompt(OWN_NUMBER);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Unsaved');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('announces a validation error to screen readers', async () => {
  await openPrompt(SHARED_NUMBER);

  await pressText('Save');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Choose who this call was with.', { queue: true });
});

it('hides "Don’t log" while the keyboard is open', async () => {
  await openPrompt(OWN_NUMBER);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(screen.queryByText('Don’t log')).toBeNull();
});

it('hides the form from screen readers while the contact picker is open', async () => {
  await openPrompt(OWN_NUMBER);

  await pressText('Change');

  expect(screen.queryByText('Log this call')).toBeNull();
});

it('removes an open sheet when a notification opens the prompt', async () => {
  const testApp = await createTestApp({ contacts });
  await captureTestCall(testApp, { phone: OWN_NUMBER });
  await renderTestApp(testApp);
  await pressButton('Add');
  await screen.findByText('Scan card');

  await act(async () => pressCallNotification(testApp));

  expect(screen.queryByText('Scan card')).toBeNull();
});

it('closes the keyboard so that it does not cover the message of a failed save', async () => {
  const { dependencies } = await openPrompt(OWN_NUMBER);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  dependencies.notifications.cancelNotification = () =>
    Promise.reject(new UserError('Try again.'));

  await pressText('Save');

  await screen.findByText('Try again.');
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('opens a sheet over an earlier message', async () => {
  await openPrompt(OWN_NUMBER);
  await pressText('Don’t log');
  await screen.findByText('Undo');

  await pressButton('Add');

  expect(screen.queryByText('Undo')).toBeNull();
});
