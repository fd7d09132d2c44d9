import {
  buildCallFields,
  buildLeadFields,
} from '../../../../dev/testing/builders.ts';
import { createTestDynamics } from '../../../../dev/testing/createTestDynamics.ts';

const ID = '0b6f1c9e-52a4-4d37-9c18-7e3a5f2d8b60';
const LONG_NOTE = '0123456789'.repeat(500);
let dynamics;
let dataverse;
let connector;
let contactId;

beforeEach(() => {
  dynamics = createTestDynamics();
  ({ dataverse, connector } = dynamics);
  contactId = dataverse.addPerson({ firstName: 'Priya', lastName: 'Raman' });
});

function buildActivityWrite(overrides = {}) {
  return {
    id: ID,
    fields: buildCallFields({ contactId, ...overrides }),
    contactKind: 'contact',
  };
}

function createActivity(overrides = {}) {
  return connector.activities.create(buildActivityWrite(overrides));
}

function createLead(overrides = {}) {
  return connector.contacts.create({
    id: ID,
    fields: buildLeadFields(overrides),
    contactKind: null,
  });
}

function listValues(tableName) {
  return dataverse.listRows(tableName).map(row => row.values);
}

function refuseCompletion() {
  dataverse.state.validationRules.push({
    tableName: 'phonecall',
    column: 'statecode',
    forbiddenText: '1',
    message: 'Add a note first.',
  });
}

describe('an activity', () => {
  it('rounds the duration up to minutes and keeps the seconds in its times', async () => {
    await createActivity({ durationSec: 121 });

    expect(listValues('phonecall')).toMatchObject([
      {
        actualdurationminutes: 3,
        actualstart: '2027-01-14T19:36:00Z',
        actualend: '2027-01-14T19:38:01Z',
      },
    ]);
  });

  it.each([
    ['call', 'out', 'phonecall', 2],
    ['call', 'in', 'phonecall', 4],
    ['email', 'out', 'email', 3],
    ['visit', null, 'appointment', 3],
  ])(
    'of kind %s and direction %s is a completed %s with status %i',
    async (kind, direction, tableName, statuscode) => {
      await createActivity({ kind, direction });

      expect(listValues(tableName)).toMatchObject([
        { statecode: 1, statuscode },
      ]);
    },
  );

  it('has the contact as sender and the user as recipient of an incoming call', async () => {
    await createActivity({ direction: 'in' });

    expect(dataverse.state.partiesByActivityId[ID]).toEqual([
      { participationtypemask: 2, _partyid_value: dataverse.state.userId },
      { participationtypemask: 1, _partyid_value: contactId },
    ]);
  });

  it('addresses an email without a person to its recipients', async () => {
    await createActivity({
      kind: 'email',
      contactId: null,
      recipients: ['buyer@example.com'],
    });

    expect(dataverse.state.partiesByActivityId[ID]).toContainEqual({
      participationtypemask: 2,
      addressused: 'buyer@example.com',
    });
  });

  it('invites nobody to a visit', async () => {
    await createActivity({ kind: 'visit' });

    expect(dataverse.state.partiesByActivityId[ID]).toEqual([
      { participationtypemask: 7, _partyid_value: dataverse.state.userId },
    ]);
  });

  it('does not count a gateway page with status 200 as a write', async () => {
    dynamics.interceptResponse = (response, { method }) =>
      method === 'PATCH' ? { ...response, status: 200 } : response;

    await expect(createActivity()).rejects.toMatchObject({ kind: 'transient' });
  });
});

describe('an interrupted create', () => {
  it.each([1, 2, 3])(
    'is completed after the response to write %i is dropped',
    async writeNumber => {
      const write = buildActivityWrite({ body: LONG_NOTE });
      dynamics.dropWriteResponse(writeNumber);
      await expect(connector.activities.create(write)).rejects.toThrow();

      await connector.activities.recoverCreate(write, new Date());

      expect([
        ...listValues('phonecall'),
        ...listValues('annotation'),
      ]).toMatchObject([
        { statecode: 1 },
        { _objectid_value: ID, notetext: expect.stringContaining(LONG_NOTE) },
      ]);
    },
  );

  it('sends no further write after the user has deleted the call', async () => {
    const write = buildActivityWrite({ body: LONG_NOTE });
    dynamics.dropWriteResponse(1);
    await expect(connector.activities.create(write)).rejects.toThrow();

    await connector.activities.recoverCreate(
      { ...write, deleted: true },
      new Date(),
    );

    expect(
      dynamics.requests.filter(({ method }) => method !== 'GET'),
    ).toHaveLength(1);
  });

  it('is overwritten and completed by a second create', async () => {
    dynamics.dropWriteResponse(1);
    await expect(createActivity()).rejects.toThrow();

    await createActivity({ subject: 'Renewal' });

    expect(listValues('phonecall')).toMatchObject([
      { subject: 'Renewal', statecode: 1 },
    ]);
  });

  it('counts as done when the lead has been assigned out of view', async () => {
    dynamics.dropWriteResponse(1);
    await expect(createLead()).rejects.toThrow();
    dataverse.state.hiddenRowIds.push(ID);

    expect(await createLead()).toBe(ID);
  });

  it('leaves no open row when a plug-in refuses the completion', async () => {
    refuseCompletion();

    await expect(createActivity()).rejects.toThrow('Add a note first.');

    expect(listValues('phonecall')).toEqual([]);
  });
});

describe('a plug-in that refuses the completion with status 500 and no error code', () => {
  beforeEach(() => {
    dataverse.state.reportsErrorCodes = false;
    refuseCompletion();
  });

  it('has its message shown', async () => {
    await expect(createActivity()).rejects.toThrow('Add a note first.');
  });

  it('leaves no open row', async () => {
    await expect(createActivity()).rejects.toThrow();

    expect(listValues('phonecall')).toEqual([]);
  });

  it('does not fail the recovery that precedes each pull', async () => {
    dataverse.state.deniedPrivileges.push('phonecall.Delete');
    await expect(createActivity()).rejects.toThrow();

    expect(
      await connector.activities.recoverCreate(
        buildActivityWrite(),
        new Date(),
      ),
    ).toEqual([]);
  });
});

it('keeps a long email whole for a user who may not read the length limits', async () => {
  dataverse.state.deniedPrivileges.push('attribute.Read');

  await createActivity({ kind: 'email', body: LONG_NOTE });

  expect(listValues('email')[0].description).toContain(LONG_NOTE);
});

describe("an organization's own length limits", () => {
  it('keep a long note in a description that was enlarged', async () => {
    dataverse.state.maxLengths['phonecall.description'] = 10_000;

    await createActivity({ body: LONG_NOTE });

    expect(listValues('phonecall')[0].description).toContain(LONG_NOTE);
  });

  it('are loaded again after a description was shortened', async () => {
    await connector.activities.delete(
      await createActivity(),
      buildCallFields(),
    );
    dataverse.state.maxLengths['phonecall.description'] = 50;

    await createActivity();

    expect(listValues('phonecall')[0].description).toBe(
      '2027-01-14 11:36… [Full text in the attached note]',
    );
  });

  it('move a long subject to the description without splitting an emoji', async () => {
    dataverse.state.maxLengths['phonecall.subject'] = 10;

    await createActivity({ subject: 'Renewal 🙂 signed' });

    expect(listValues('phonecall')).toMatchObject([
      {
        subject: 'Renewal …',
        description: expect.stringMatching(/^Renewal 🙂 signed\n/),
      },
    ]);
  });

  it("shorten a lead's generated topic", async () => {
    dataverse.state.maxLengths['lead.subject'] = 20;

    await createLead();

    expect(listValues('lead')).toMatchObject([
      { subject: 'Amara Lindqvist, Ve…' },
    ]);
  });

  it('refuse a long name with the field and its limit', async () => {
    await expect(
      createLead({ lastName: 'x'.repeat(51) }),
    ).rejects.toMatchObject({
      kind: 'rejected',
      message:
        'Dynamics 365 allows at most 50 characters in the last name field.',
    });
  });
});

it('refuses a lead where the lead table is missing, and names who can add it', async () => {
  dataverse.state.missingTableNames.push('lead');

  await expect(createLead()).rejects.toMatchObject({
    kind: 'rejected',
    message:
      'Leads aren’t available to you in Dynamics 365. Your Dynamics 365 administrator can add them.',
  });
});
