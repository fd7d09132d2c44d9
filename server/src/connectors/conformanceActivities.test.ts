import { buildCallFields } from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { createConnectedUser } from '../../../dev/testing/connectCrm.ts';
import { describeEachCrm } from '../../../dev/testing/describeEachCrm.ts';

const NOT_A_CALL = {
  direction: null,
  phone: null,
  durationSec: null,
  outcome: null,
};
const FIELDS_BY_KIND = {
  call: { durationSec: 125 },
  email: { ...NOT_A_CALL, direction: 'out', recipients: ['priya@example.com'] },
  note: NOT_A_CALL,
  visit: { ...NOT_A_CALL, lat: 37.7793, lng: -122.4071 },
};
const KINDS = Object.keys(FIELDS_BY_KIND);
const LONG_NOTE = '🙂 Agreed on the terms. '.repeat(250).slice(0, 4997) + 'END';

describeEachCrm((getClient, crmType) => {
  let client;
  let crm;
  let contact;

  beforeAll(async () => {
    client = getClient();
    crm = client.crm;
    contact = await client.pullNewPerson();
  });
  afterEach(() =>
    crm.listLoggedActivities().forEach(({ crmId }) => crm.deleteRow(crmId)),
  );

  function buildFields(kind, overrides = {}) {
    return buildCallFields({
      ...FIELDS_BY_KIND[kind],
      kind,
      subject: 'Renewal',
      contactId: contact.id,
      ...overrides,
    });
  }

  function logActivity(kind, overrides = {}) {
    return client.createRecord('activity', buildFields(kind, overrides));
  }

  it.each([
    [
      'call',
      '2027-01-14 11:36 (UTC-08:00) · +12025550142 · 2 min 5 s · Connected',
    ],
    ['email', '2027-01-14 11:36 (UTC-08:00) · To: priya@example.com'],
    ['note', '2027-01-14 11:36 (UTC-08:00)'],
    ['visit', '2027-01-14 11:36 (UTC-08:00) · Location: 37.77930, -122.40710'],
  ])(
    'logs kind %s as one completed record on the contact',
    async (kind, text) => {
      const { crmId } = await logActivity(kind);

      expect(crm.listLoggedActivities()).toMatchObject([
        { crmId, subject: 'Renewal', text, personCrmId: contact.crmId },
      ]);
    },
  );

  it.each(['call', 'email'])(
    "uses the vendor's own record type for kind %s",
    async kind => {
      await logActivity(kind);

      expect(crm.listLoggedActivities()).toMatchObject([{ kind }]);
    },
  );

  it('keeps the exact seconds of a call', async () => {
    await logActivity('call', {
      startedAt: '2027-01-14T19:36:07.900Z',
      durationSec: 61,
    });

    expect(crm.listLoggedActivities()).toMatchObject([{ durationSec: 61 }]);
  });

  it('costs one Salesforce write or two Dynamics writes for a call with a short note', async () => {
    crm.faults.requestLines.length = 0;

    await logActivity('call', { body: 'Short note' });

    expect(
      crm.faults.requestLines.filter(line => WRITE_REQUEST.test(line)),
    ).toHaveLength({ sfCloud: 1, dynCloud: 2, dynOnPrem: 2 }[crmType]);
  });

  describe.each(KINDS)('kind %s', kind => {
    it('keeps a note of 5,000 characters whole', async () => {
      await logActivity(kind, { body: LONG_NOTE });

      expect(crm.listLoggedActivities()).toMatchObject([
        { text: expect.stringContaining(LONG_NOTE) },
      ]);
    });

    it('updates the same record when text with markup is added later', async () => {
      const body = `O'Brien said "<b>yes</b>" & left\nBudget: 100%`;
      const activity = await logActivity(kind);

      await client.editRecord('activity', activity, { body });

      expect(crm.listLoggedActivities()).toMatchObject([
        { crmId: activity.crmId, text: expect.stringContaining(body) },
      ]);
    });

    it("has one record after the CRM's response to the create is dropped", async () => {
      crm.faults.failNext('dropResponse', WRITE_REQUEST);
      const { id } = await logActivity(kind);

      const { crmId } = await client.waitForRetry(id);

      expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
    });
  });

  it("has one record when the app repeats a create because the server's response was dropped", async () => {
    const { id, crmId } = await logActivity('call');

    await client.user.postRecord('activity', buildFields('call'), id);
    await client.user.waitUntilIdle();

    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  });

  it.each([
    'dropRequest',
    'serverError',
    'htmlErrorPage',
    'htmlSuccessPage',
    'rateLimit',
  ])('has one record after the fault %s', async fault => {
    crm.faults.failNext(fault, WRITE_REQUEST);
    const { id } = await logActivity('call');

    const { crmId } = await client.waitForRetry(id);

    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  });

  it('removes an unanswered create from the CRM when the user deletes the call', async () => {
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    const { id } = await logActivity('call', { subject: 'Personal call' });

    await client.deleteRecord('activity', id);

    expect(JSON.stringify(crm.tableNames.map(crm.listRows))).not.toContain(
      'Personal call',
    );
  });

  it('keeps nothing of a long note that was replaced by a short one', async () => {
    const call = await logActivity('call', { body: LONG_NOTE });

    await client.editRecord('activity', call, { body: 'Signed' });

    expect(crm.listLoggedActivities()).toMatchObject([
      {
        text: '2027-01-14 11:36 (UTC-08:00) · +12025550142 · 2 min 5 s · Connected\n\nSigned',
      },
    ]);
  });

  it('adds the duration to a visit at check-out', async () => {
    const visit = await logActivity('visit');

    await client.editRecord('activity', visit, { durationSec: 2710 });

    expect(crm.listLoggedActivities()).toMatchObject([
      { text: expect.stringContaining('45 min 10 s') },
    ]);
  });

  it('moves a logged call from a contact to a lead', async () => {
    const lead = await client.pullNewPerson({ crmKind: 'lead' });
    const call = await logActivity('call');

    await client.editRecord('activity', call, { contactId: lead.id });

    expect(crm.listLoggedActivities()).toMatchObject([
      { personCrmId: lead.crmId },
    ]);
  });

  it('logs a call that has no person', async () => {
    await logActivity('call', { contactId: null });

    expect(crm.listLoggedActivities()).toMatchObject([{ personCrmId: null }]);
  });

  it('logs a call on the contact that its lead became since the last pull', async () => {
    const lead = await client.pullNewPerson({ crmKind: 'lead' });
    const contactCrmId = crm.convertLead(lead.crmId);

    await logActivity('call', { contactId: lead.id });

    expect(crm.listLoggedActivities()).toMatchObject([
      { personCrmId: contactCrmId },
    ]);
  });

  it('logs a call on the contact that its person was merged into since the last pull', async () => {
    const duplicate = await client.pullNewPerson();
    crm.mergeContacts(duplicate.crmId, contact.crmId);

    await logActivity('call', { contactId: duplicate.id });

    expect(crm.listLoggedActivities()).toMatchObject([
      { personCrmId: contact.crmId },
    ]);
  });

  it('fails without a retry when the contact was deleted in the CRM', async () => {
    const deletedContact = await client.pullNewPerson();
    crm.deleteRow(deletedContact.crmId);

    const call = await logActivity('call', { contactId: deletedContact.id });

    expect(call).toMatchObject({ logState: 'failed', nextAttemptAt: null });
  });

  it('does not recreate a call that was deleted in the CRM when it is edited', async () => {
    const call = await logActivity('call');
    crm.deleteRow(call.crmId);

    await client.editRecord('activity', call, { body: 'Signed' });

    expect(crm.listLoggedActivities()).toEqual([]);
  });

  it('returns no logged activity as a task or event to a new connection', async () => {
    for (const kind of KINDS) {
      await logActivity(kind, {
        startedAt: client.user.backend.getNow().toISOString(),
      });
    }

    const newUser = await createConnectedUser(client.user.backend, crmType);

    expect(await newUser.pullFromCrm()).toMatchObject({
      tasks: [],
      events: [],
    });
  });
});
