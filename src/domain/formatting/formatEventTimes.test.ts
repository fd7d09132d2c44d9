import { createFormatter } from './createFormatter';
import { formatEventTimes } from './formatEventTimes';

const NOW = new Date('2027-01-14T11:00');

it.each([
  [false, '2027-01-14T09:30', '2027-01-14T10:30', 'Today, 9:30 – 10:30 AM'],
  [false, '2027-01-14T11:30', '2027-01-14T13:00', 'Today, 11:30 AM – 1:00 PM'],
  [false, '2027-01-14T09:30', '2027-01-14T09:30', 'Today, 9:30 AM'],
  [
    false,
    '2027-01-14T22:00',
    '2027-01-15T02:00',
    'Today, 10:00 PM – Tomorrow, 2:00 AM',
  ],
  [true, '2027-01-19', '2027-01-19', 'Tue, Jan 19, all day'],
  [true, '2027-01-14', '2027-01-19', 'Today – Tue, Jan 19, all day'],
])(
  'formats isAllDay=%s from %s to %s as "%s"',
  (isAllDay, start, end, expectedText) => {
    const text = formatEventTimes(
      { isAllDay, start, end },
      createFormatter({ languageTag: 'en-US', uses24HourClock: false }),
      NOW,
    );

    // Some ICU versions put a narrow no-break space before "AM".
    expect(text.replace(/\s/g, ' ')).toBe(expectedText);
  },
);
