import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

async function openFromContactsTab(buttonName, options) {
  const testApp = await createTestApp(options);
  await renderTestApp(testApp);
  await pressText('Contacts');
  await pressButton(buttonName);
  return testApp;
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('names the person who already has the typed number', async () => {
  await openFromContactsTab('New lead', {
    contacts: [buildContact({ phone: '+12025550142' })],
  });

  await typeText('Work phone', '202-555-0142');

  expect(
    await screen.findByText('This number already belongs to Priya Raman.'),
  ).toBeOnTheScreen();
});

it('fills the form from a phone contact', async () => {
  await openFromContactsTab('New lead');

  await pressButton('From phone contacts');
  await pressButton(/Felix Navarro/);

  expect(await screen.findByLabelText('Mobile phone')).toHaveDisplayValue(
    '(628) 555-0197',
  );
});

it('keeps typed text that the phone contact has no value for', async () => {
  await openFromContactsTab('New lead');
  await typeText('Company', 'Verran');

  await pressButton('From phone contacts');
  await pressButton(/June Whitlock/);

  expect(await screen.findByLabelText('Company')).toHaveDisplayValue('Verran');
});

it("clears a phone contact's values when another one is chosen", async () => {
  await openFromContactsTab('New lead');
  await pressButton('From phone contacts');
  await pressButton(/Felix Navarro/);

  await pressButton('From phone contacts');
  await pressButton(/June Whitlock/);

  expect(await screen.findByLabelText('Company')).toHaveDisplayValue('');
});

it('deletes the photo when a scanned lead is abandoned', async () => {
  const testApp = await openFromContactsTab('Scan card');
  await pressButton('Take photo');
  await screen.findByText('Filled in from the card');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(async () =>
    expect(await testApp.cardImages.listImagePaths()).toEqual([]),
  );
});

it('retakes the photo without a question when nothing was typed', async () => {
  await openFromContactsTab('Scan card');
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});

it('asks before a retake discards typed text', async () => {
  await openFromContactsTab('Scan card');
  await pressButton('Take photo');
  await typeText('Notes', 'Met at the expo');

  await pressButton('Retake');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers manual entry for an unreadable card', async () => {
  const testApp = await openFromContactsTab('Scan card');
  act(() => testApp.camera.store.setState({ cardName: 'Unreadable' }));

  await pressButton('Take photo');
  await pressButton('Type details');

  expect(await screen.findByText('Card photo attached')).toBeOnTheScreen();
});

it('logs a note that was typed before the lead was created from the call', async () => {
  const testApp = await createTestApp();
  await captureTestCall(testApp, { phone: '+12025550142' });
  testApp.notifications.pressNotification(
    testApp.notifications.store.getState().shown[0],
  );
  await renderTestApp(testApp);
  await typeText('Note', 'Wants a quote');

  await pressButton('Create lead');
  await typeText('Last name', 'Lindqvist');
  await typeText('Company', 'Verran');
  await pressButton('Save lead');
  await screen.findByRole('button', { name: 'Change' });
  await pressButton(/^Save$/);

  await waitFor(() =>
    expect(testApp.account.listRecords('activity')).toMatchObject([
      { subject: 'Call with Lindqvist', body: 'Wants a quote' },
    ]),
  );
  await act(() => testApp.waitUntilSynced());
});
