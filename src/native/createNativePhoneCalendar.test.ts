import { buildEvent } from '../../dev/testing/agendaBuilders';
import { createNativePhoneCalendar } from './createNativePhoneCalendar';

const RANGE = { start: new Date('2026-01-14'), end: new Date('2029-01-14') };
const CALENDARS = [
  { id: 'holidays', allowsModifications: false, isPrimary: true },
  { id: 'family', allowsModifications: true, isPrimary: false },
  { id: 'default', allowsModifications: true, isPrimary: true },
];
const PERSONAL_ENTRY = {
  id: 'personal',
  title: 'Dentist',
  description: null,
  calendar: CALENDARS[2],
};
const event = { ...buildEvent(), userId: 'user-1' };

function createTestCalendar(platform, initialEntries = []) {
  const entriesById = new Map(initialEntries.map(entry => [entry.id, entry]));
  let lastId = 0;
  const library = {
    findCalendars: async () => CALENDARS,
    fetchAllEvents: async () => [...entriesById.values()],
    findEventById: async id => entriesById.get(id) ?? null,
    removeEvent: async id => entriesById.delete(id),
    async saveEvent(title, { id, calendarId, ...details }) {
      if (id) {
        // As on Android, an update of a deleted entry succeeds without effect.
        Object.assign(entriesById.get(id) ?? {}, { title, ...details });
        return id;
      }
      const newId = String(++lastId);
      const calendar = CALENDARS.find(candidate => candidate.id === calendarId);
      entriesById.set(newId, { id: newId, title, calendar, ...details });
      return newId;
    },
  };
  return {
    phoneCalendar: createNativePhoneCalendar(library, platform),
    listEntries: () => [...entriesById.values()],
  };
}

it.each([
  [
    'android',
    {
      startDate: '2026-09-24T00:00:00.000Z',
      endDate: '2026-09-25T00:00:00.000Z',
      timeZone: 'UTC',
    },
  ],
  [
    'ios',
    {
      startDate: '2026-09-24T07:00:00.000Z',
      endDate: '2026-09-25T06:59:59.000Z',
    },
  ],
])(
  'keeps an all-day event on its day on %s',
  async (platform, expectedTimes) => {
    const { phoneCalendar, listEntries } = createTestCalendar(platform);

    await phoneCalendar.saveCopy(
      buildEvent({ isAllDay: true, start: '2026-09-24', end: '2026-09-24' }),
      null,
    );

    expect(listEntries()).toMatchObject([{ allDay: true, ...expectedTimes }]);
  },
);

it('writes to the primary one of the writable calendars', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('android');

  await phoneCalendar.saveCopy(event, null);

  expect(listEntries()).toMatchObject([{ calendar: { id: 'default' } }]);
});

it.each(['android', 'ios'])(
  'lists only the copies of userId on %s',
  async platform => {
    const { phoneCalendar } = createTestCalendar(platform, [PERSONAL_ENTRY]);
    await phoneCalendar.saveCopy({ ...event, userId: 'user-2' }, null);

    await phoneCalendar.saveCopy(event, null);

    expect(await phoneCalendar.listCopies('user-1', RANGE)).toEqual([
      { deviceEventId: '2', eventId: event.id },
    ]);
  },
);

it('clears the location of an existing copy', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('ios');
  const deviceEventId = await phoneCalendar.saveCopy(
    { ...event, location: 'Dock 4' },
    null,
  );

  await phoneCalendar.saveCopy(event, deviceEventId);

  expect(listEntries()).toMatchObject([{ id: '1', location: '' }]);
});

it('replaces a copy whose event becomes all-day', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('ios');
  const deviceEventId = await phoneCalendar.saveCopy(event, null);

  await phoneCalendar.saveCopy(
    { ...event, isAllDay: true, start: '2027-01-14', end: '2027-01-14' },
    deviceEventId,
  );

  expect(listEntries()).toMatchObject([{ id: '2', allDay: true }]);
});

it('creates a new copy when deviceEventId was deleted', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('android');

  await phoneCalendar.saveCopy(event, 'deleted');

  expect(listEntries()).toMatchObject([{ id: '1', title: 'Contract review' }]);
});

it('leaves a copy in a calendar that has become read-only', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('ios');
  const deviceEventId = await phoneCalendar.saveCopy(event, null);
  listEntries()[0].calendar = CALENDARS[0];

  await phoneCalendar.removeCopy({ deviceEventId, eventId: event.id });

  expect(listEntries()).toHaveLength(1);
});

it('never changes a personal entry that has the id of a former copy', async () => {
  const { phoneCalendar, listEntries } = createTestCalendar('android', [
    { ...PERSONAL_ENTRY },
  ]);

  await phoneCalendar.saveCopy(event, 'personal');
  await phoneCalendar.removeCopy({
    deviceEventId: 'personal',
    eventId: event.id,
  });

  expect(listEntries().map(entry => entry.title)).toEqual([
    'Dentist',
    'Contract review',
  ]);
});
