import { getTranscriptText, revisePhrase } from './transcript';

it.each([
  ['', 'Needs forty', 'Needs forty'],
  ['Met Priya.', 'Needs forty', 'Met Priya. Needs forty'],
  ['Met Priya. ', ' Needs forty ', 'Met Priya. Needs forty'],
  ['Agenda:\n', 'Pricing', 'Agenda:\nPricing'],
  ['Met Priya', '. Needs forty', 'Met Priya. Needs forty'],
  ['Discount of', '.5 percent', 'Discount of .5 percent'],
])('joins %j and %j as %j', (committedText, phrase, expectedText) => {
  const transcript = revisePhrase({ committedText, partialText: '' }, phrase);

  expect(getTranscriptText(transcript)).toBe(expectedText);
});

it('keeps partialText when a result is empty', () => {
  const transcript = revisePhrase(
    { committedText: '', partialText: 'Needs' },
    '',
  );

  expect(transcript.partialText).toBe('Needs');
});
