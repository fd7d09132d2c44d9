import {
  buildCallFields,
  buildLeadFields,
  buildTaskFields,
  MINUTE_MS,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';

let backend;
let crm;
let user;
let leadId;
let leadCrmId;

beforeAll(async () => {
  backend = await startMemoryBackend();
});
// Every test starts with a lead whose create response was lost.
beforeEach(async () => {
  ({ user, crm } = await backend.connectNewUser());
  crm.dropNextResponse('contacts.create');
  leadId = await user.createRecord('contact', buildLeadFields());
  await user.waitUntilIdle();
  leadCrmId = crm.contacts.listRows()[0].crmId;
});
afterAll(() => backend.close());

describe('a pull before the first retry', () => {
  it('links the lead and adds no copy', async () => {
    expect((await user.pullFromCrm()).contacts).toMatchObject([
      { id: leadId, logState: 'logged' },
    ]);
  });

  it('removes the lead when someone has deleted it meanwhile', async () => {
    crm.contacts.deleteRow(leadCrmId);

    expect((await user.pullFromCrm()).contacts).toMatchObject([
      { deleted: true },
    ]);
  });

  it('adds no copy when the lookup fails once', async () => {
    crm.failNext('contacts.recoverCreate', 'transient');

    expect((await user.pullFromCrm()).contacts).toHaveLength(1);
  });
});

it('completes a pull although the lookup fails every time', async () => {
  crm.failNext('contacts.recoverCreate', 'transient', 10);
  await backend.advanceClock(MINUTE_MS);
  await user.waitUntilIdle();
  crm.tasks.insertRow(buildTaskFields());

  expect((await user.pullFromCrm()).tasks).toHaveLength(1);
});

describe('a retry after a pull has stored a copy of the lead', () => {
  let copy;

  beforeEach(async () => {
    crm.failNext('contacts.recoverCreate', 'rejected');
    copy = (await user.pullFromCrm()).contacts.at(-1);
  });

  async function retryLead() {
    await user.http.post('/retry', {});
    return user.waitUntilIdle();
  }

  it('creates no second CRM record', async () => {
    await retryLead();

    expect(crm.contacts.listRows()).toHaveLength(1);
  });

  it('replaces the copy with the lead', async () => {
    expect((await retryLead()).contacts).toMatchObject([
      { id: copy.id, deleted: true, mergedIntoId: leadId },
      { id: leadId, crmId: leadCrmId, logState: 'logged' },
    ]);
  });

  it('keeps an edit of the copy', async () => {
    await user.patchRecord('contact', copy, { title: 'Director' });
    await user.pullFromCrm();

    expect((await retryLead()).contacts.at(-1)).toMatchObject({
      id: leadId,
      title: 'Director',
    });
  });

  it('sends an edit of the copy that was still unsent', async () => {
    crm.failNext('contacts.update', 'transient');
    await user.patchRecord('contact', copy, { title: 'Director' });
    await user.waitUntilIdle();

    await retryLead();

    expect(crm.contacts.listRows()).toMatchObject([
      { fields: { title: 'Director' } },
    ]);
  });

  it('moves a call from the copy to the lead', async () => {
    await user.createRecord(
      'activity',
      buildCallFields({ contactId: copy.id }),
    );

    expect((await retryLead()).activities).toMatchObject([
      { contactId: leadId, logState: 'logged' },
    ]);
  });
});
