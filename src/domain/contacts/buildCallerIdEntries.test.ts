import { buildCallerIdEntries } from './buildCallerIdEntries';

const buildNumber = (e164, name = 'Priya Raman', company = 'Halden') => ({
  e164,
  name,
  company,
});

it('lists each number once, in numeric order', () => {
  const { entries } = buildCallerIdEntries(
    ['+442079460142', '+12025550142', '+442079460142', '+4930231250'].map(
      e164 => buildNumber(e164),
    ),
  );

  expect(entries.map(entry => entry.digits)).toEqual([
    '4930231250',
    '12025550142',
    '442079460142',
  ]);
});

it.each([
  ['Ana · Halden', ['Ana'], ['Halden']],
  ['Ana', ['Ana'], [null]],
  ['Ana · Halden', ['Ana', 'Ana'], ['Halden', 'Halden Inc.']],
  ['Halden', ['Ana', 'Ben'], ['Halden', 'Halden']],
  ['Ana or Ben', ['Ana', 'Ben'], ['Halden', 'Verran']],
  ['Ana or 2 others', ['Ana', 'Ben', 'Cy'], [null, null, null]],
  ['Ana Ruiz · R&D Labs', ['Ana\tRuiz'], ['R&D\r\nLabs']],
])('returns the label %j for %j at %j', (expectedLabel, names, companies) => {
  const { entries } = buildCallerIdEntries(
    names.map((name, index) =>
      buildNumber('+12025550142', name, companies[index]),
    ),
  );

  expect(entries[0].label).toBe(expectedLabel);
});

it.each([
  [['+541155550142']],
  [['+5491155550142']],
  [['+541155550142', '+5491155550142']],
])('lists the Argentine number %j with and without the 9', e164s => {
  const { entries } = buildCallerIdEntries(
    e164s.map(e164 => buildNumber(e164)),
  );

  expect(entries.map(entry => entry.digits)).toEqual([
    '541155550142',
    '5491155550142',
  ]);
});

it('omits the numbers after the first 50,000', () => {
  const { entries, omittedCount } = buildCallerIdEntries(
    Array.from({ length: 50_002 }, (_description, index) =>
      buildNumber(`+${12025599999 - index}`),
    ),
  );

  expect([entries.length, entries[0].digits, omittedCount]).toEqual([
    50_000,
    '12025550000',
    2,
  ]);
});
