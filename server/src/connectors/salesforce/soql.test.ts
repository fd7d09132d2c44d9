import { formatSoqlLiteral } from './soql.ts';

it.each([
  ["O'Brien", String.raw`'O\'Brien'`],
  [String.raw`\' OR Name != '`, String.raw`'\\\' OR Name != \''`],
  ['a\r\n\tb', String.raw`'a\r\n\tb'`],
  ['<b>"100%"</b>', `'<b>"100%"</b>'`],
  [new Date('2027-01-14T19:36:05.789Z'), '2027-01-14T19:36:05Z'],
  [null, 'null'],
])('formats %j as %s', (value, expectedLiteral) => {
  expect(formatSoqlLiteral(value)).toBe(expectedLiteral);
});
