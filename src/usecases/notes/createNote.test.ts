import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { syncWithServer } from '../sync/runSyncCycle';
import { createNote } from './createNote';

it('logs a note on the contact that its lead became while it was written', async () => {
  const lead = buildContact({ crmKind: 'lead' });
  const contact = buildContact();
  const testApp = await createTestApp({ contacts: [lead, contact] });
  testApp.account.putRecord('contact', {
    id: lead.id,
    deleted: true,
    mergedIntoId: contact.id,
  });
  await syncWithServer(testApp.dependencies);

  await createNote(testApp.dependencies, {
    contactId: lead.id,
    body: 'Needs forty units',
  });
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { contactId: contact.id },
  ]);
});
