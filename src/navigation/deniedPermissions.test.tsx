import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../dev/testing/builders';
import { captureTestCall } from '../../dev/testing/captureTestCall';
import { createTestApp } from '../../dev/testing/createTestApp';
import { pressText } from '../../dev/testing/pressActions';
import { renderTestApp } from '../../dev/testing/renderTestApp';
import { createNote } from '../usecases/notes/createNote';

const contact = buildContact({ phone: '+12025550142' });

beforeEach(async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await captureTestCall(testApp, { phone: '+12025550199' });
  await createNote(testApp.dependencies, {
    contactId: contact.id,
    body: 'Send a quote',
  });
  await testApp.waitUntilSynced();
  for (const name of Object.keys(
    testApp.dependencies.permissionStore.getState(),
  )) {
    testApp.permissions.setPermission(name, 'blocked');
  }
  await renderTestApp(await testApp.restart());
});

async function pressButtons(tabName, buttonNames) {
  if (tabName !== 'Activity') {
    await pressText(tabName);
  }
  for (const name of buttonNames) {
    const [button] = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

it.each([
  [/^Call capture is off/, 'Activity', []],
  [/^Notifications are off/, 'Activity', []],
  [
    /^The microphone is off/,
    'Activity',
    [/Unknown number|555-0199/, 'Hold to talk'],
  ],
  [
    /^The microphone is off/,
    'Activity',
    ['Add', /Dictate note/, 'Hold to talk'],
  ],
  [/^The camera is off/, 'Contacts', ['Scan card']],
  [
    /^Allow access to your contacts/,
    'Contacts',
    ['New lead', 'From phone contacts'],
  ],
  [/^Location is off/, 'Contacts', [/Priya Raman/, /Check in/]],
  [/^Location is off/, 'Calendar', ['Visits map']],
  [/^Call capture is off/, 'More', [/Sync status/]],
])('says %s after %s and %s', async (expectedText, tabName, buttonNames) => {
  await pressButtons(tabName, buttonNames);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Edit note', 'Activity', [/Send a quote/, 'Edit']],
  ['Compose email', 'Activity', ['Add', /Compose email/]],
  ['Edit contact', 'Contacts', [/Priya Raman/, 'More actions', /Edit/]],
  ['Log a call', 'Contacts', [/Priya Raman/, 'More actions', /Log a call/]],
  ['New task', 'Tasks', ['New task']],
  ['New event', 'Calendar', ['New event']],
  ['Reconnect', 'More', ['Reconnect']],
  ['Subscription', 'More', [/Subscription/]],
  ['Never-logged numbers', 'More', [/Never-logged numbers/]],
  ['Work hours', 'More', [/Work hours/]],
  ['Caller ID', 'More', [/Caller ID status/]],
])('opens %s', async (title, tabName, buttonNames) => {
  await pressButtons(tabName, buttonNames);

  expect(
    await screen.findByRole('heading', { name: new RegExp(`^${title}`) }),
  ).toBeOnTheScreen();
});

it('lists every permission on More', async () => {
  await pressText('More');

  expect(screen.getAllByText(/ off$/).map(text => text.props.children)).toEqual(
    [
      'Contacts access is off',
      'Calendar access is off',
      'Call log is off',
      'Notifications are off',
      'Microphone is off',
      'Camera is off',
      'Location is off',
    ],
  );
});
