import { range } from 'es-toolkit';
import { v4 as uuidv4 } from 'uuid';
import { buildCallFields, buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { createLead } from '../contacts/createLead';
import { syncWithServer } from '../sync/runSyncCycle';
import { setAddressBookCopying } from './setAddressBookCopying';
import { updateAddressBook } from './updateAddressBook';

const PERSONAL_NAMES = ['Navarro', 'Whitlock'];
const priya = buildContact({
  phone: '+12025550142',
  updatedAt: '2021-01-01T00:00:00.000Z',
});
const noor = buildContact({
  firstName: 'Noor',
  lastName: 'Haddad',
  phone: '+12025550110',
});

async function setCopying(testApp, isEnabled) {
  await setAddressBookCopying(testApp.dependencies, isEnabled);
  await updateAddressBook(testApp.dependencies);
}

async function createCopyingApp(contacts = [priya, noor]) {
  const testApp = await createTestApp({ contacts });
  await setCopying(testApp, true);
  return testApp;
}

async function syncAndCopy(testApp) {
  await syncWithServer(testApp.dependencies);
  // Waits for the update that the sync has started.
  await testApp.dependencies.runWithAddressBookLock(async () => {});
}

function listLastNames(testApp) {
  return testApp.addressBook.store
    .getState()
    .entries.map(entry => entry.lastName);
}

it('does not read the address book until copying is turned on', async () => {
  const testApp = await createTestApp({ contacts: [priya] });
  const listEntries = jest.spyOn(testApp.addressBook, 'listEntries');

  await syncAndCopy(testApp);

  expect(listEntries).not.toHaveBeenCalled();
});

it('copies each person who has a number or an email address', async () => {
  const testApp = await createCopyingApp([
    priya,
    buildContact({ lastName: 'Unreachable' }),
  ]);

  expect(listLastNames(testApp)).toEqual([...PERSONAL_NAMES, 'Raman']);
});

it('writes nothing for a change that the copy does not show', async () => {
  const testApp = await createCopyingApp([priya]);
  testApp.account.putRecord('contact', {
    id: priya.id,
    address: '480 Alder Street',
  });

  await syncAndCopy(testApp);

  expect(testApp.addressBook.store.getState().writeCount).toBe(1);
});

it('replaces a changed number in the same entry', async () => {
  const testApp = await createCopyingApp([priya]);
  const { id } = (await testApp.addressBook.listEntries())[2];
  testApp.account.putRecord('contact', { id: priya.id, phones: noor.phones });

  await syncAndCopy(testApp);

  expect((await testApp.addressBook.listEntries()).slice(2)).toMatchObject([
    { id, phones: [{ label: 'mobile', number: '+12025550110' }] },
  ]);
});

it('removes the copy of a deleted contact', async () => {
  const testApp = await createCopyingApp();
  testApp.account.putRecord('contact', { id: priya.id, deleted: true });

  await syncAndCopy(testApp);

  expect(listLastNames(testApp)).toEqual([...PERSONAL_NAMES, 'Haddad']);
});

it('removes only its copies when turned off', async () => {
  const testApp = await createCopyingApp();

  await setCopying(testApp, false);

  expect(listLastNames(testApp)).toEqual(PERSONAL_NAMES);
});

it("removes the previous organization's copies", async () => {
  const testApp = await createCopyingApp([priya]);
  testApp.account.connection = { ...testApp.account.connection, id: uuidv4() };
  testApp.account.putRecord('contact', { id: priya.id, deleted: true });
  testApp.account.putRecord('contact', noor);

  await syncAndCopy(testApp);

  expect(listLastNames(testApp)).toEqual([...PERSONAL_NAMES, 'Haddad']);
});

it('does not copy someone whom the user has saved with the same name and number', async () => {
  const testApp = await createCopyingApp([
    buildContact({
      firstName: 'Felix',
      lastName: 'Navarro',
      phone: '+16285550197',
    }),
  ]);

  expect(testApp.addressBook.store.getState().writeCount).toBe(0);
});

it('does not copy someone without a number whom the user has saved with the same name and email', async () => {
  const testApp = await createCopyingApp([
    buildContact({
      firstName: 'Felix',
      lastName: 'Navarro',
      emails: ['Felix@Bayline.example'],
    }),
  ]);

  expect(testApp.addressBook.store.getState().writeCount).toBe(0);
});

async function editCopy({ addressBook }, changes) {
  const copy = (await addressBook.listEntries()).at(-1);
  const editedCopy = { ...copy, ...changes };
  await addressBook.updateEntry(copy.id, editedCopy);
  return editedCopy;
}

describe.each([
  [
    'a number',
    {
      phones: [
        { label: 'mobile', number: '+12025550142' },
        { label: 'home', number: '(202) 555-0177' },
      ],
    },
  ],
  ['an email address', { emails: ['priya@home.example'] }],
  ['a note', { hasOtherDetails: true }],
])("a copy that holds %s of the user's", (_description, changes) => {
  it('is kept when copying is turned off', async () => {
    const testApp = await createCopyingApp([priya]);
    const entry = await editCopy(testApp, changes);

    await setCopying(testApp, false);

    expect(await testApp.addressBook.listEntries()).toContainEqual(entry);
  });

  it('is neither overwritten nor copied again when the contact changes', async () => {
    const testApp = await createCopyingApp([priya]);
    const entry = await editCopy(testApp, changes);
    testApp.account.putRecord('contact', { id: priya.id, phones: noor.phones });

    await syncAndCopy(testApp);

    expect((await testApp.addressBook.listEntries()).slice(2)).toEqual([entry]);
  });
});

it('removes a copy whose number the phone has only formatted', async () => {
  const testApp = await createCopyingApp([priya]);
  await editCopy(testApp, {
    phones: [{ label: 'Mobile', number: '+1 (202) 555-0142' }],
  });

  await setCopying(testApp, false);

  expect(listLastNames(testApp)).toEqual(PERSONAL_NAMES);
});

it('adds no second copy after a reinstall', async () => {
  const { entries } = (await createCopyingApp()).addressBook.store.getState();
  const reinstalledApp = await createTestApp({ contacts: [priya, noor] });
  reinstalledApp.addressBook.store.setState({ entries });

  await setCopying(reinstalledApp, true);

  expect(listLastNames(reinstalledApp)).toEqual([
    ...PERSONAL_NAMES,
    'Raman',
    'Haddad',
  ]);
});

describe('while the first write has not returned', () => {
  let testApp;

  beforeEach(async () => {
    testApp = await createTestApp({ contacts: [priya, noor] });
    const { addEntry } = testApp.addressBook;
    const firstWrite = new Promise(resolve => {
      jest
        .spyOn(testApp.addressBook, 'addEntry')
        .mockImplementationOnce(fields => {
          resolve(addEntry(fields));
          return new Promise(() => {});
        });
    });
    await setAddressBookCopying(testApp.dependencies, true);
    await firstWrite;
  });

  it('a sync finishes', async () => {
    await createLead(testApp.dependencies, { lastName: 'Lindqvist' });
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('contact')).toHaveLength(3);
  });

  it('a restart completes the copies without a duplicate', async () => {
    await syncAndCopy(await testApp.restart());

    expect(listLastNames(testApp)).toEqual([
      ...PERSONAL_NAMES,
      'Raman',
      'Haddad',
    ]);
  });
});

it('continues after a failed write and repeats it at the next sync', async () => {
  const testApp = await createTestApp({ contacts: [priya, noor] });
  jest
    .spyOn(testApp.addressBook, 'addEntry')
    .mockRejectedValueOnce(new Error('Storage is full'));
  await setAddressBookCopying(testApp.dependencies, true);

  await syncAndCopy(testApp);

  expect(testApp.reportedErrors.splice(0)).toHaveLength(1);
  expect(listLastNames(testApp)).toEqual([
    ...PERSONAL_NAMES,
    'Haddad',
    'Raman',
  ]);
});

it('copies the 2,000 most recently active people', async () => {
  const newerContacts = range(2000).map(() =>
    buildContact({
      lastName: 'Newer',
      phone: '+12025550100',
      updatedAt: '2026-01-01T00:00:00.000Z',
    }),
  );
  const testApp = await createTestApp({
    contacts: [priya, noor, ...newerContacts],
  });
  testApp.account.putRecord('activity', {
    ...buildCallFields({ contactId: noor.id }),
    id: uuidv4(),
  });
  await syncWithServer(testApp.dependencies);
  const addEntry = jest
    .spyOn(testApp.addressBook, 'addEntry')
    .mockResolvedValue();

  await setCopying(testApp, true);

  expect(addEntry.mock.calls.map(([fields]) => fields.lastName)).toEqual([
    'Haddad',
    ...Array(1999).fill('Newer'),
  ]);
});

describe('when copying is turned on during a first sync', () => {
  let testApp;

  beforeEach(async () => {
    testApp = await createTestApp({ contacts: [priya], isSignedIn: false });
    testApp.account.connection.lastSyncAt = null;
    await testApp.signIn();
    await setCopying(testApp, true);
  });

  it('copies nothing while the list is incomplete', () => {
    expect(listLastNames(testApp)).toEqual(PERSONAL_NAMES);
  });

  it('copies the contacts when that sync ends with an empty page', async () => {
    testApp.account.connection.lastSyncAt = '2027-01-14T19:00:00.000Z';

    await syncAndCopy(testApp);

    expect(listLastNames(testApp)).toEqual([...PERSONAL_NAMES, 'Raman']);
  });
});
