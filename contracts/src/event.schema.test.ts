import { findEventTimeIssue } from './event.schema.ts';

const START = '2027-01-14T17:00:00.000Z';

it.each([
  ['sfCloud', false, START, START],
  ['sfCloud', false, START, '2027-01-28T17:00:00.000Z'],
  ['sfCloud', true, '2027-01-14', '2027-01-14'],
  ['sfCloud', true, '2027-01-14', '2027-01-27'],
  ['dynCloud', false, START, '2027-01-24T17:00:00.000Z'],
])(
  'accepts in %s isAllDay=%s from %s to %s',
  (crmType, isAllDay, start, end) => {
    expect(findEventTimeIssue({ isAllDay, start, end }, crmType)).toBeNull();
  },
);

it.each([
  [false, START, '2027-01-14T16:59:00.000Z'],
  [true, '2027-01-14', '2027-01-13'],
])(
  'refuses an end before the start when isAllDay=%s',
  (isAllDay, start, end) => {
    expect(findEventTimeIssue({ isAllDay, start, end }, 'sfCloud')).toEqual({
      field: 'end',
      message: 'The end can’t be before the start.',
    });
  },
);

it.each([
  [
    'sfCloud',
    false,
    START,
    '2027-01-28T17:01:00.000Z',
    'An event in Salesforce can last at most 14 days.',
  ],
  [
    'sfCloud',
    true,
    '2027-01-14',
    '2027-01-28',
    'An event in Salesforce can last at most 14 days.',
  ],
  [
    'dynOnPrem',
    false,
    START,
    '2027-01-24T17:01:00.000Z',
    'An event in Dynamics 365 can last at most 10 days.',
  ],
])(
  'refuses in %s the duration of isAllDay=%s from %s to %s',
  (crmType, isAllDay, start, end, message) => {
    expect(findEventTimeIssue({ isAllDay, start, end }, crmType)).toEqual({
      field: 'end',
      message,
    });
  },
);

it.each([
  [true, START, 'Use a date without a time for an all-day event.'],
  [false, '2027-01-14', 'Use a date and a time in whole minutes.'],
  [
    false,
    '2027-01-14T17:00:30.000Z',
    'Use a date and a time in whole minutes.',
  ],
])('refuses with isAllDay=%s the start %s', (isAllDay, start, message) => {
  expect(
    findEventTimeIssue({ isAllDay, start, end: start }, 'sfCloud'),
  ).toEqual({ field: 'start', message });
});
