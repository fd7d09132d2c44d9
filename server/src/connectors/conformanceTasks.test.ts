import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { buildTaskFields, MINUTE_MS } from '../../../dev/testing/builders.ts';
import {
  ConformanceClient,
  WRITE_REQUEST,
} from '../../../dev/testing/ConformanceClient.ts';
import { connectCrm } from '../../../dev/testing/connectCrm.ts';
import { describeEachCrm } from '../../../dev/testing/describeEachCrm.ts';

const DETAILS = {
  subject: 'Book a demo',
  dueDate: '2027-04-22',
  priority: 'high',
};

describeEachCrm((getClient, crmType) => {
  let client;
  let crm;
  let contact;

  beforeAll(async () => {
    client = getClient();
    crm = client.crm;
    contact = await client.pullNewPerson();
  });
  afterEach(() => crm.listTasks().forEach(({ crmId }) => crm.deleteRow(crmId)));

  function createTask(overrides = {}) {
    return client.createRecord('task', buildTaskFields(overrides));
  }

  describe.each(['open', 'done'])('a task with status %s', status => {
    it('reaches the CRM', async () => {
      const { crmId } = await createTask({
        ...DETAILS,
        status,
        contactId: contact.id,
      });

      expect(crm.listTasks()).toEqual([
        { ...DETAILS, status, crmId, contactId: contact.crmId },
      ]);
    });

    it('reaches the app', async () => {
      const crmId = crm.addTask({
        ...DETAILS,
        status,
        contactId: contact.crmId,
      });

      expect(await client.pullRecord(crmId)).toMatchObject({
        ...DETAILS,
        status,
        contactId: contact.id,
      });
    });

    it('keeps its status when its other fields are edited', async () => {
      const task = await createTask({ status });

      await client.editRecord('task', task, {
        ...DETAILS,
        contactId: contact.id,
      });

      expect(crm.listTasks()).toMatchObject([
        { ...DETAILS, status, contactId: contact.crmId },
      ]);
    });

    it('clears its due date and its person', async () => {
      const task = await createTask({
        ...DETAILS,
        status,
        contactId: contact.id,
      });

      await client.editRecord('task', task, { dueDate: null, contactId: null });

      expect(crm.listTasks()).toMatchObject([
        { status, dueDate: null, contactId: null },
      ]);
    });

    it("is in the CRM once after the CRM's response to the create is dropped", async () => {
      crm.faults.failNext('dropResponse', WRITE_REQUEST);
      const { id } = await createTask({ status });

      const { crmId } = await client.waitForRetry(id);

      expect(crm.listTasks()).toMatchObject([{ crmId, status }]);
    });
  });

  describe.each([
    ['open', 'done'],
    ['done', 'open'],
  ])('a change from %s to %s', (previousStatus, status) => {
    it('reaches the CRM together with a new subject', async () => {
      const task = await createTask({ status: previousStatus });

      await client.editRecord('task', task, { status, subject: 'Book a demo' });

      expect(crm.listTasks()).toMatchObject([
        { status, subject: 'Book a demo' },
      ]);
    });

    it('reaches the app', async () => {
      const { crmId } = await createTask({ status: previousStatus });

      crm.updateTask(crmId, { status });

      expect(await client.pullRecord(crmId)).toMatchObject({ status });
    });
  });

  it("has one task when the app repeats a create because the server's response was dropped", async () => {
    const { id, crmId } = await createTask();

    await client.user.postRecord('task', buildTaskFields(), id);
    await client.user.waitUntilIdle();

    expect(crm.listTasks()).toMatchObject([{ crmId }]);
  });

  it("reports no conflict after the CRM's response to an edit is dropped", async () => {
    const task = await createTask();
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    await client.editRecord('task', task, DETAILS);

    expect(await client.waitForRetry(task.id)).toMatchObject({
      ...DETAILS,
      logState: 'logged',
      notice: null,
    });
  });

  it("keeps the app's subject when it is the later edit", async () => {
    const task = await createTask();
    crm.updateTask(task.crmId, { subject: 'From the CRM' });

    await client.editRecord('task', task, { subject: 'From the app' });

    expect(crm.listTasks()).toMatchObject([{ subject: 'From the app' }]);
  });

  it("keeps the CRM's subject when it is the later edit", async () => {
    const { backend } = client.user;
    const task = await createTask();
    const editedAt = backend.getNow();
    await backend.advanceClock(MINUTE_MS);
    crm.updateTask(task.crmId, { subject: 'From the CRM' });

    await client.editRecord(
      'task',
      task,
      { subject: 'From the app' },
      editedAt,
    );

    expect(crm.listTasks()).toMatchObject([{ subject: 'From the CRM' }]);
  });

  it('deletes a task in the CRM when it is deleted in the app', async () => {
    const { id } = await createTask();

    await client.deleteRecord('task', id);

    expect(crm.listTasks()).toEqual([]);
  });

  it("completes a delete after the CRM's response to it is dropped", async () => {
    const { id } = await createTask();
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    await client.deleteRecord('task', id);

    expect(await client.waitForRetry(id)).toMatchObject({
      deleted: true,
      logState: 'logged',
    });
  });

  it('deletes a task in the app when it is deleted in the CRM', async () => {
    const { crmId } = await createTask();

    crm.deleteRow(crmId);

    expect(await client.pullRecord(crmId)).toMatchObject({ deleted: true });
  });

  it('tells the user when an edited task was deleted in the CRM', async () => {
    const task = await createTask();
    crm.deleteRow(task.crmId);

    expect(await client.editRecord('task', task, DETAILS)).toMatchObject({
      deleted: true,
      notice: { message: expect.stringContaining('your change wasn’t saved') },
    });
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a due date for a user in %s',
    async timeZone => {
      const user = await new ApiUser(client.user.backend).signIn();
      await connectCrm(user, crmType, { timeZone });
      const zoneClient = new ConformanceClient(user, crm);
      const { crmId } = await zoneClient.createRecord(
        'task',
        buildTaskFields({ dueDate: '2027-01-01' }),
      );

      crm.updateTask(crmId, { priority: 'low' });

      expect(await zoneClient.pullRecord(crmId)).toMatchObject({
        priority: 'low',
        dueDate: '2027-01-01',
      });
    },
  );
});
