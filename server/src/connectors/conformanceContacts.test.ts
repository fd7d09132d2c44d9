import {
  buildCallFields,
  buildLeadFields,
  buildTaskFields,
  HOUR_MS,
} from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { describeEachCrm } from '../../../dev/testing/describeEachCrm.ts';

const MOBILE_PHONE = {
  label: 'mobile',
  text: '+14155550142',
  e164: '+14155550142',
  extension: null,
};

describeEachCrm(getClient => {
  let client;
  let crm;

  beforeAll(() => {
    client = getClient();
    crm = client.crm;
  });
  afterEach(() =>
    crm.listPeople().forEach(({ crmId }) => crm.deleteRow(crmId)),
  );

  describe('a pull', () => {
    it.each(['contact', 'lead'])(
      'delivers a %s with its company, address and coordinates',
      async crmKind => {
        const person = await client.pullNewPerson({
          crmKind,
          company: 'Kühlwerk Brandt',
          title: 'Buyer',
          email: 'priya@example.com',
          workPhone: '030 23125010',
          address: {
            street: 'Speicherstraße 9',
            city: 'Berlin',
            country: 'Deutschland',
            lat: 52.52,
            lng: 13.405,
          },
        });

        expect(person).toMatchObject({
          crmKind,
          firstName: 'Priya',
          lastName: 'Raman',
          company: 'Kühlwerk Brandt',
          title: 'Buyer',
          emails: ['priya@example.com'],
          phones: [{ label: 'work', e164: '+493023125010' }],
          address: 'Speicherstraße 9, Berlin',
          lat: 52.52,
          lng: 13.405,
        });
      },
    );

    it('delivers an edit made in the CRM', async () => {
      const { crmId } = await client.pullNewPerson();

      crm.updatePerson(crmId, { title: 'Director' });

      expect(await client.pullRecord(crmId)).toMatchObject({
        title: 'Director',
      });
    });

    it("delivers the new name of an unchanged contact's account", async () => {
      const crmId = crm.addPerson({
        firstName: 'Owen',
        lastName: 'Pryce',
        company: 'Corvane Packaging',
      });
      await client.user.backend.advanceClock(HOUR_MS);
      await client.user.pullFromCrm();

      crm.renameAccount(crmId, 'Corvane Group');

      expect(await client.pullRecord(crmId)).toMatchObject({
        company: 'Corvane Group',
      });
    });

    it.each(['contact', 'lead'])(
      'delivers a deleted %s as deleted',
      async crmKind => {
        const { crmId } = await client.pullNewPerson({ crmKind });

        crm.deleteRow(crmId);

        expect(await client.pullRecord(crmId)).toMatchObject({ deleted: true });
      },
    );

    it('moves the task of a merged contact to the remaining one', async () => {
      const master = await client.pullNewPerson();
      const duplicate = await client.pullNewPerson();
      const task = await client.createRecord(
        'task',
        buildTaskFields({ contactId: duplicate.id }),
      );

      crm.mergeContacts(duplicate.crmId, master.crmId);

      expect(await client.pullRecord(task.crmId)).toMatchObject({
        contactId: master.id,
      });
    });

    it('replaces a converted lead with its contact', async () => {
      const lead = await client.pullNewPerson({ crmKind: 'lead' });

      const contact = await client.pullRecord(crm.convertLead(lead.crmId));

      expect(await client.getRecord(lead.id)).toMatchObject({
        deleted: true,
        mergedIntoId: contact.id,
      });
    });
  });

  describe('a new lead', () => {
    it('reaches the CRM with all its fields', async () => {
      const { crmId } = await client.createRecord(
        'contact',
        buildLeadFields({
          lastName: "O'Halloran",
          title: 'Owner',
          phones: [MOBILE_PHONE],
          emails: ['amara@example.com'],
          notes: 'Met at the expo',
        }),
      );

      expect(crm.listPeople()).toEqual([
        {
          crmId,
          crmKind: 'lead',
          firstName: 'Amara',
          lastName: "O'Halloran",
          company: 'Verran Cold Chain',
          title: 'Owner',
          mobilePhone: '+14155550142',
          workPhone: null,
          email: 'amara@example.com',
          notes: 'Met at the expo',
        },
      ]);
    });

    it('still has its notes of 5,000 characters after a pull', async () => {
      const notes = '0123456789'.repeat(500);

      const { crmId } = await client.createRecord(
        'contact',
        buildLeadFields({ notes }),
      );

      expect(await client.pullRecord(crmId)).toMatchObject({
        logState: 'logged',
        notes,
      });
    });

    it("is in the CRM once after the CRM's response is dropped", async () => {
      crm.faults.failNext('dropResponse', WRITE_REQUEST);
      const { id } = await client.createRecord('contact', buildLeadFields());

      const { crmId } = await client.waitForRetry(id);

      expect(crm.listPeople()).toMatchObject([{ crmId }]);
    });

    it("is in the CRM once when the app repeats the create because the server's response was dropped", async () => {
      const { id, crmId } = await client.createRecord(
        'contact',
        buildLeadFields(),
      );

      await client.user.postRecord('contact', buildLeadFields(), id);
      await client.user.waitUntilIdle();

      expect(crm.listPeople()).toMatchObject([{ crmId }]);
    });

    it('is in the app once when a pull finds it before the retry', async () => {
      crm.faults.failNext('dropResponse', WRITE_REQUEST);
      const { id } = await client.createRecord('contact', buildLeadFields());

      const { contacts } = await client.user.pullFromCrm();

      expect(contacts.filter(contact => !contact.deleted)).toMatchObject([
        { id, logState: 'logged' },
      ]);
    });

    it('gets a note that was queued before the lead reached the CRM', async () => {
      crm.faults.failNext('serverError', WRITE_REQUEST);
      const { id } = await client.createRecord('contact', buildLeadFields());
      await client.createRecord(
        'activity',
        buildCallFields({ kind: 'note', contactId: id }),
      );

      const { crmId } = await client.waitForRetry(id);

      expect(crm.listLoggedActivities()).toMatchObject([
        { personCrmId: crmId },
      ]);
    });

    it('is deleted in the CRM when it is deleted in the app', async () => {
      const { id } = await client.createRecord('contact', buildLeadFields());

      await client.deleteRecord('contact', id);

      expect(crm.listPeople()).toEqual([]);
    });
  });

  describe.each(['contact', 'lead'])('an edit of a %s', crmKind => {
    it('sets and clears fields', async () => {
      const person = await client.pullNewPerson({
        crmKind,
        workPhone: '415 555 0119',
        email: 'priya@example.com',
      });

      await client.editRecord('contact', person, {
        title: 'Director',
        phones: [MOBILE_PHONE],
        emails: [],
      });

      expect(crm.listPeople()).toMatchObject([
        {
          title: 'Director',
          mobilePhone: '+14155550142',
          workPhone: null,
          email: null,
        },
      ]);
    });

    it("reports no conflict after the CRM's response is dropped", async () => {
      const person = await client.pullNewPerson({ crmKind });
      crm.faults.failNext('dropResponse', WRITE_REQUEST);
      await client.editRecord('contact', person, { title: 'Director' });

      expect(await client.waitForRetry(person.id)).toMatchObject({
        logState: 'logged',
        title: 'Director',
        notice: null,
      });
    });

    it("keeps the CRM's change to another field", async () => {
      const person = await client.pullNewPerson({ crmKind });
      crm.updatePerson(person.crmId, { lastName: 'Raman-Ellery' });

      await client.editRecord('contact', person, { title: 'Director' });

      expect(crm.listPeople()).toMatchObject([
        { lastName: 'Raman-Ellery', title: 'Director' },
      ]);
    });
  });
});
