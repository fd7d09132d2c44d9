import { createNativeSpeechRecognizer } from './createNativeSpeechRecognizer';

/** Returns the phrases that a listener holds after iOS has reported `results` as [text, isFinal]. */
async function listPhrases(results) {
  const voice = { start: async () => {}, destroy: async () => {} };
  const phrases = [''];
  await createNativeSpeechRecognizer(voice, 'ios').startSession({}, event => {
    phrases[phrases.length - 1] = event.text;
    if (event.type === 'final') {
      phrases.push('');
    }
  });
  for (const [text, isFinal] of results) {
    voice.onSpeechResults({ value: [text] });
    voice.onSpeechRecognized({ isFinal });
  }
  return phrases.filter(Boolean);
}

it('starts a phrase when iOS restarts its text after a pause', async () => {
  expect(
    await listPhrases([
      ['No', true],
      ['Not yet', false],
    ]),
  ).toEqual(['No', 'Not yet']);
});

it('continues the phrase when iOS extends its text after a pause', async () => {
  expect(
    await listPhrases([
      ['Needs forty units.', true],
      ['Needs forty units, deliver', false],
    ]),
  ).toEqual(['Needs forty units, deliver']);
});

it('does not repeat a phrase that the last result only punctuates', async () => {
  expect(
    await listPhrases([
      ['Needs forty units', true],
      ['', false],
      ['Needs forty units.', true],
    ]),
  ).toEqual(['Needs forty units.']);
});
