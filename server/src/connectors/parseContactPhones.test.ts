import { findCountryCode } from './findCountryCode.ts';
import { parseContactPhones } from './parseContactPhones.ts';

it.each([
  ['Österreich', '0660 5550142', '+436605550142'],
  ['Switzerland', '079 555 01 42', '+41795550142'],
  ['U.S.A.', '202-555-0142', '+12025550142'],
])('reads a number of a record in %s', (country, text, expectedE164) => {
  const phones = parseContactPhones(
    [{ label: 'mobile', text }],
    findCountryCode(country),
  );

  expect(phones).toMatchObject([{ e164: expectedE164 }]);
});

it('keeps a field that cannot be parsed as text', () => {
  expect(
    parseContactPhones([{ label: 'work', text: 'ask reception' }], 'US'),
  ).toEqual([
    { label: 'work', text: 'ask reception', e164: null, extension: null },
  ]);
});

it('lists a number that is in two fields once', () => {
  const phones = parseContactPhones(
    [
      { label: 'mobile', text: '+1 202 555 0142' },
      { label: 'work', text: '202-555-0142 / 202-555-0143' },
    ],
    'US',
  );

  expect(phones).toMatchObject([
    { label: 'mobile', e164: '+12025550142' },
    { label: 'work', e164: '+12025550143' },
  ]);
});
