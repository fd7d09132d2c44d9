import {
  buildCallFields,
  buildLeadFields,
  buildTaskFields,
} from '../../../../dev/testing/builders.ts';
import { createTestDynamics } from '../../../../dev/testing/createTestDynamics.ts';
import { CrmError } from '../CrmError.ts';

const LEAD_ID = '0b6f1c9e-52a4-4d37-9c18-7e3a5f2d8b60';
const ACTIVITY_ID = '5d2e8c6f-3b04-4e68-b1a7-7c1f4a5290d3';
const LONG_NOTES = '0123456789'.repeat(400);
let dynamics;
let dataverse;
let activities;
let contacts;
let tasks;

beforeEach(() => {
  dynamics = createTestDynamics();
  ({ dataverse } = dynamics);
  ({ activities, contacts, tasks } = dynamics.connector);
});

function updateRecord(client, current, changes) {
  return client.update(current, {
    id: current.crmId,
    fields: { ...current.fields, ...changes },
    contactKind: null,
  });
}

async function editRecord(client, crmId, changes) {
  const [current] = await client.read([crmId]);
  await updateRecord(client, current, changes);
}

function getValues(tableName) {
  return dataverse.listRows(tableName)[0].values;
}

/** Ends `sendEdit` right after it has reopened a row, with an error that allows no further request. */
async function interruptAfterReopening(sendEdit) {
  dynamics.interceptResponse = (response, { body }) => {
    if (body?.includes('"statecode":0')) {
      throw new CrmError('rateLimited', 'Dynamics 365 is limiting requests.');
    }
    return response;
  };
  await expect(sendEdit()).rejects.toMatchObject({ kind: 'rateLimited' });
  dynamics.interceptResponse = response => response;
}

it('keeps the status "In Progress", the due time and the account of a task whose subject is edited', async () => {
  const values = {
    statuscode: 3,
    scheduledend: '2027-01-14T23:30:00Z',
    _regardingobjectid_value: dataverse.insertRow('account', {
      name: 'Halden',
    }),
  };
  const crmId = dataverse.insertRow('task', values);

  await editRecord(tasks, crmId, { subject: 'Book a demo' });

  expect(getValues('task')).toMatchObject({
    ...values,
    subject: 'Book a demo',
  });
});

it('throws "stale" when the row changed after it was read', async () => {
  const [current] = await tasks.read([dataverse.addTask(buildTaskFields())]);
  dataverse.updateTask(current.crmId, { subject: 'From the CRM' });

  await expect(
    updateRecord(tasks, current, { subject: 'From the app' }),
  ).rejects.toMatchObject({ kind: 'stale' });
});

describe('a completed task that must be reopened for an edit', () => {
  const COMPLETED = {
    statecode: 1,
    statuscode: 5,
    actualend: '2026-12-01T10:00:00Z',
  };
  let crmId;

  beforeEach(() => {
    crmId = dataverse.insertRow('task', COMPLETED);
  });

  it('keeps its completion time', async () => {
    await editRecord(tasks, crmId, { subject: 'Book a demo' });

    expect(getValues('task')).toMatchObject({
      ...COMPLETED,
      subject: 'Book a demo',
    });
  });

  it.each([
    [400, ''],
    [500, ''],
    [400, '0x80040203'],
    [500, '0x80040203'],
  ])(
    'is edited when the refusal has status %i and code "%s"',
    async (status, code) => {
      const error = {
        code,
        message: 'Cannot update Closed or Cancelled Activity',
      };
      dynamics.interceptResponse = response =>
        response.body?.error
          ? { ...response, status, body: { error } }
          : response;

      await editRecord(tasks, crmId, { subject: 'Book a demo' });

      expect(getValues('task')).toMatchObject({
        ...COMPLETED,
        subject: 'Book a demo',
      });
    },
  );

  it('is completed again when the edit is refused', async () => {
    dataverse.state.validationRules.push({
      tableName: 'task',
      column: 'subject',
      forbiddenText: 'discount',
      message: 'Discounts need approval.',
    });

    await expect(
      editRecord(tasks, crmId, { subject: 'discount' }),
    ).rejects.toThrow('Discounts need approval.');

    expect(getValues('task')).toMatchObject(COMPLETED);
  });

  it('is completed again when the response to the reopening is dropped', async () => {
    dynamics.dropWriteResponse(2);

    await expect(
      editRecord(tasks, crmId, { subject: 'Book a demo' }),
    ).rejects.toThrow();

    expect(getValues('task')).toMatchObject(COMPLETED);
  });

  it('stays open when it is reopened in the CRM after the edit', async () => {
    await editRecord(tasks, crmId, { subject: 'Book a demo' });
    dataverse.updateRow(crmId, { statecode: 0, statuscode: 2 });

    const [task] = await tasks.read([crmId]);

    expect(task.fields.status).toBe('open');
  });

  it('stays open when it is reopened in the CRM during the edit', async () => {
    dynamics.interceptResponse = response => {
      if (response.body?.error) {
        dataverse.updateRow(crmId, { statecode: 0, statuscode: 2 });
      }
      return response;
    };
    await expect(
      editRecord(tasks, crmId, { subject: 'Book a demo' }),
    ).rejects.toMatchObject({ kind: 'stale' });

    const [task] = await tasks.read([crmId]);

    expect(task.fields.status).toBe('open');
  });

  describe('after an interruption that left it open', () => {
    const editSubject = () =>
      editRecord(tasks, crmId, { subject: 'Book a demo' });

    beforeEach(() => interruptAfterReopening(editSubject));

    it('is completed again by the retry', async () => {
      await editSubject();

      expect(getValues('task')).toMatchObject({
        ...COMPLETED,
        subject: 'Book a demo',
      });
    });

    it('is completed again when the metadata was reloaded before the retry', async () => {
      await dynamics.connector.testConnection();

      await editSubject();

      expect(getValues('task')).toMatchObject(COMPLETED);
    });

    it('is completed again by a retry in another server process', async () => {
      ({ tasks } = dynamics.createConnector());

      await editSubject();

      expect(getValues('task')).toMatchObject(COMPLETED);
    });
  });
});

describe('an edit of a logged activity', () => {
  function buildWrite(overrides) {
    return {
      id: ACTIVITY_ID,
      fields: buildCallFields(overrides),
      contactKind: null,
    };
  }

  it('changes the status of a call from Made to Received with its direction', async () => {
    await activities.create(buildWrite({ direction: 'out' }));

    await activities.overwrite(ACTIVITY_ID, buildWrite({ direction: 'in' }));

    expect(getValues('phonecall')).toMatchObject({
      directioncode: false,
      statuscode: 4,
    });
  });

  it('does not put an email with status "Pending Send" back in the delivery queue', async () => {
    await activities.create(buildWrite({ kind: 'email' }));
    dataverse.updateRow(ACTIVITY_ID, { statuscode: 6 });

    await activities.overwrite(
      ACTIVITY_ID,
      buildWrite({ kind: 'email', body: 'Signed' }),
    );

    expect(getValues('email').statuscode).toBe(3);
  });

  it('leaves a call cancelled that was cancelled in the CRM', async () => {
    await activities.create(buildWrite());
    dataverse.updateRow(ACTIVITY_ID, { statecode: 2, statuscode: 3 });

    await activities.overwrite(ACTIVITY_ID, buildWrite({ body: 'Signed' }));

    expect(getValues('phonecall').statecode).toBe(2);
  });

  it('cancels a call again that an interrupted edit left open', async () => {
    await activities.create(buildWrite());
    dataverse.updateRow(ACTIVITY_ID, { statecode: 2, statuscode: 3 });
    const editBody = () =>
      activities.overwrite(ACTIVITY_ID, buildWrite({ body: 'Signed' }));
    await interruptAfterReopening(editBody);

    await editBody();

    expect(getValues('phonecall').statecode).toBe(2);
  });
});

describe('a list that spans several columns', () => {
  it.each([
    [
      ['a@example.com', 'c@example.com'],
      ['a@example.com', null, 'c@example.com'],
    ],
    [['b@example.com'], [null, null, 'b@example.com']],
    [
      ['a@example.com', 'b@example.com', 'c@example.com'],
      ['a@example.com', 'c@example.com', 'b@example.com'],
    ],
  ])('stores the emails %j as %j', async (emails, expectedColumns) => {
    const crmId = dataverse.insertRow('contact', {
      emailaddress1: 'a@example.com',
      emailaddress3: 'b@example.com',
    });

    await editRecord(contacts, crmId, { emails });

    const { emailaddress1, emailaddress2, emailaddress3 } =
      getValues('contact');
    expect([emailaddress1, emailaddress2, emailaddress3]).toEqual(
      expectedColumns,
    );
  });

  it('keeps a number that is in two columns when another field is edited', async () => {
    const values = {
      mobilephone: '415 555 0142',
      telephone1: '(415) 555-0142',
    };
    const crmId = dataverse.insertRow('contact', values);

    await editRecord(contacts, crmId, { title: 'Director' });

    expect(getValues('contact')).toMatchObject({
      ...values,
      jobtitle: 'Director',
    });
  });
});

describe("a lead's long notes", () => {
  beforeEach(() =>
    contacts.create({
      id: LEAD_ID,
      fields: buildLeadFields({ notes: LONG_NOTES }),
      contactKind: null,
    }),
  );

  async function readNotes() {
    return (await contacts.read([LEAD_ID]))[0].fields.notes;
  }

  it('include text that was added after the end of the description', async () => {
    await editRecord(contacts, LEAD_ID, { notes: `${LONG_NOTES} Signed.` });

    expect(await readNotes()).toBe(`${LONG_NOTES} Signed.`);
  });

  it('keep their end when the start is corrected in the CRM', async () => {
    dataverse.updateRow(LEAD_ID, {
      description: getValues('lead').description.replace('0', 'X'),
    });

    expect(await readNotes()).toBe(LONG_NOTES.replace('0', 'X'));
  });

  it('repeat no text when the start is shortened in the CRM', async () => {
    dataverse.updateRow(LEAD_ID, {
      description: getValues('lead').description.slice(3),
    });

    expect(await readNotes()).toBe(LONG_NOTES.slice(3));
  });

  it('follow a description that was rewritten in the CRM', async () => {
    dataverse.updateRow(LEAD_ID, { description: 'Call in March' });

    expect(await readNotes()).toBe('Call in March');
  });

  it('are the truncated description for a user who may not read notes', async () => {
    dataverse.state.deniedPrivileges.push('annotation.Read');

    expect(await readNotes()).toMatch(
      /^0123.*… \[Full text in the attached note\]$/,
    );
  });
});
