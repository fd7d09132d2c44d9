import {
  buildCallFields,
  buildLeadFields,
  buildTaskFields,
  MINUTE_MS,
} from '../../../dev/testing/builders.ts';
import { connectCrm } from '../../../dev/testing/connectCrm.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { createLogger } from '../http/createLogger.ts';

let backend;
let crm;
let user;

beforeAll(async () => {
  backend = await startMemoryBackend({ logger: createLogger('silent') });
});
beforeEach(async () => {
  ({ user, crm } = await backend.connectNewUser());
});
afterAll(() => backend.close());

async function logCall(contactId = null) {
  await user.createRecord('activity', buildCallFields({ contactId }));
  return (await user.waitUntilIdle()).activities[0];
}

describe('behind a refused lead', () => {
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

  it('a call follows the corrected lead into the CRM', async () => {
    await logCall(lead.id);

    const { contacts } = await correctLead();

    expect(crm.activities.listRows()).toMatchObject([
      { fields: { contactId: contacts[0].crmId } },
    ]);
  });

  it('an edit that has failed once follows the corrected lead', async () => {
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

describe('a pull that comes before the retry of a lost create response', () => {
  beforeEach(async () => {
    crm.dropNextResponse('tasks.create');
    await user.createRecord('task', buildTaskFields());
    await user.waitUntilIdle();
  });

  it('links the record and adds no copy', async () => {
    expect((await user.pullFromCrm()).tasks).toMatchObject([
      { logState: 'logged' },
    ]);
  });

  it('removes the record when someone has deleted it meanwhile', async () => {
    crm.tasks.deleteRow(crm.tasks.listRows()[0].crmId);

    expect((await user.pullFromCrm()).tasks).toMatchObject([{ deleted: true }]);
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

it.each(['sfCloud', 'dynCloud', 'dynOnPrem'])(
  'logs a call once after a revoked %s token was replaced',
  async crmType => {
    ({ user, crm } = await backend.connectNewUser(crmType));
    crm.revokeToken();
    await logCall();

    await connectCrm(user, crmType);
    await user.waitUntilIdle();

    expect(crm.activities.listRows()).toHaveLength(1);
  },
);

it('resumes a rate-limited pull by itself', async () => {
  crm.tasks.insertRow(buildTaskFields({ subject: 'Pulled later' }));
  crm.failNext('pullPage', 'rateLimited');
  await user.pullFromCrm();

  await backend.advanceClock(2 * MINUTE_MS);

  const task = await waitUntil(async () => (await user.getSyncPage()).tasks[0]);
  expect(task.subject).toBe('Pulled later');
});

describe('with credentials that cannot be decrypted', () => {
  beforeEach(() =>
    backend.server.context.database
      .updateTable('connections')
      .set({ encryptedCredentials: 'invalid' })
      .where('id', '=', user.crmConnectionId)
      .execute(),
  );

  it('a pull ends', async () => {
    expect((await user.pullFromCrm()).isCrmBusy).toBe(false);
  });

  it('a call fails visibly', async () => {
    expect(await logCall()).toMatchObject({ logState: 'failed', attempts: 1 });
  });
});
