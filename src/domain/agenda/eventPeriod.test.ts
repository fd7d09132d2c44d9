import { getDefaultEventStart, movePeriod } from './eventPeriod';

it('keeps the duration when the start moves', () => {
  const period = {
    isAllDay: false,
    start: new Date('2027-01-14T09:00'),
    end: new Date('2027-01-14T10:30'),
  };

  expect(movePeriod(period, new Date('2027-01-14T23:00')).end).toEqual(
    new Date('2027-01-15T00:30'),
  );
});

it('keeps the day count when an all-day event moves onto a 23-hour day', () => {
  const period = {
    isAllDay: true,
    start: new Date('2027-01-14T22:30'),
    end: new Date('2027-01-15T23:30'),
  };

  expect(movePeriod(period, new Date('2027-03-13T22:30')).end).toEqual(
    new Date('2027-03-14T23:30'),
  );
});

it.each([
  ['2027-01-14', '2027-01-14T11:20', '2027-01-14T12:00'],
  ['2027-01-14', '2027-01-14T23:20', '2027-01-14T23:00'],
  ['2027-01-19', '2027-01-14T11:20', '2027-01-19T09:00'],
])(
  'returns for day=%s and now=%s the default start %s',
  (day, now, expectedStart) => {
    expect(getDefaultEventStart(day, new Date(now))).toEqual(
      new Date(expectedStart),
    );
  },
);
