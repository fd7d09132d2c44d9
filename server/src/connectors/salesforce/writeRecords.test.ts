import {
  buildCallFields,
  buildEventFields,
  buildLeadFields,
  buildTaskFields,
} from '../../../../dev/testing/builders.ts';
import { ConformanceClient } from '../../../../dev/testing/ConformanceClient.ts';
import {
  connectCrm,
  createConnectedUser,
} from '../../../../dev/testing/connectCrm.ts';
import { startSalesforceBackend } from '../../../../dev/testing/startSalesforceBackend.ts';

let backend;
let salesforce;
let user;
let client;
let contact;
let lead;

beforeAll(async () => {
  backend = await startSalesforceBackend();
  salesforce = backend.crms.sfCloud;
});
beforeEach(async () => {
  await backend.resetSalesforce();
  salesforce.addPerson({
    firstName: 'Priya',
    lastName: 'Raman',
    email: 'priya@example.com',
  });
  salesforce.addPerson({
    crmKind: 'lead',
    firstName: 'P.',
    lastName: 'Raman',
    company: 'Halden',
    email: 'priya@example.com',
  });
  user = await createConnectedUser(backend);
  client = new ConformanceClient(user, salesforce);
  [contact, lead] = (await user.getSyncPage()).contacts;
});
afterAll(() => backend.close());

function logCall(person, overrides = {}) {
  return client.createRecord(
    'activity',
    buildCallFields({ contactId: person.id, ...overrides }),
  );
}

function listValues(objectName, fieldName) {
  return salesforce.listRows(objectName).map(row => row.values[fieldName]);
}

function convertLead() {
  salesforce.updateRow(lead.crmId, {
    IsConverted: true,
    ConvertedContactId: contact.crmId,
  });
}

describe('a person that changed after the last pull', () => {
  it('gets the call of a lead that was converted and then merged', async () => {
    const masterId = salesforce.addPerson({
      firstName: 'Priya',
      lastName: 'Raman-Cole',
    });
    convertLead();
    salesforce.updateRow(contact.crmId, {
      IsDeleted: true,
      MasterRecordId: masterId,
    });

    await logCall(lead);

    expect(listValues('Task', 'WhoId')).toEqual([masterId]);
  });

  it('gets a later note on the call of its converted lead', async () => {
    const call = await logCall(lead);
    convertLead();

    await client.editRecord('activity', call, { body: 'Budget approved' });

    expect(salesforce.listLoggedActivities()).toMatchObject([
      {
        personCrmId: contact.crmId,
        text: expect.stringContaining('Budget approved'),
      },
    ]);
  });

  it('gets one event when the conversion follows a lost response', async () => {
    salesforce.faults.failNext('dropResponse', /^POST .*\/Event$/);
    const { id } = await client.createRecord(
      'event',
      buildEventFields({ contactId: lead.id }),
    );
    convertLead();
    salesforce.updateRow(listValues('Event', 'Id')[0], {
      WhoId: contact.crmId,
    });

    await client.waitForRetry(id);

    expect(listValues('Event', 'WhoId')).toEqual([contact.crmId]);
  });

  it.each([
    ['deleted', () => salesforce.deleteRow(contact.crmId)],
    [
      'no longer shared',
      () => salesforce.state.hiddenRowIds.push(contact.crmId),
    ],
  ])(
    'makes its call ask for another contact when it is %s',
    async (_description, removeContact) => {
      removeContact();

      expect(await logCall(contact)).toMatchObject({
        error:
          'This contact was deleted in Salesforce or is no longer shared with you. Choose another contact.',
        nextAttemptAt: null,
      });
    },
  );
});

describe('hidden fields and objects', () => {
  it('logs a call without a field that was hidden after connecting', async () => {
    salesforce.state.hiddenNames.push('Task.CallType');

    expect((await logCall(contact)).logState).toBe('logged');
  });

  it('refuses a note instead of dropping its text', async () => {
    salesforce.state.hiddenNames.push('Task.Description');

    expect(
      (await logCall(contact, { kind: 'note', body: 'Budget approved' })).error,
    ).toBe(
      'Your Salesforce user may not change the Description field. Your Salesforce administrator can allow it.',
    );
  });

  it('logs one note without CallObject when a pull follows a lost response', async () => {
    salesforce.state.hiddenNames.push('Task.CallObject');
    await connectCrm(user);
    salesforce.faults.failNext('dropResponse', /^POST .*\/Task$/);
    const { id } = await logCall(contact, { kind: 'note', body: 'Signed' });
    await user.pullFromCrm();

    await client.waitForRetry(id);

    expect(salesforce.listLoggedActivities()).toHaveLength(1);
  });

  it('names who can allow a lead when leads are hidden', async () => {
    salesforce.state.hiddenNames.push('Lead');

    expect(
      (await client.createRecord('contact', buildLeadFields())).error,
    ).toBe(
      'Your Salesforce user may not save leads. Your Salesforce administrator can allow it.',
    );
  });

  it('creates the lead on Retry once leads are visible', async () => {
    salesforce.state.hiddenNames.push('Lead');
    await client.createRecord('contact', buildLeadFields());
    salesforce.state.hiddenNames = [];

    await user.http.post('/retry', {});
    await user.waitUntilIdle();

    expect(listValues('Lead', 'LastName')).toEqual(['Raman', 'Lindqvist']);
  });
});

describe('customized task statuses', () => {
  beforeEach(async () => {
    salesforce.state.tables.TaskStatus = {};
    salesforce.insertRow('TaskStatus', { ApiName: 'Wartet', SortOrder: 1 });
    salesforce.insertRow('TaskStatus', {
      ApiName: 'Offen',
      SortOrder: 2,
      IsDefault: true,
    });
    salesforce.insertRow('TaskStatus', {
      ApiName: 'Erledigt',
      SortOrder: 3,
      IsClosed: true,
    });
    await connectCrm(user);
  });

  it('logs a call with the closed status', async () => {
    await logCall(contact);

    expect(listValues('Task', 'Status')).toEqual(['Erledigt']);
  });

  it('creates a task with the default status', async () => {
    await client.createRecord('task', buildTaskFields());

    expect(listValues('Task', 'Status')).toEqual(['Offen']);
  });

  it('keeps a status that the app cannot show when the subject is edited', async () => {
    const task = await client.createRecord('task', buildTaskFields());
    salesforce.updateRow(task.crmId, { Status: 'Wartet' });

    await client.editRecord('task', task, { subject: 'Edited' });

    expect(salesforce.listRows('Task')).toMatchObject([
      { values: { Subject: 'Edited', Status: 'Wartet' } },
    ]);
  });
});

describe('a duplicate rule', () => {
  beforeEach(() => {
    salesforce.state.duplicateRule = 'alert';
  });

  it('refuses a new lead with a clear reason and no retry', async () => {
    expect(
      await client.createRecord(
        'contact',
        buildLeadFields({ emails: ['priya@example.com'] }),
      ),
    ).toMatchObject({
      error:
        'Salesforce already has someone with these details, and your company doesn’t allow duplicates. Use the existing contact or lead, or correct the details.',
      nextAttemptAt: null,
    });
  });

  it('that only warns allows an edit of a contact who has a duplicate', async () => {
    await client.editRecord('contact', contact, { title: 'Director' });

    expect(listValues('Contact', 'Title')).toEqual(['Director']);
  });
});

it('logs a call that a validation rule refused once it is corrected', async () => {
  salesforce.state.validationRules.push({
    objectName: 'Task',
    fieldName: 'Description',
    forbiddenText: 'discount',
    message: 'Discounts need approval.',
  });
  const call = await logCall(contact, { body: 'discount' });

  await client.editRecord('activity', call, { body: 'List price' });

  expect(salesforce.listLoggedActivities()).toHaveLength(1);
});

it('repeats an edit that was answered by an HTML page with status 200', async () => {
  salesforce.faults.failNext('htmlSuccessPage', /^PATCH/);
  await client.editRecord('contact', contact, { title: 'Director' });

  await client.waitForRetry(contact.id);

  expect(listValues('Contact', 'Title')).toEqual(['Director']);
});

it('tells the user when an edited call was deleted in Salesforce', async () => {
  const call = await logCall(contact);
  salesforce.deleteRow(call.crmId);

  const { notice } = await client.editRecord('activity', call, {
    body: 'Late note',
  });

  expect(notice.message).toBe(
    '“Call with Priya Raman” is no longer in Salesforce, so your change wasn’t saved.',
  );
});

it('sends the kept queue once a pull finds the API enabled again', async () => {
  salesforce.state.isApiEnabled = false;
  await logCall(contact);
  salesforce.state.isApiEnabled = true;

  expect((await user.pullFromCrm()).activities).toMatchObject([
    { logState: 'logged' },
  ]);
});
