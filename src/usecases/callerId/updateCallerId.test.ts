import { buildContact, DAY_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listContactNumbers } from '../../repositories/callerIdRepository';
import { saveContacts } from '../../repositories/contactRepository';
import { updateUserSettings } from '../settings/updateUserSettings';
import { syncWithServer } from '../sync/runSyncCycle';
import { updateCallerId } from './updateCallerId';

const phone = '+12025550142';
const otherPhone = '+4930231250';
const contact = buildContact({ phone });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

async function pullContact(pulledContact) {
  testApp.account.putRecord('contact', pulledContact);
  await syncWithServer(testApp.dependencies);
}

it('writes the name and company after the first sync', () => {
  expect(testApp.callDirectory.store.getState().entries).toEqual([
    { digits: '12025550142', label: 'Priya Raman · Halden Medical Supply' },
  ]);
});

it('writes no names until the first sync is complete', async () => {
  testApp = await createTestApp({ contacts: [contact], isSignedIn: false });
  testApp.account.connection.lastSyncAt = null;

  await testApp.signIn();

  expect(testApp.callDirectory.store.getState().entries).toEqual([]);
});

it.each([
  [{ lastName: 'Shah' }, 'Priya Shah · Halden Medical Supply'],
  [{ company: null }, 'Priya Raman'],
  [{ phones: [{ ...contact.phones[0], e164: null }] }, null],
  [
    { phones: [{ ...contact.phones[0], extension: '136' }] },
    'Halden Medical Supply',
  ],
  [{ deleted: true }, null],
])('follows the pulled change %j', async (changes, expectedLabel) => {
  await pullContact({ ...contact, ...changes });

  expect(testApp.callDirectory.findLabel(phone)).toBe(expectedLabel);
});

it('adds a new contact', async () => {
  await pullContact(buildContact({ phone: otherPhone, company: null }));

  expect(testApp.callDirectory.findLabel(otherPhone)).toBe('Priya Raman');
});

it('identifies a contact’s second number', async () => {
  const phones = [
    ...contact.phones,
    { ...contact.phones[0], e164: otherPhone },
  ];

  await pullContact({ ...contact, company: null, phones });

  expect(testApp.callDirectory.findLabel(otherPhone)).toBe('Priya Raman');
});

it('gives the most recently updated contact priority', async () => {
  await pullContact(
    buildContact({ phone: otherPhone, updatedAt: '2026-01-01T00:00:00.000Z' }),
  );

  expect(await listContactNumbers(testApp.database)).toMatchObject([
    { e164: '+4930231250' },
    { e164: '+12025550142' },
  ]);
});

it('does not write again, even after a restart, when no name or number has changed', async () => {
  testApp.callDirectory.store.setState({ writeCount: 0 });
  testApp = await testApp.restart();

  await pullContact({ ...contact, title: 'Director' });

  expect(testApp.callDirectory.store.getState().writeCount).toBe(0);
});

it('writes a change that was stored during the previous write', async () => {
  await saveContacts(testApp.database, [{ ...contact, company: 'First' }]);
  const replaceEntries = async () => {
    await saveContacts(testApp.database, [{ ...contact, company: 'Second' }]);
    return null;
  };
  await updateCallerId({
    ...testApp.dependencies,
    callDirectory: { replaceEntries },
  });

  await updateCallerId(testApp.dependencies);

  expect(testApp.callDirectory.findLabel(phone)).toBe('Priya Raman · Second');
});

it('repeats a failed write at the next sync', async () => {
  testApp.callDirectory.store.setState({ errorCode: '102' });
  await pullContact({ ...contact, company: 'Verran' });
  testApp.callDirectory.store.setState({ errorCode: null });

  await syncWithServer(testApp.dependencies);

  expect(testApp.callDirectory.findLabel(phone)).toBe('Priya Raman · Verran');
});

it('empties the directory when the setting is turned off offline', async () => {
  testApp.network.setOnline(false);

  await updateUserSettings(testApp.dependencies, { callerId: false });
  await testApp.waitUntilSynced();

  expect(testApp.callDirectory.findLabel(phone)).toBeNull();
});

it('empties the directory when the trial has ended', async () => {
  testApp.clock.advance(31 * DAY_MS);

  await updateCallerId(testApp.dependencies);

  expect(testApp.callDirectory.findLabel(phone)).toBeNull();
});
