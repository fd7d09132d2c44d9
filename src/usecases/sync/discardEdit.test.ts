import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { findQueuedWrite } from '../../repositories/writeQueueRepository';
import { queueUpdate } from '../../sync/queueWrites';
import { commitWrites } from './commitWrites';
import { discardEdit } from './discardEdit';

const contact = buildContact({ title: 'Buyer' });
let testApp;

function editTitle(title) {
  return commitWrites(testApp.dependencies, transaction =>
    queueUpdate(transaction, 'contact', contact.id, { title }),
  );
}

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
  testApp.backend.failNext(400, /^PATCH \/contacts/);
  await editTitle('Director');
  await testApp.waitUntilSynced();
});

it('keeps the edit when the discard request fails', async () => {
  testApp.backend.failNext(503, /^POST \/discard/);

  await expect(
    discardEdit(testApp.dependencies, contact.id),
  ).rejects.toMatchObject({ kind: 'transient' });

  expect(await findQueuedWrite(testApp.database, contact.id)).toMatchObject({
    edit: { changes: { title: 'Director' } },
  });
});

it('sends an edit that is saved during the discard request', async () => {
  await Promise.all([
    discardEdit(testApp.dependencies, contact.id),
    editTitle('Owner'),
  ]);
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('contact')).toMatchObject([
    { title: 'Owner' },
  ]);
});
