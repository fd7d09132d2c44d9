import { buildEvent } from '../../dev/testing/agendaBuilders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { listTableReads } from '../../dev/testing/listTableReads';
import { listDayEvents, saveEvents } from './eventRepository';

function buildTimedEvent(localStart, localEnd) {
  return buildEvent({
    start: new Date(localStart).toISOString(),
    end: new Date(localEnd).toISOString(),
  });
}

function buildAllDayEvent(start, end) {
  return buildEvent({ isAllDay: true, start, end });
}

it.each([
  [
    'an evening event',
    buildTimedEvent('2027-01-14T20:00', '2027-01-14T21:00'),
    [0, 1, 0],
  ],
  [
    'an overnight event',
    buildTimedEvent('2027-01-14T22:00', '2027-01-15T02:00'),
    [0, 1, 1],
  ],
  [
    'an event that ends at midnight',
    buildTimedEvent('2027-01-14T22:00', '2027-01-15T00:00'),
    [0, 1, 0],
  ],
  [
    'an event without duration at midnight',
    buildTimedEvent('2027-01-14T00:00', '2027-01-14T00:00'),
    [0, 1, 0],
  ],
  [
    'a 14-day event',
    buildTimedEvent('2026-12-31T00:30', '2027-01-14T00:30'),
    [1, 1, 0],
  ],
  [
    'a 15-day event',
    buildTimedEvent('2026-12-30T00:30', '2027-01-14T00:30'),
    [1, 1, 0],
  ],
  ['an all-day event', buildAllDayEvent('2027-01-14', '2027-01-14'), [0, 1, 0]],
  [
    'an all-day event of three months',
    buildAllDayEvent('2026-10-14', '2027-01-14'),
    [1, 1, 0],
  ],
])(
  'lists %s once on each of its local days',
  async (_description, event, expectedCounts) => {
    const { database } = await createTestApp();
    await saveEvents(database, [event]);

    const eventsByDay = await Promise.all(
      ['2027-01-13', '2027-01-14', '2027-01-15'].map(day =>
        listDayEvents(database, day),
      ),
    );

    expect(eventsByDay.map(events => events.length)).toEqual(expectedCounts);
  },
);

it('reads a day from two index ranges', async () => {
  const { database } = await createTestApp();

  expect(
    await listTableReads(database, 'events', reader =>
      listDayEvents(reader, '2027-01-14'),
    ),
  ).toEqual([
    'SEARCH events USING INDEX events_by_start (start>? AND start<?)',
    'SEARCH events USING INDEX events_long (end>?)',
  ]);
});
