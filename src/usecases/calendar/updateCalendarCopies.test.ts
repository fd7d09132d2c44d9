import { v4 as uuidv4 } from 'uuid';
import { buildEvent } from '../../../dev/testing/agendaBuilders';
import { DAY_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { updateAgendaItem } from '../agenda/agendaWrites';
import { syncWithServer } from '../sync/runSyncCycle';
import { setCalendarCopying } from './setCalendarCopying';
import { updateCalendarCopies } from './updateCalendarCopies';

const event = buildEvent();

function listTitles(testApp) {
  return testApp.phoneCalendar.store
    .getState()
    .entries.map(entry => entry.title);
}

async function pullEvent(testApp, values) {
  testApp.account.putRecord('event', values);
  await syncWithServer(testApp.dependencies);
}

function setCalendarState(
  { dependencies, phoneCalendar },
  { entries = [], ...state },
) {
  const userId = dependencies.authStore.getState().account.user.id;
  phoneCalendar.store.setState({
    ...state,
    entries: entries.map(entry => ({ userId, ...entry })),
  });
}

async function installAndEnableCopying(calendarState = {}) {
  const testApp = await createTestApp({ permissionState: 'denied' });
  setCalendarState(testApp, calendarState);
  await pullEvent(testApp, event);
  await setCalendarCopying(testApp.dependencies, true);
  return testApp;
}

/** Syncs once more, so that no scan is due and only a changed event starts an update. */
async function createCopyingApp() {
  const testApp = await installAndEnableCopying();
  await syncWithServer(testApp.dependencies);
  return testApp;
}

function buildEntry(overrides) {
  return { ...event, deviceEventId: uuidv4(), ...overrides };
}

it('copies nothing by default', async () => {
  const testApp = await createTestApp();

  await pullEvent(testApp, event);

  expect(listTitles(testApp)).toEqual([]);
});

it('updates the copy when the event changes in the CRM', async () => {
  const testApp = await createCopyingApp();

  await pullEvent(testApp, { id: event.id, title: 'Renewal' });

  expect(listTitles(testApp)).toEqual(['Renewal']);
});

it('updates the copy when the event is edited offline', async () => {
  const testApp = await createCopyingApp();
  testApp.network.setOnline(false);

  await updateAgendaItem(testApp.dependencies, 'event', event, {
    title: 'Renewal',
  });
  await testApp.waitUntilSynced();

  expect(listTitles(testApp)).toEqual(['Renewal']);
});

it('does not use the calendar when a pull changes no copied value', async () => {
  const testApp = await createCopyingApp();
  const calendarCheck = jest.spyOn(
    testApp.phoneCalendar,
    'hasWritableCalendar',
  );

  await pullEvent(testApp, { id: event.id, readOnlyReason: 'recurring' });

  expect(calendarCheck).not.toHaveBeenCalled();
});

it('reads only its state row when nothing has changed', async () => {
  const { dependencies, database } = await createCopyingApp();
  const query = jest.spyOn(database, 'query');

  await updateCalendarCopies(dependencies);

  expect(query.mock.calls).toEqual([['SELECT * FROM calendar_copy_state']]);
});

it.each([
  [
    'the event is deleted',
    testApp => pullEvent(testApp, { id: event.id, deleted: true }),
  ],
  [
    'the setting is turned off',
    testApp => setCalendarCopying(testApp.dependencies, false),
  ],
])('removes the copy when %s', async (_description, performAction) => {
  const testApp = await createCopyingApp();

  await performAction(testApp);

  expect(listTitles(testApp)).toEqual([]);
});

it('replaces the copies after a change of organization', async () => {
  const testApp = await createCopyingApp();
  testApp.account.connection.id = uuidv4();
  testApp.account.putRecord('event', { id: event.id, deleted: true });

  await pullEvent(testApp, buildEvent({ title: 'Onboarding' }));

  expect(listTitles(testApp)).toEqual(['Onboarding']);
});

it('leaves one current copy of each event after a reinstall', async () => {
  const entries = [
    buildEntry({ title: 'Old title' }),
    buildEntry({ id: uuidv4(), title: 'Cancelled' }),
  ];

  const testApp = await installAndEnableCopying({ entries });

  expect(listTitles(testApp)).toEqual(['Contract review']);
});

it('adds no copy after a reinstall while the calendar cannot be read', async () => {
  const testApp = await installAndEnableCopying({
    entries: [buildEntry({ title: 'Old title' })],
    readFault: 'error',
  });

  expect(listTitles(testApp)).toEqual(['Old title']);
  expect(testApp.reportedErrors.splice(0)).toContainEqual(
    new Error('The calendar could not be read'),
  );
});

it('leaves one copy after two syncs when a reinstalled app first reads an empty calendar', async () => {
  const testApp = await installAndEnableCopying({
    entries: [buildEntry()],
    readFault: 'emptyList',
  });
  testApp.phoneCalendar.store.setState({ readFault: 'none' });

  await syncWithServer(testApp.dependencies);

  expect(listTitles(testApp)).toEqual(['Contract review']);
});

it('keeps the copies of another user in a shared calendar', async () => {
  const entries = [
    buildEntry({ id: uuidv4(), userId: uuidv4(), title: 'Onboarding' }),
  ];

  const testApp = await installAndEnableCopying({ entries });

  expect(listTitles(testApp)).toEqual(['Onboarding', 'Contract review']);
});

it('stops copying as soon as the session ends', async () => {
  const testApp = await createCopyingApp();
  testApp.account.putRecord('event', buildEvent());
  testApp.phoneCalendar.store.subscribe(() =>
    testApp.dependencies.authStore.setState({ token: null }),
  );

  await pullEvent(testApp, buildEvent());

  // Of the two new events, only the first was copied.
  expect(listTitles(testApp)).toHaveLength(2);
});

it('adds no copy when the daily scan wrongly reads an empty calendar', async () => {
  const testApp = await createCopyingApp();
  testApp.phoneCalendar.store.setState({ readFault: 'emptyList' });

  testApp.clock.advance(DAY_MS);
  await syncWithServer(testApp.dependencies);

  expect(listTitles(testApp)).toEqual(['Contract review']);
});

it.each([
  ['deleted', []],
  ['duplicated', [buildEntry(), buildEntry()]],
])(
  'restores one copy the day after it was %s outside the app',
  async (_description, entries) => {
    const testApp = await createCopyingApp();
    setCalendarState(testApp, { entries });

    testApp.clock.advance(DAY_MS);
    await syncWithServer(testApp.dependencies);

    expect(listTitles(testApp)).toEqual(['Contract review']);
  },
);

it('finds a copy whose id was never stored', async () => {
  const testApp = await createCopyingApp();
  const { saveCopy } = testApp.phoneCalendar;
  testApp.phoneCalendar.saveCopy = async (...saveArguments) => {
    await saveCopy(...saveArguments);
    throw new Error('Interrupted');
  };
  await pullEvent(testApp, buildEvent({ title: 'Onboarding' }));
  testApp.phoneCalendar.saveCopy = saveCopy;

  await syncWithServer(testApp.dependencies);

  expect(listTitles(testApp)).toEqual(['Contract review', 'Onboarding']);
  expect(testApp.reportedErrors.splice(0)).toEqual([new Error('Interrupted')]);
});

it('refuses to turn on when the user denies calendar access', async () => {
  const testApp = await createTestApp({ permissionState: 'denied' });
  testApp.permissions.store.setState({ grantsRequests: false });

  await expect(setCalendarCopying(testApp.dependencies, true)).rejects.toThrow(
    'Allow calendar access',
  );
});

it('refuses to turn on when the phone has no writable calendar', async () => {
  await expect(
    installAndEnableCopying({ hasCalendarAccount: false }),
  ).rejects.toThrow('This phone has no calendar to copy to.');
});
