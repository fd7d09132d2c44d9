import {
  getAllDayDates,
  getAllDayTimestamps,
  getDueTimestamp,
} from './calendarDates.ts';

it.each([
  ['America/Los_Angeles', '2027-01-01T20:00:00Z'],
  ['Pacific/Auckland', '2026-12-31T23:00:00Z'],
  ['Asia/Kolkata', '2027-01-01T06:30:00Z'],
])('writes a due date as noon in %s', (timeZone, expectedTimestamp) => {
  expect(getDueTimestamp('2027-01-01', timeZone)).toBe(expectedTimestamp);
});

it.each([
  ['Los Angeles, ending at midnight', '2026-09-24T07:00Z', '2026-09-25T07:00Z'],
  ['Los Angeles, ending at 23:59', '2026-09-24T07:00Z', '2026-09-25T06:59Z'],
  ['Los Angeles, without a duration', '2026-09-24T07:00Z', '2026-09-24T07:00Z'],
  ['Berlin', '2026-09-23T22:00Z', '2026-09-24T22:00Z'],
  ['Auckland', '2026-09-23T12:00Z', '2026-09-24T12:00Z'],
  ['Honolulu', '2026-09-24T10:00Z', '2026-09-25T10:00Z'],
])(
  'reads the date of an all-day appointment made in %s',
  (_origin, start, end) => {
    expect(
      getAllDayDates(new Date(start), new Date(end), 'America/Los_Angeles'),
    ).toEqual(['2026-09-24', '2026-09-24']);
  },
);

it.each([
  ['Pacific/Kiritimati', '2027-01-01'],
  ['Pacific/Pago_Pago', '2027-01-01'],
  ['Asia/Kathmandu', '2027-01-01'],
  // Daylight saving time skips midnight on this date.
  ['America/Santiago', '2026-09-06'],
])('reads back an all-day event written in %s on %s', (timeZone, date) => {
  const [start, end] = getAllDayTimestamps(date, date, timeZone);

  expect(getAllDayDates(new Date(start), new Date(end), timeZone)).toEqual([
    date,
    date,
  ]);
});
