import { buildEventFields } from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { describeEachCrm } from '../../../dev/testing/describeEachCrm.ts';

const OVERNIGHT = {
  isAllDay: false,
  start: '2040-03-11T06:00:00.000Z',
  end: '2040-03-11T13:30:00.000Z',
};
// Daylight saving time starts on 2040-03-11 in the user's time zone.
const ONE_DAY = { isAllDay: true, start: '2040-03-11', end: '2040-03-11' };
const THREE_DAYS = { isAllDay: true, start: '2040-12-30', end: '2041-01-01' };

describeEachCrm(getClient => {
  let client;
  let crm;
  let contact;

  beforeAll(async () => {
    client = getClient();
    crm = client.crm;
    contact = await client.pullNewPerson();
  });
  afterEach(() =>
    crm.listEvents().forEach(({ crmId }) => crm.deleteRow(crmId)),
  );

  function createEvent(overrides = {}) {
    return client.createRecord('event', buildEventFields(overrides));
  }

  describe.each([
    ['an overnight event', OVERNIGHT],
    ['an all-day event', ONE_DAY],
    ['a three-day event', THREE_DAYS],
  ])('%s', (_name, times) => {
    const fields = buildEventFields({ ...times, location: '480 Alder Street' });

    it('reaches the CRM', async () => {
      const { crmId } = await createEvent({ ...fields, contactId: contact.id });

      expect(crm.listEvents()).toEqual([
        { ...fields, crmId, contactId: contact.crmId },
      ]);
    });

    it('reaches the app', async () => {
      const crmId = crm.addEvent({ ...fields, contactId: contact.crmId });

      expect(await client.pullRecord(crmId)).toMatchObject({
        ...fields,
        contactId: contact.id,
      });
    });
  });

  it('turns a timed event into an all-day event', async () => {
    const event = await createEvent();

    await client.editRecord('event', event, THREE_DAYS);

    expect(crm.listEvents()).toMatchObject([THREE_DAYS]);
  });

  it("combines the app's new title with the CRM's new time", async () => {
    const event = await createEvent();
    crm.updateEvent(event.crmId, OVERNIGHT);

    await client.editRecord('event', event, { title: 'Night audit' });

    expect(crm.listEvents()).toMatchObject([
      { ...OVERNIGHT, title: 'Night audit' },
    ]);
  });

  it('delivers an edit made in the CRM', async () => {
    const { crmId } = await createEvent();

    crm.updateEvent(crmId, { location: 'Head office' });

    expect(await client.pullRecord(crmId)).toMatchObject({
      location: 'Head office',
    });
  });

  it.each(['recurring', 'invitation'])(
    'delivers readOnlyReason %s',
    async readOnlyReason => {
      const crmId = crm.addEvent(buildEventFields({ readOnlyReason }));

      expect(await client.pullRecord(crmId)).toMatchObject({ readOnlyReason });
    },
  );

  it('omits an event that ended more than 90 days ago', async () => {
    const crmId = crm.addEvent(
      buildEventFields({
        isAllDay: true,
        start: '2020-03-11',
        end: '2020-03-11',
      }),
    );

    expect(await client.pullRecord(crmId)).toBeUndefined();
  });

  it("has one event after the CRM's response to the create is dropped", async () => {
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    const { id } = await createEvent();

    const { crmId } = await client.waitForRetry(id);

    expect(crm.listEvents()).toMatchObject([{ crmId }]);
  });

  it("has one event when the app repeats a create because the server's response was dropped", async () => {
    const { id, crmId } = await createEvent();

    await client.user.postRecord('event', buildEventFields(), id);
    await client.user.waitUntilIdle();

    expect(crm.listEvents()).toMatchObject([{ crmId }]);
  });

  it('deletes an event in the CRM when it is deleted in the app', async () => {
    const { id } = await createEvent();

    await client.deleteRecord('event', id);

    expect(crm.listEvents()).toEqual([]);
  });

  it('deletes an event in the app when it is deleted in the CRM', async () => {
    const { crmId } = await createEvent();

    crm.deleteRow(crmId);

    expect(await client.pullRecord(crmId)).toMatchObject({ deleted: true });
  });
});
