import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import {
  buildCallFields,
  buildLeadFields,
  buildTaskFields,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';

let backend;
let crm;
let user;

beforeAll(async () => {
  backend = await startMemoryBackend();
});
beforeEach(async () => {
  ({ user, crm } = await backend.connectNewUser());
});
afterAll(() => backend.close());

async function logCall(contactId = null) {
  await user.createRecord('activity', buildCallFields({ contactId }));
  return (await user.waitUntilIdle()).activities[0];
}

describe('while its lead is refused', () => {
  let lead;

  beforeEach(async () => {
    crm.failNext('contacts.create', 'rejected');
    await user.createRecord('contact', buildLeadFields());
    [lead] = (await user.waitUntilIdle()).contacts;
  });

  async function correctLead() {
    await user.patchRecord('contact', lead, { company: 'Corrected' });
    return user.waitUntilIdle();
  }

  it('a call waits without keeping the server busy', async () => {
    await logCall(lead.id);

    expect(await user.getSyncPage()).toMatchObject({
      isCrmBusy: false,
      activities: [{ logState: 'queued', attempts: 0 }],
    });
  });

  it('a call is sent once the lead is corrected', async () => {
    await logCall(lead.id);

    const { contacts } = await correctLead();

    expect(crm.activities.listRows()).toMatchObject([
      { fields: { contactId: contacts[0].crmId } },
    ]);
  });

  it('an edit that has failed once is sent once the lead is corrected', async () => {
    crm.tasks.insertRow(buildTaskFields());
    const [task] = (await user.pullFromCrm()).tasks;
    crm.failNext('tasks.read', 'transient');
    await user.patchRecord('task', task, { contactId: lead.id });
    await user.pullFromCrm();
    await backend.advanceClock(MINUTE_MS);
    await user.pullFromCrm();

    expect((await correctLead()).tasks).toMatchObject([{ logState: 'logged' }]);
  });

  it('a call asks for another contact once the lead is discarded', async () => {
    await logCall(lead.id);

    await user.deleteRecord('contact', lead.id);

    expect((await user.waitUntilIdle()).activities).toMatchObject([
      {
        logState: 'failed',
        error: 'This contact isn’t in Salesforce. Choose another contact.',
      },
    ]);
  });
});

it('gives a late call the person that replaced its contact', async () => {
  const crmId = crm.contacts.insertRow(buildLeadFields());
  const replacementCrmId = crm.contacts.insertRow(
    buildLeadFields({ crmKind: 'contact' }),
  );
  const [lead, replacement] = (await user.pullFromCrm()).contacts;
  crm.contacts.deleteRow(crmId, replacementCrmId);
  await user.pullFromCrm();

  expect(await logCall(lead.id)).toMatchObject({
    logState: 'logged',
    contactId: replacement.id,
  });
});

it('sends a call with its converted lead when the new contact has not been pulled', async () => {
  const leadCrmId = crm.contacts.insertRow(buildLeadFields());
  const [lead] = (await user.pullFromCrm()).contacts;
  crm.contacts.deleteRow(leadCrmId, randomUUID());
  await user.pullFromCrm();

  await logCall(lead.id);

  expect(crm.activities.listRows()).toMatchObject([
    { fields: { contactId: leadCrmId } },
  ]);
});

it('does not look for a create that the CRM has refused', async () => {
  crm.failNext('activities.create', 'rejected');
  await logCall();
  crm.operationNames.length = 0;

  await user.http.post('/retry', {});
  await user.waitUntilIdle();

  expect(crm.operationNames).toEqual(['activities.create']);
});

it('creates a call once when the claim of a killed process commits during the next attempt', async () => {
  crm.failNext('activities.create', 'transient');
  const call = await logCall();
  crm.runBeforeNextResponse('activities.recoverCreate', () =>
    sql`
      update records
      set create_attempt = create_attempt || ${{ inFlightUntil: backend.getNow() }}
      where id = ${call.id}
    `.execute(backend.server.context.database),
  );

  await backend.advanceClock(MINUTE_MS);
  await user.waitUntilIdle();

  expect(crm.activities.listRows()).toHaveLength(1);
});

describe('a call that the user deletes', () => {
  it('is never created when its DELETE arrives before its POST', async () => {
    const id = randomUUID();
    await user.deleteRecord('activity', id);

    await user.postRecord('activity', buildCallFields(), id);
    await user.waitUntilIdle();

    expect(crm.activities.rowsByCrmId.size).toBe(0);
  });

  it('is never created when its DELETE arrives while its job is running', async () => {
    crm.failNext('activities.create', 'transient');
    const call = await logCall();
    crm.runBeforeNextResponse('activities.recoverCreate', () =>
      user.deleteRecord('activity', call.id),
    );

    await backend.advanceClock(MINUTE_MS);
    await user.waitUntilIdle();

    expect(crm.activities.rowsByCrmId.size).toBe(0);
  });

  it('is deleted in the CRM after an outage that is longer than the retry schedule', async () => {
    crm.dropNextResponse('activities.create');
    const call = await logCall();
    crm.failNext('activities.recoverCreate', 'transient', 5);
    await user.deleteRecord('activity', call.id);

    for (let attemptCount = 1; attemptCount <= 6; attemptCount++) {
      await user.waitUntilIdle();
      await backend.advanceClock(2 * HOUR_MS);
    }

    expect(crm.activities.listRows()).toEqual([]);
  });
});
