import { buildEvent } from '../../../dev/testing/agendaBuilders';
import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listActivities } from '../../repositories/activityRepository';
import { countContacts } from '../../repositories/contactRepository';
import { updateAddressBook } from '../addressBook/updateAddressBook';
import { runBackgroundTask } from '../app/runBackgroundTask';
import { scanCard } from '../cardScans/scanCard';
import { createNote } from '../notes/createNote';
import { getUserSettings } from '../settings/getUserSettings';
import { updateUserSettings } from '../settings/updateUserSettings';
import { deleteAccount } from './deleteAccount';
import { prepareSignOut, signOut } from './signOut';

const phone = '+12025550142';
const contact = buildContact({ phone, lastName: 'Okonkwo' });
const ALL_DATA_LOCATIONS = [
  'contacts',
  'activities',
  'accountSettings',
  'phoneSettings',
  'cardImages',
  'callerId',
  'notifications',
  'addressBook',
  'phoneCalendar',
  'locationTracker',
  'route',
];
let testApp;
let dependencies;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
  dependencies = testApp.dependencies;
});

/** Names each part of the phone that holds something of the first user. */
async function listDataLocations() {
  await dependencies.runWithAddressBookLock(async () => {});
  const hasDataByLocation = {
    contacts: (await countContacts(testApp.database)) > 0,
    activities: (await listActivities(testApp.database, 'all', 10)).length > 0,
    accountSettings: getUserSettings(dependencies).bgLocation,
    phoneSettings:
      dependencies.settingsStore.getState().privateExcludedNumbers.length > 0,
    cardImages: (await testApp.cardImages.listImagePaths()).length > 0,
    callerId: testApp.callDirectory.findLabel(phone) !== null,
    notifications: testApp.notifications.store.getState().shown.length > 0,
    addressBook: (await testApp.addressBook.listEntries()).some(
      entry => entry.lastName === 'Okonkwo',
    ),
    phoneCalendar: testApp.phoneCalendar.store.getState().entries.length > 0,
    locationTracker:
      testApp.locationTracker.isTracking() ||
      (await testApp.locationTracker.listPoints()).length > 0,
    route:
      (await testApp.database.query('SELECT 1 FROM location_points')).length >
      0,
  };
  return ALL_DATA_LOCATIONS.filter(name => hasDataByLocation[name]);
}

describe('on a phone that uses every feature', () => {
  beforeEach(async () => {
    testApp.account.putRecord('event', buildEvent());
    await dependencies.settingsStore.saveSettings({
      copyContactsToPhone: true,
      copyEventsToCalendar: true,
      privateExcludedNumbers: ['+12025550199'],
    });
    await updateUserSettings(dependencies, { bgLocation: true });
    await testApp.waitUntilSynced();
    await updateAddressBook(dependencies);
    await captureTestCall(testApp, { phone });
    await scanCard(dependencies, await testApp.camera.capturePhoto());
    testApp.locationTracker.recordPoint();
  });

  it('removes everything at sign-out, even when the server does not answer', async () => {
    testApp.backend.selectFault = () => 'timeout';

    await signOut(dependencies);

    expect(await listDataLocations()).toEqual([]);
  });

  it('shows a second user nothing of the first', async () => {
    await signOut(dependencies);

    await testApp.signIn('other@example.com');
    await runBackgroundTask(dependencies);

    expect(await listDataLocations()).toEqual([]);
  });

  it('shows a second user nothing of a first whose session has just expired', async () => {
    testApp.backend.failNext(401);
    await Promise.allSettled([dependencies.backend.getAccount()]);

    await testApp.signIn('other@example.com');
    await runBackgroundTask(dependencies);

    expect(await listDataLocations()).toEqual([]);
  });

  it.each(['contacts', 'calendar'])(
    'removes the copies when the permission "%s" returns after a sign-out',
    async permissionName => {
      testApp.permissions.setPermission(permissionName, 'denied');
      await runBackgroundTask(dependencies);
      await signOut(dependencies);

      testApp.permissions.setPermission(permissionName, 'granted');
      await runBackgroundTask(dependencies);

      expect(await listDataLocations()).toEqual([]);
    },
  );

  it('removes everything when the account is deleted', async () => {
    await deleteAccount(dependencies);

    expect(await listDataLocations()).toEqual([]);
  });

  it('keeps everything when the server does not confirm the deletion', async () => {
    testApp.backend.failNext('timeout', /DELETE/);

    await expect(deleteAccount(dependencies)).rejects.toThrow(
      'can’t be reached',
    );

    expect(await listDataLocations()).toEqual(ALL_DATA_LOCATIONS);
  });
});

describe('prepareSignOut', () => {
  beforeEach(async () => {
    testApp.network.setOnline(false);
    await createNote(dependencies, {
      contactId: contact.id,
      body: 'Send a quote',
    });
    await updateUserSettings(dependencies, { autoLogCalls: false });
    await testApp.waitUntilSynced();
  });

  it('counts a queued write, a pending call and the changed settings when offline', async () => {
    await captureTestCall(testApp, { phone });

    expect(await prepareSignOut(dependencies)).toBe(3);
  });

  it('sends the queue and the changed settings', async () => {
    testApp.network.setOnline(true);

    expect(await prepareSignOut(dependencies)).toBe(0);
    expect(testApp.account.user.settings.autoLogCalls).toBe(false);
  });
});
