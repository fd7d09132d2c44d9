import { listWeekDays } from './listWeekDays';

it.each([
  ['US', [10, 11, 12, 13, 14, 15, 16]],
  ['DE', [11, 12, 13, 14, 15, 16, 17]],
  ['EG', [9, 10, 11, 12, 13, 14, 15]],
])(
  'starts the week on the first weekday of region %s',
  (regionCode, expectedDates) => {
    expect(
      listWeekDays('2027-01-14', regionCode).map(day => day.getDate()),
    ).toEqual(expectedDates);
  },
);
