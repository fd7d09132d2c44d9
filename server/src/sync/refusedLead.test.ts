/** @jest-environment ./dev/testing/nodeSqliteEnvironment.cjs */
import { crmTypeSchema } from '@afterdial/contracts';
import { startAppOnBackend } from '../../../dev/testing/startAppOnBackend.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import {
  findContact,
  listContactsByEmail,
} from '../../../src/repositories/contactRepository';
import { listUnsentItems } from '../../../src/repositories/unsentItemRepository';
import { createLead } from '../../../src/usecases/contacts/createLead';
import { discardLead } from '../../../src/usecases/contacts/discardLead';
import { updateContact } from '../../../src/usecases/contacts/updateContact';
import { createNote } from '../../../src/usecases/notes/createNote';
import { syncWithServer } from '../../../src/usecases/sync/runSyncCycle';

const REFUSAL_MESSAGE = 'This company is already a customer.';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

function refuseLeadsOfCompany(crmType, forbiddenText) {
  const { state } = backend.crms[crmType];
  const rule = { forbiddenText, message: REFUSAL_MESSAGE };
  if (crmType === 'sfCloud') {
    state.validationRules.push({
      ...rule,
      objectName: 'Lead',
      fieldName: 'Company',
    });
  } else {
    state.dataverse.validationRules.push({
      ...rule,
      tableName: 'lead',
      column: 'companyname',
    });
  }
}

describe.each(crmTypeSchema.options)('a lead that %s refuses', crmType => {
  let crm;
  let user;
  let dependencies;
  let contactCrmId;
  let leadId;

  async function syncUntilIdle() {
    await syncWithServer(dependencies);
    await user.waitUntilIdle();
    await syncWithServer(dependencies);
  }

  async function replaceLeadWithContact() {
    const [contact] = await listContactsByEmail(
      dependencies.database,
      'priya@example.com',
    );
    await discardLead(dependencies, leadId, contact.id);
    await syncUntilIdle();
  }

  beforeAll(async () => {
    crm = backend.crms[crmType];
    refuseLeadsOfCompany(crmType, 'Halden');
    contactCrmId = crm.addPerson({
      firstName: 'Priya',
      lastName: 'Raman',
      company: 'Halden',
      email: 'priya@example.com',
    });
  });

  beforeEach(async () => {
    crm.listLoggedActivities().forEach(({ crmId }) => crm.deleteRow(crmId));
    ({ user, dependencies } = await startAppOnBackend(backend, crmType));
    leadId = await createLead(dependencies, {
      lastName: 'Lindqvist',
      company: 'Halden',
    });
    await createNote(dependencies, { contactId: leadId, body: 'Six units' });
    await syncUntilIdle();
  });

  it("fails with the CRM's reason and no automatic retry", async () => {
    expect(await findContact(dependencies.database, leadId)).toMatchObject({
      logState: 'failed',
      error: expect.stringContaining(REFUSAL_MESSAGE),
      nextAttemptAt: null,
    });
  });

  it('is created with its note once it is corrected', async () => {
    await updateContact(
      dependencies,
      leadId,
      { company: 'Halden' },
      { company: 'Verran' },
    );
    await syncUntilIdle();

    const lead = crm.listPeople().find(person => person.company === 'Verran');
    expect(crm.listLoggedActivities()).toMatchObject([
      { personCrmId: lead.crmId },
    ]);
  });

  it('gives its note to the contact that replaces it', async () => {
    await replaceLeadWithContact();

    expect(crm.listLoggedActivities()).toMatchObject([
      { subject: 'Note about Priya Raman', personCrmId: contactCrmId },
    ]);
  });

  it('leaves no unsent item once it is replaced', async () => {
    await replaceLeadWithContact();

    expect(await listUnsentItems(dependencies.database, 10)).toEqual([]);
  });
});
