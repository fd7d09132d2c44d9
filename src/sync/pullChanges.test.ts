import { buildContact, buildEventFields } from '../../dev/testing/builders';
import { captureTestCall } from '../../dev/testing/captureTestCall';
import { createTestApp } from '../../dev/testing/createTestApp';
import { findActivity } from '../repositories/activityRepository';
import { countContacts, findContact } from '../repositories/contactRepository';
import { findEvent } from '../repositories/eventRepository';
import { findOldestOpenNotice } from '../repositories/noticeRepository';
import { listQueuedWrites } from '../repositories/writeQueueRepository';
import { commitWrites } from '../usecases/sync/commitWrites';
import { runSyncCycle } from '../usecases/sync/runSyncCycle';
import { queueCreate, queueDelete, queueUpdate } from './queueWrites';

const contact = buildContact({ phone: '+12025550142' });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

async function pullServerChange(values) {
  testApp.account.putRecord('contact', { id: contact.id, ...values });
  await runSyncCycle(testApp.dependencies);
}

it("sends the previous sync's cursor, also after a restart", async () => {
  const restartedApp = await testApp.restart();

  await runSyncCycle(restartedApp.dependencies);

  expect(testApp.backend.requests.at(-1)).toEqual({
    line: 'GET /sync',
    values: { since: 1 },
  });
});

it('delivers every record in the pull after an interrupted one', async () => {
  testApp.account.pageSize = 2;
  Array.from({ length: 5 }, () =>
    testApp.account.putRecord('contact', buildContact()),
  );
  testApp.backend.selectFault = request =>
    request.values.since === 3 ? 'timeout' : undefined;
  await runSyncCycle(testApp.dependencies);
  testApp.backend.selectFault = () => undefined;

  await runSyncCycle(testApp.dependencies);

  expect(await countContacts(testApp.database)).toBe(6);
});

it('moves a pending call to the contact that its lead was converted into', async () => {
  const call = await captureTestCall(testApp, { phone: '+12025550142' });
  const newContact = buildContact();
  testApp.account.putRecord('contact', newContact);

  await pullServerChange({ deleted: true, mergedIntoId: newContact.id });

  expect((await findActivity(testApp.database, call.id)).contactId).toBe(
    newContact.id,
  );
});

describe('with an unsent edit', () => {
  beforeEach(async () => {
    testApp.backend.failNext(500, /^PATCH/);
    await commitWrites(testApp.dependencies, transaction =>
      queueUpdate(transaction, 'contact', contact.id, { title: 'Director' }),
    );
    await testApp.waitUntilSynced();
  });

  it('keeps the edited field and takes the others', async () => {
    await pullServerChange({ title: null, company: 'Halden Group' });

    expect(await findContact(testApp.database, contact.id)).toMatchObject({
      title: 'Director',
      company: 'Halden Group',
    });
  });

  it('removes a deleted record together with its queue row', async () => {
    await pullServerChange({ deleted: true });

    expect([
      await findContact(testApp.database, contact.id),
      await listQueuedWrites(testApp.database),
    ]).toEqual([null, []]);
  });

  it('tells the user that the edit of a deleted record was not saved', async () => {
    await pullServerChange({ deleted: true });

    expect((await findOldestOpenNotice(testApp.database)).message).toBe(
      '“Priya Raman” was deleted in your CRM, so your change wasn’t saved.',
    );
  });
});

describe('a write that the server refuses because the event has become read-only', () => {
  const id = '0b9c1f0e-6a52-4c55-9d0b-0d6f0e3f7a11';

  async function commitAndSync(work) {
    await commitWrites(testApp.dependencies, work);
    await testApp.waitUntilSynced();
  }

  describe.each([
    [
      'an edit',
      transaction => queueUpdate(transaction, 'event', id, { title: 'Edited' }),
      '“Edited” can now only be changed in your CRM, so your change wasn’t saved.',
    ],
    [
      'a delete',
      transaction => queueDelete(transaction, 'event', id),
      '“Contract review” can only be deleted in your CRM.',
    ],
  ])('as %s', (_description, queueWrite, expectedMessage) => {
    beforeEach(async () => {
      await commitAndSync(transaction =>
        queueCreate(transaction, 'event', id, buildEventFields()),
      );
      testApp.account.putRecord('event', { id, readOnlyReason: 'recurring' });
      testApp.backend.failNext(400);
      await commitAndSync(queueWrite);
    });

    it('is undone', async () => {
      expect(await findEvent(testApp.database, id)).toMatchObject({
        title: 'Contract review',
        logState: 'logged',
      });
    });

    it('leaves the queue', async () => {
      expect(await listQueuedWrites(testApp.database)).toEqual([]);
    });

    it('is reported to the user', async () => {
      expect((await findOldestOpenNotice(testApp.database)).message).toBe(
        expectedMessage,
      );
    });
  });
});
