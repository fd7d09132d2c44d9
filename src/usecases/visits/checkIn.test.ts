import {
  buildContact,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  findOpenVisit,
  listVisitsSince,
} from '../../repositories/visitRepository';
import { deleteActivity } from '../activities/deleteActivity';
import { syncWithServer } from '../sync/runSyncCycle';
import { checkIn } from './checkIn';
import { checkOut } from './checkOut';
import { findVisitTarget } from './findVisitTarget';

const POSITION = { lat: 37.7703, lng: -122.4071 };
const priya = buildContact({ lat: 37.7793, lng: -122.4071 });
const noor = buildContact({ firstName: 'Noor', lastName: 'Haddad' });

async function createCheckedInApp({ isOnline = true } = {}) {
  const testApp = await createTestApp({ contacts: [priya, noor] });
  testApp.network.setOnline(isOnline);
  await checkIn(testApp.dependencies, priya.id, POSITION);
  await testApp.waitUntilSynced();
  return testApp;
}

async function listSentActivities(testApp) {
  testApp.network.setOnline(true);
  await syncWithServer(testApp.dependencies);
  await testApp.waitUntilSynced();
  return testApp.account.listRecords('activity');
}

it('logs the visit with the user’s coordinates at check-in', async () => {
  const testApp = await createCheckedInApp();

  expect(await listSentActivities(testApp)).toMatchObject([
    {
      kind: 'visit',
      subject: 'Visit with Priya Raman',
      lat: 37.7703,
      lng: -122.4071,
      durationSec: null,
    },
  ]);
});

it.each([true, false])(
  'adds the duration to the same record after a restart (isOnline: %s)',
  async isOnline => {
    const testApp = await (await createCheckedInApp({ isOnline })).restart();
    testApp.clock.advance(45 * MINUTE_MS);

    await checkOut(testApp.dependencies);

    expect(await listSentActivities(testApp)).toMatchObject([
      { durationSec: 2700 },
    ]);
  },
);

it('closes the open visit at a check-in with another contact', async () => {
  const testApp = await createCheckedInApp();
  testApp.clock.advance(10 * MINUTE_MS);

  await checkIn(testApp.dependencies, noor.id, null);

  expect(await listSentActivities(testApp)).toMatchObject([
    { contactId: priya.id, durationSec: 600 },
    { contactId: noor.id, durationSec: null },
  ]);
});

it('ignores a second check-in with the same contact', async () => {
  const testApp = await createCheckedInApp();

  await checkIn(testApp.dependencies, priya.id, POSITION);

  expect(await listSentActivities(testApp)).toHaveLength(1);
});

it('deletes the visit together with its activity', async () => {
  const { dependencies, database } = await createCheckedInApp({
    isOnline: false,
  });
  const { activityId } = await findOpenVisit(database);

  await deleteActivity(dependencies, activityId);

  expect(await listVisitsSince(database, '2000')).toEqual([]);
});

it('logs no duration for a visit that was left open overnight', async () => {
  const testApp = await createCheckedInApp();
  testApp.clock.advance(14 * HOUR_MS);

  await checkOut(testApp.dependencies);

  expect(await listSentActivities(testApp)).toMatchObject([
    { durationSec: null },
  ]);
});

it('leaves one visit open after two simultaneous check-ins', async () => {
  const { dependencies, database } = await createTestApp({
    contacts: [priya, noor],
  });

  await Promise.all([
    checkIn(dependencies, priya.id, null),
    checkIn(dependencies, noor.id, null),
  ]);

  const visits = await listVisitsSince(database, '2000');
  expect(visits.filter(visit => !visit.checkOutAt)).toMatchObject([
    { contactId: noor.id },
  ]);
});

it('logs a duration of 0 when the clock went back', async () => {
  const testApp = await createCheckedInApp();
  testApp.clock.advance(-HOUR_MS);

  expect(await checkOut(testApp.dependencies)).toEqual({
    status: 'recorded',
    durationSec: 0,
  });
});

it('moves the open visit to the contact that its contact was merged into', async () => {
  const testApp = await createCheckedInApp();
  testApp.account.putRecord('contact', {
    id: priya.id,
    deleted: true,
    mergedIntoId: noor.id,
  });

  await syncWithServer(testApp.dependencies);

  expect(await findOpenVisit(testApp.database)).toMatchObject({
    contactId: noor.id,
  });
});

it('still offers the check-out when the contact was deleted', async () => {
  const testApp = await createCheckedInApp();
  testApp.account.putRecord('contact', { id: priya.id, deleted: true });

  await syncWithServer(testApp.dependencies);

  expect(await findVisitTarget(testApp.database, null, POSITION)).toMatchObject(
    {
      contact: null,
      openVisit: { checkOutAt: null },
    },
  );
});
