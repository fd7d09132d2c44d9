import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { getRouteSince } from '../../repositories/locationPointRepository';
import { refreshPermissions } from '../permissions/refreshPermissions';
import { updateUserSettings } from '../settings/updateUserSettings';
import { syncWithServer } from '../sync/runSyncCycle';
import { updateLocationTracking } from './updateLocationTracking';

const buildFix = (lat, accuracyM = 10) => ({ lat, lng: -122.4, accuracyM });

/** The time is 11:00, and the first point is recorded at latitude 37.1. */
async function createTrackingApp(settings = {}) {
  const testApp = await createTestApp();
  testApp.geolocation.setFix(buildFix(37.1));
  await updateUserSettings(testApp.dependencies, {
    bgLocation: true,
    ...settings,
  });
  await testApp.waitUntilSynced();
  return testApp;
}

async function listRouteLatitudes({ dependencies, database }) {
  await updateLocationTracking(dependencies);
  return (await getRouteSince(database, '2000')).map(point => point.lat);
}

it('does not track by default', async () => {
  const { locationTracker } = await createTestApp();

  expect(locationTracker.isTracking()).toBe(false);
});

it.each([
  ['08:00', '18:00', [8, 9, 10, 11, 12, 13, 14, 15, 16, 17]],
  ['22:00', '03:00', [0, 1, 2, 22, 23]],
  ['21:00', '00:00', [21, 22, 23]],
])('uses GPS only from %s to %s', async (start, end, expectedHours) => {
  const { clock, locationTracker } = await createTrackingApp({
    workHours: { start, end },
  });

  const trackedHours = new Set();
  for (let hourCount = 0; hourCount < 24; hourCount++) {
    clock.advance(HOUR_MS);
    if (locationTracker.isTracking()) {
      trackedHours.add(clock.getNow().getHours());
    }
  }

  expect(trackedHours).toEqual(new Set(expectedHours));
});

it.each([
  { bgLocation: false },
  { workHours: { start: '14:00', end: '20:00' } },
])(
  'stops GPS after the change %j without waiting for a sync',
  async changes => {
    const { dependencies, locationTracker } = await createTrackingApp();

    const isTracking = await dependencies.runWithSyncLock(async () => {
      await updateUserSettings(dependencies, changes);
      // Waits for the integration update that the change has started.
      await dependencies.runWithIntegrationLock(async () => {});
      return locationTracker.isTracking();
    });

    expect(isTracking).toBe(false);
  },
);

it('stops GPS when the entitlement ends', async () => {
  const testApp = await createTrackingApp();
  testApp.account.entitlement = {
    ...testApp.account.entitlement,
    state: 'expired',
  };

  await syncWithServer(testApp.dependencies);

  expect(testApp.locationTracker.isTracking()).toBe(false);
});

it('stops GPS when the permission is revoked', async () => {
  const testApp = await createTrackingApp();
  testApp.permissions.setPermission('backgroundLocation', 'blocked');

  await refreshPermissions(testApp.dependencies);
  await updateLocationTracking(testApp.dependencies);

  expect(testApp.locationTracker.isTracking()).toBe(false);
});

it('moves points from the tracker to the route in time order', async () => {
  const testApp = await createTrackingApp();
  testApp.clock.advance(MINUTE_MS);
  testApp.geolocation.setFix(buildFix(37.2));

  expect(await listRouteLatitudes(testApp)).toEqual([37.1, 37.2]);
  expect(await testApp.locationTracker.listPoints()).toEqual([]);
});

it('omits a point with a poor fix from the route', async () => {
  const testApp = await createTrackingApp();

  testApp.geolocation.setFix(buildFix(37.2, 1500));

  expect(await listRouteLatitudes(testApp)).toEqual([37.1]);
});

it('discards a point that the system recorded after work hours', async () => {
  const testApp = await createTrackingApp();
  testApp.clock.advance(7 * HOUR_MS + 10 * MINUTE_MS);

  testApp.locationTracker.recordPoint();

  expect(await listRouteLatitudes(testApp)).toEqual([37.1]);
});

it.each([
  [29, [37.1]],
  [31, []],
])('after %i days keeps the points %j', async (dayCount, expectedLatitudes) => {
  const testApp = await createTrackingApp();
  testApp.geolocation.setFix(null);

  testApp.clock.advance(dayCount * DAY_MS);

  expect(await listRouteLatitudes(testApp)).toEqual(expectedLatitudes);
});

it('does not import a point that is older than 30 days', async () => {
  const testApp = await createTrackingApp();
  testApp.geolocation.setFix(buildFix(37.2));
  testApp.geolocation.setFix(null);

  testApp.clock.advance(31 * DAY_MS);
  await syncWithServer(testApp.dependencies);

  expect(await getRouteSince(testApp.database, '2000')).toEqual([]);
});

it('sends no point to the server', async () => {
  const testApp = await createTrackingApp();
  testApp.geolocation.setFix(buildFix(37.2));

  await syncWithServer(testApp.dependencies);

  expect(JSON.stringify(testApp.backend.requests)).not.toContain('-122.4');
});
