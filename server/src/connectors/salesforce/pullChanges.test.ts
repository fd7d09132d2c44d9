import { formatDateTime } from '../../../../dev/crm/salesforce/Organization.ts';
import {
  buildCallFields,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../../dev/testing/builders.ts';
import { createConnectedUser } from '../../../../dev/testing/connectCrm.ts';
import { startSalesforceBackend } from '../../../../dev/testing/startSalesforceBackend.ts';

let backend;
let salesforce;
let user;
let contact;
let lead;
let cursor;

beforeAll(async () => {
  backend = await startSalesforceBackend();
  salesforce = backend.crms.sfCloud;
});
beforeEach(async () => {
  await backend.resetSalesforce();
  salesforce.addPerson({
    firstName: 'Priya',
    lastName: 'Raman',
    company: 'Halden',
    title: 'Buyer',
  });
  salesforce.addPerson({
    crmKind: 'lead',
    firstName: 'Yusuf',
    lastName: 'Adeyemi',
    company: 'Kestrel Bay',
  });
  await backend.advanceClock(HOUR_MS);
  user = await createConnectedUser(backend);
  const page = await user.getSyncPage();
  [contact, lead] = page.contacts;
  cursor = page.cursor;
});
afterAll(() => backend.close());

/** Returns what has changed since the previous call. */
async function pullChanges() {
  await user.pullFromCrm();
  const page = await user.getSyncPage(cursor);
  cursor = page.cursor;
  return page;
}

it('delivers a record that becomes visible with a timestamp before the cursor', async () => {
  const timestamp = formatDateTime(new Date(backend.getNow() - 9 * MINUTE_MS));
  salesforce.insertRow('Contact', {
    LastName: 'Late',
    SystemModstamp: timestamp,
  });

  expect((await pullChanges()).contacts).toMatchObject([{ lastName: 'Late' }]);
});

it('delivers a field that has become visible within a day', async () => {
  salesforce.state.hiddenNames = ['Contact.Title'];
  await pullChanges();
  salesforce.state.hiddenNames = [];

  await backend.advanceClock(DAY_MS);

  expect((await pullChanges()).contacts).toMatchObject([{ title: 'Buyer' }]);
});

it.each(['Lead', 'Account', 'Event', 'Contact.AccountId'])(
  'continues when %s becomes hidden',
  async hiddenName => {
    salesforce.state.hiddenNames = [hiddenName];
    salesforce.updateRow(contact.crmId, { Title: 'Director' });

    expect((await pullChanges()).contacts).toMatchObject([
      { title: 'Director' },
    ]);
  },
);

it.each([
  [
    'it is no longer shared',
    () => salesforce.state.hiddenRowIds.push(lead.crmId),
  ],
  ['all leads are hidden', () => salesforce.state.hiddenNames.push('Lead')],
])('removes a lead within a day when %s', async (_description, hideLead) => {
  hideLead();

  await backend.advanceClock(DAY_MS);

  expect((await pullChanges()).contacts).toMatchObject([
    { id: lead.id, deleted: true },
  ]);
});

it('removes a task within a day when it gets another owner', async () => {
  const crmId = salesforce.insertRow('Task', { Subject: 'Send pricing' });
  await pullChanges();
  salesforce.updateRow(crmId, { OwnerId: '005000000000099AAA' });

  await backend.advanceClock(DAY_MS);

  expect((await pullChanges()).tasks).toMatchObject([{ deleted: true }]);
});

it('moves the calls of a converted lead to its contact', async () => {
  await user.createRecord('activity', buildCallFields({ contactId: lead.id }));
  await user.waitUntilIdle();
  salesforce.updateRow(lead.crmId, {
    IsConverted: true,
    ConvertedContactId: contact.crmId,
  });

  expect(await pullChanges()).toMatchObject({
    contacts: [{ id: lead.id, deleted: true, mergedIntoId: contact.id }],
    activities: [{ contactId: contact.id }],
  });
});

it('names the surviving record of a merged contact', async () => {
  const masterId = salesforce.insertRow('Contact', { LastName: 'Raman-Cole' });
  salesforce.updateRow(contact.crmId, {
    IsDeleted: true,
    MasterRecordId: masterId,
  });

  const [master, mergedContact] = (await pullChanges()).contacts;

  expect(mergedContact).toMatchObject({
    deleted: true,
    mergedIntoId: master.id,
  });
});

it('reads any closed status as done', async () => {
  salesforce.insertRow('TaskStatus', { ApiName: 'Cancelled', IsClosed: true });
  salesforce.insertRow('Task', {
    Subject: 'Send pricing',
    Status: 'Cancelled',
  });

  expect((await pullChanges()).tasks).toMatchObject([{ status: 'done' }]);
});

it('skips an unreadable record and delivers the others', async () => {
  salesforce.insertRow('Event', {
    Subject: 'No start',
    EndDateTime: '2040-01-14T23:00:00.000+0000',
  });
  salesforce.insertRow('Task', {
    Subject: 'Invalid date',
    ActivityDate: 'soon',
  });
  salesforce.insertRow('Task', { Subject: 'Readable\u0000' });

  expect(await pullChanges()).toMatchObject({
    events: [],
    tasks: [{ subject: 'Readable' }],
  });
});

it.each(['htmlErrorPage', 'htmlSuccessPage'])(
  'delivers a change with the pull after an %s',
  async fault => {
    salesforce.updateRow(contact.crmId, { Title: 'Director' });
    salesforce.faults.failNext(fault);
    await pullChanges();

    expect(await pullChanges()).toMatchObject({
      account: { connection: { status: 'connected', error: null } },
      contacts: [{ title: 'Director' }],
    });
  },
);
