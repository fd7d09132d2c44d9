import fc from 'fast-check';
import { readCards } from '../../../dev/testing/businessCards/readCards';
import { parseBusinessCard } from './parseBusinessCard';

function parseLines(lines, regionCode = 'US') {
  return parseBusinessCard(
    lines.map(text => ({ text })),
    regionCode,
  );
}

it.each(readCards('development'))(
  'reads a card with $description',
  ({ ocrLines, regionCode, expected }) => {
    expect(parseBusinessCard(ocrLines, regionCode)).toEqual(expected);
  },
);

// docs/contacts-and-leads.md reports this figure. It stays meaningful only while no rule is written for these cards.
it('gets 344 of the 360 fields of the held-out cards right', () => {
  const results = readCards('heldOut').flatMap(
    ({ ocrLines, regionCode, expected }) =>
      Object.entries(parseBusinessCard(ocrLines, regionCode)).map(
        ([name, value]) => value === expected[name],
      ),
  );

  expect([results.filter(Boolean).length, results.length]).toEqual([344, 360]);
});

it.each([
  [['E: ivy.cole@tarn.example'], 'ivy.cole@tarn.example'],
  [['IVY.COLE@TARN.EXAMPLE'], 'ivy.cole@tarn.example'],
  [['ivy . cole @ tarn . example'], 'ivy.cole@tarn.example'],
  [['ivy@example,com'], 'ivy@example.com'],
  [['ivy.cole@', 'tarn.example'], 'ivy.cole@tarn.example'],
  [['202-555-0142 ivy@tarn.example www.tarn.example'], 'ivy@tarn.example'],
  [['ivy@tarnexample', 'www.tarn.example'], 'ivy@tarn.example'],
  [['ivy@tarnexample'], ''],
  [['Ivy Cole', 'ivy cole@tarn.example'], ''],
  [['@ivycole'], ''],
])('reads the email address in %j as %j', (lines, expected) => {
  expect(parseLines(lines).email).toBe(expected);
});

it.each([
  [['Tel/Fax 202-555-0142'], '+12025550142'],
  [['202-555-0141 (fax) 202-555-0142 (cell)'], '+12025550142'],
  [['202-555-0141 F'], ''],
  [['Fax: 202-555-0141 / 202-555-0143'], ''],
  [['202-555-0141', 'Fax'], ''],
  [['202-555-0141', 'Fax', '202-555-0142', 'Phone'], '+12025550142'],
  [['Suite 4 | 202-555-0141 fax'], ''],
  [['202-555-0141 fax | ivy@tarn.example'], ''],
  [['eFax 202-555-0141'], ''],
  [['Fax No.', '202-555-0141'], ''],
  [['Tel/Fax 202-555-0142 | E ivy@tarn.example'], '+12025550142'],
  [['800-555-0150', '202-555-0142'], '+12025550142'],
  [['202·555·0142'], '+12025550142'],
  [['Office 202-555-0142 ext. 12'], '+12025550142'],
  [['0171 3920042', 'www.example.de'], '+491713920042'],
  [['Tel 020 7946 0321', 'Fax +44 20 7946 0322'], '+442079460321'],
  [['Portland, OR 97201-1234'], ''],
])('reads the phone number in %j as %j', (lines, expected) => {
  expect(parseLines(lines).phone).toBe(expected);
});

it('leaves every field empty when the text is not a card', () => {
  expect(
    parseLines(['~ ll1', 'Thank you for visiting', 'TOTAL 14.50']),
  ).toEqual({
    firstName: '',
    lastName: '',
    company: '',
    title: '',
    phone: '',
    email: '',
  });
});

it('returns an E.164 number or none for any text', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.string(), fc.string({ unit: 'binary' }))),
      lines => {
        expect(parseLines(lines).phone).toMatch(/^(\+\d+)?$/);
      },
    ),
  );
});
