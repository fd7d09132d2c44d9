import { getDueGroup } from './getDueGroup';

it.each([
  ['2026-03-09', 'Overdue'],
  ['2026-03-10', 'Today'],
  ['2026-03-11', 'Upcoming'],
  [null, 'No date'],
])(
  'groups %s under %s when the UTC date is already tomorrow',
  (dueDate, expectedGroup) => {
    expect(getDueGroup(dueDate, new Date('2026-03-10T17:30-07:00'))).toBe(
      expectedGroup,
    );
  },
);
