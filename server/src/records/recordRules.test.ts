import {
  buildCallFields,
  buildEventFields,
  buildLeadFields,
  buildTaskFields,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';

const CONTACT = buildLeadFields({ crmKind: 'contact' });
const RECURRING_EVENT = buildEventFields({ readOnlyReason: 'recurring' });
const TABLE_NAMES = {
  activity: 'activities',
  contact: 'contacts',
  task: 'tasks',
  event: 'events',
};
let backend;
let crm;
let user;

beforeAll(async () => {
  backend = await startMemoryBackend();
  ({ user, crm } = await backend.connectNewUser());
});
afterAll(() => backend.close());

async function createSyncedRecord(type, fields) {
  if (type === 'activity') {
    await user.createRecord(type, fields);
  } else {
    crm[TABLE_NAMES[type]].insertRow(fields);
  }
  return (await user.pullFromCrm())[TABLE_NAMES[type]].at(-1);
}

function getStatusAndField(response) {
  return [response.status, response.data.error?.field];
}

describe('a create', () => {
  it.each([
    ['a contact', 'crmKind', 'contact', CONTACT],
    ['a read-only event', 'readOnlyReason', 'event', RECURRING_EVENT],
    [
      'a lead with an invalid email',
      'emails',
      'contact',
      buildLeadFields({ emails: ['amara@verran'] }),
    ],
    [
      'an event that ends before it starts',
      'end',
      'event',
      buildEventFields({ end: '2040-01-14T21:00:00.000Z' }),
    ],
    [
      'an all-day event with times',
      'start',
      'event',
      buildEventFields({ isAllDay: true }),
    ],
    [
      'a call in the year 10000',
      'startedAt',
      'activity',
      buildCallFields({ startedAt: '9999-12-31T23:00:00-08:00' }),
    ],
  ])(
    'of %s is refused and names %s',
    async (_description, field, type, fields) => {
      expect(getStatusAndField(await user.postRecord(type, fields))).toEqual([
        400,
        field,
      ]);
    },
  );

  it('is refused when a record of another type has its id', async () => {
    const id = await user.createRecord('task', buildTaskFields());

    const response = await user.postRecord('activity', buildCallFields(), id);

    expect(getStatusAndField(response)).toEqual([400, 'id']);
  });
});

describe('an edit', () => {
  it.each([
    [
      'an activity’s kind',
      'kind',
      'activity',
      buildCallFields(),
      { kind: 'email' },
    ],
    ['a person’s kind', 'crmKind', 'contact', CONTACT, { crmKind: 'lead' }],
    ['an invalid email', 'emails', 'contact', CONTACT, { emails: ['amara'] }],
    [
      'a contact’s company',
      'company',
      'contact',
      CONTACT,
      { company: 'Other' },
    ],
    [
      'a read-only event',
      'readOnlyReason',
      'event',
      RECURRING_EVENT,
      { title: 'Other' },
    ],
    [
      'an event’s read-only flag',
      'readOnlyReason',
      'event',
      RECURRING_EVENT,
      { readOnlyReason: null },
    ],
    [
      'a start after the stored end',
      'end',
      'event',
      buildEventFields(),
      { start: '2040-01-15T00:00:00.000Z' },
    ],
  ])(
    'of %s is refused and names %s',
    async (_description, field, type, fields, newValues) => {
      const record = await createSyncedRecord(type, fields);

      const response = await user.patchRecord(type, record, newValues);

      expect(getStatusAndField(response)).toEqual([400, field]);
    },
  );

  it('may rename a pulled event that is longer than the app allows', async () => {
    const event = await createSyncedRecord(
      'event',
      buildEventFields({ end: '2040-03-01T00:00:00.000Z' }),
    );

    expect(
      (await user.patchRecord('event', event, { title: 'Other' })).status,
    ).toBe(202);
  });

  it('may keep an invalid email that came from the CRM', async () => {
    const contact = await createSyncedRecord('contact', {
      ...CONTACT,
      emails: ['n/a'],
    });

    const response = await user.patchRecord('contact', contact, {
      emails: ['amara@example.com', 'n/a'],
    });

    expect(response.status).toBe(202);
  });

  it('is accepted when its previous value holds a NUL character', async () => {
    const task = await createSyncedRecord('task', buildTaskFields());

    const response = await user.patchRecord(
      'task',
      { ...task, subject: 'a\u0000b' },
      { subject: 'ab' },
    );

    expect(response.status).toBe(202);
  });
});

describe('a delete', () => {
  it.each([
    ['a contact', 'crmKind', 'contact', CONTACT],
    ['a read-only event', 'readOnlyReason', 'event', RECURRING_EVENT],
  ])(
    'of %s is refused and names %s',
    async (_description, field, type, fields) => {
      const { id } = await createSyncedRecord(type, fields);

      expect(getStatusAndField(await user.deleteRecord(type, id))).toEqual([
        400,
        field,
      ]);
    },
  );

  it('that is refused makes the app pull the record again', async () => {
    const { id } = await createSyncedRecord('contact', CONTACT);
    const { cursor } = await user.getSyncPage();

    await user.deleteRecord('contact', id);

    expect((await user.getSyncPage(cursor)).contacts).toMatchObject([
      { id, deleted: false },
    ]);
  });
});
