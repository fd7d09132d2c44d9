import { buildTask } from '../../../dev/testing/agendaBuilders';
import {
  buildCallFields,
  buildContact,
  buildEventFields,
  buildTaskFields,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { createTestRecord } from '../../../dev/testing/createTestRecord';
import { findContact } from '../../repositories/contactRepository';
import { createAgendaItem, updateAgendaItem } from '../agenda/agendaWrites';
import { createLead } from './createLead';
import { discardLead } from './discardLead';

const priya = buildContact();

async function createRefusedLead(values = {}) {
  const testApp = await createTestApp({ contacts: [priya] });
  testApp.backend.failNext(400, /POST \/leads/);
  const leadId = await createLead(testApp.dependencies, {
    firstName: 'Amara',
    lastName: 'Lindqvist',
    ...values,
  });
  await testApp.waitUntilSynced();
  return { testApp, leadId };
}

it.each([
  ['activity', buildCallFields],
  ['task', buildTaskFields],
  ['event', buildEventFields],
])("sends the lead's %s for the chosen contact", async (type, buildFields) => {
  const { testApp, leadId } = await createRefusedLead();
  await createTestRecord(testApp, type, buildFields({ contactId: leadId }));

  await discardLead(testApp.dependencies, leadId, priya.id);
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords(type)).toMatchObject([
    { contactId: priya.id },
  ]);
});

it('names the chosen contact in the subject of a moved call', async () => {
  const { testApp, leadId } = await createRefusedLead();
  await createTestRecord(
    testApp,
    'activity',
    buildCallFields({
      contactId: leadId,
      subject: 'Call with Amara Lindqvist',
    }),
  );

  await discardLead(testApp.dependencies, leadId, priya.id);
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { subject: 'Call with Priya Raman' },
  ]);
});

it("logs the lead's notes on the chosen contact", async () => {
  const { testApp, leadId } = await createRefusedLead({
    notes: 'Met at the expo',
  });

  await discardLead(testApp.dependencies, leadId, priya.id);
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { kind: 'note', contactId: priya.id, body: 'Met at the expo' },
  ]);
});

describe('a form that still refers to the discarded lead', () => {
  it('creates its task for the chosen contact', async () => {
    const { testApp, leadId } = await createRefusedLead();
    await discardLead(testApp.dependencies, leadId, priya.id);

    await createAgendaItem(
      testApp.dependencies,
      'task',
      buildTaskFields({ contactId: leadId }),
    );
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('task')).toMatchObject([
      { contactId: priya.id },
    ]);
  });

  it('links an existing task to the chosen contact', async () => {
    const { testApp, leadId } = await createRefusedLead();
    const task = buildTask();
    testApp.account.putRecord('task', task);
    await discardLead(testApp.dependencies, leadId, priya.id);
    await testApp.waitUntilSynced();

    await updateAgendaItem(testApp.dependencies, 'task', task, {
      contactId: leadId,
    });
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('task')).toMatchObject([
      { contactId: priya.id },
    ]);
  });
});

it('deletes a lead without records when no contact is chosen', async () => {
  const { testApp, leadId } = await createRefusedLead();

  await discardLead(testApp.dependencies, leadId, null);

  expect(await findContact(testApp.database, leadId)).toBeNull();
});

it('refuses to discard a lead with records when no contact is chosen', async () => {
  const { testApp, leadId } = await createRefusedLead();
  await createTestRecord(
    testApp,
    'task',
    buildTaskFields({ contactId: leadId }),
  );

  await expect(discardLead(testApp.dependencies, leadId, null)).rejects.toThrow(
    'Choose another contact',
  );
});

it('refuses to discard a lead that has reached the CRM', async () => {
  const lead = buildContact({ crmKind: 'lead' });
  const testApp = await createTestApp({ contacts: [lead] });

  await expect(
    discardLead(testApp.dependencies, lead.id, null),
  ).rejects.toThrow('This lead has reached your CRM');
});
