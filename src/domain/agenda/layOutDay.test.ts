import fc from 'fast-check';
import { layOutDay } from './layOutDay';

const DAY = '2027-01-14';

function buildEvent(startTime, endTime) {
  return {
    isAllDay: false,
    start: `${DAY}T${startTime}-08:00`,
    end: `${DAY}T${endTime}-08:00`,
  };
}

function listColumns(events) {
  return layOutDay(DAY, events).blocks.map(
    block => `${block.columnIndex + 1} of ${block.columnCount}`,
  );
}

it('puts overlapping events side by side', () => {
  expect(
    listColumns([buildEvent('13:30', '15:00'), buildEvent('14:00', '15:00')]),
  ).toEqual(['1 of 2', '2 of 2']);
});

it('gives consecutive events the full width', () => {
  expect(
    listColumns([buildEvent('09:00', '10:00'), buildEvent('10:00', '11:00')]),
  ).toEqual(['1 of 1', '1 of 1']);
});

it('reuses a column whose event has ended', () => {
  expect(
    listColumns([
      buildEvent('09:00', '12:00'),
      buildEvent('09:30', '10:30'),
      buildEvent('11:00', '12:00'),
    ]),
  ).toEqual(['1 of 2', '2 of 2', '2 of 2']);
});

it.each([
  ['09:00', '09:00', 540, 570],
  ['23:55', '23:59', 1410, 1440],
])(
  'draws %s to %s as 30 minutes within the day',
  (startTime, endTime, startMinute, endMinute) => {
    expect(
      layOutDay(DAY, [buildEvent(startTime, endTime)]).blocks,
    ).toMatchObject([{ startMinute, endMinute }]);
  },
);

it.each([
  ['2027-01-14', 1320, 1440],
  ['2027-01-15', 0, 120],
])('clips an overnight event to %s', (day, startMinute, endMinute) => {
  const event = {
    isAllDay: false,
    start: '2027-01-14T22:00-08:00',
    end: '2027-01-15T02:00-08:00',
  };

  expect(layOutDay(day, [event]).blocks).toMatchObject([
    { startMinute, endMinute },
  ]);
});

it('moves a timed event that covers the whole day to allDayEvents', () => {
  const event = {
    isAllDay: false,
    start: '2027-01-13T09:00-08:00',
    end: '2027-01-15T17:00-08:00',
  };

  expect(layOutDay(DAY, [event])).toMatchObject({
    allDayEvents: [event],
    blocks: [],
  });
});

it.each([
  ['2027-03-14', 23, [0, 1, 3, 4]],
  ['2027-11-07', 25, [0, 1, 1, 2]],
])('gives %s %i hours', (day, hourCount, firstHours) => {
  const hours = layOutDay(day, []).hourStarts.map(time => time.getHours());

  expect([hours.length, hours.slice(0, 4)]).toEqual([hourCount, firstHours]);
});

it.each([
  ['2027-03-14', '2027-03-14T09:00-07:00', 480],
  ['2027-11-07', '2027-11-07T09:00-08:00', 600],
])('positions 09:00 on %s by elapsed time', (day, start, startMinute) => {
  expect(
    layOutDay(day, [{ isAllDay: false, start, end: start }]).blocks,
  ).toMatchObject([{ startMinute }]);
});

it('never draws one block over another', () => {
  const eventArbitrary = fc
    .tuple(fc.nat(1439), fc.nat(300))
    .map(([startMinute, durationMinutes]) => ({
      isAllDay: false,
      start: new Date(2027, 0, 14, 0, startMinute).toISOString(),
      end: new Date(
        2027,
        0,
        14,
        0,
        startMinute + durationMinutes,
      ).toISOString(),
    }));
  const isCovering = (first, second) =>
    first !== second &&
    first.startMinute < second.endMinute &&
    second.startMinute < first.endMinute &&
    (first.columnIndex === second.columnIndex ||
      first.columnCount !== second.columnCount);

  fc.assert(
    fc.property(fc.array(eventArbitrary), events => {
      const { blocks } = layOutDay(DAY, events);
      expect(
        blocks.filter(first =>
          blocks.some(second => isCovering(first, second)),
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});
