import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';

const priya = buildContact();

// Jest's default fontScale of 2 would replace the large talk button with the inline one.
beforeAll(() =>
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  }),
);

async function openNoteScreen() {
  const testApp = await createTestApp({ contacts: [priya] });
  await renderTestApp(testApp);
  await pressText('Open contacts');
  await pressText('Priya Raman');
  await pressText('Note');
  await screen.findByText('Change');
  return testApp;
}

function speakWords({ speechRecognizer }, words) {
  return act(async () => {
    await waitUntil(() => speechRecognizer.store.getState().isListening);
    speechRecognizer.speakWords(words);
  });
}

it('saves a note that was dictated between two taps', async () => {
  const testApp = await openNoteScreen();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Met on site.');

  await pressButton('Hold to talk');
  await speakWords(testApp, 'Needs forty units');
  await pressButton('Tap to stop');
  await pressButton('Save note');
  await screen.findByText('Logged');
  await act(() => testApp.waitUntilSynced());

  expect(testApp.account.listRecords('activity')).toMatchObject([
    {
      kind: 'note',
      contactId: priya.id,
      subject: 'Note about Priya Raman',
      body: 'Met on site. Needs forty units',
    },
  ]);
});

it("shows the note's text on its contact's page", async () => {
  const testApp = await openNoteScreen();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Opening two clinics');

  await pressButton('Save note');
  await act(() => testApp.waitUntilSynced());

  expect(await screen.findByText('Opening two clinics')).toBeOnTheScreen();
});

it('stops recording and keeps the text when the app goes to the background', async () => {
  const testApp = await openNoteScreen();
  await pressButton('Hold to talk');
  await speakWords(testApp, 'Needs forty');

  await act(async () => testApp.lifecycle.setState('background'));

  expect(testApp.speechRecognizer.store.getState().isListening).toBe(false);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Needs forty');
});

it('says at once how many characters are past the limit', async () => {
  await openNoteScreen();

  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(5012));

  expect(
    await screen.findByText('Use at most 5,000 characters. Remove 12 to save.'),
  ).toBeOnTheScreen();
});
