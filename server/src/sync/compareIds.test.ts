import {
  buildEventFields,
  buildLeadFields,
  buildTaskFields,
  DAY_MS,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';

let backend;
let crm;
let user;

beforeAll(async () => {
  backend = await startMemoryBackend();
});
afterAll(() => backend.close());

async function pullNextDay() {
  await backend.advanceClock(DAY_MS);
  return user.pullFromCrm();
}

async function listOperationsOfNextPull() {
  crm.operationNames.length = 0;
  await user.pullFromCrm();
  return crm.operationNames;
}

function insertTasks(taskCount) {
  return Array.from({ length: taskCount }, () =>
    crm.tasks.insertRow(buildTaskFields()),
  );
}

describe('in a CRM that reports deletes', () => {
  beforeEach(async () => {
    ({ user, crm } = await backend.connectNewUser('sfCloud'));
  });

  it('removes a record that is no longer visible after a day', async () => {
    const [crmId] = insertTasks(1);
    await user.pullFromCrm();
    crm.tasks.setRowState(crmId, { isVisible: false });

    expect((await pullNextDay()).tasks).toMatchObject([{ deleted: true }]);
  });

  it('restores a record that is visible again', async () => {
    const [crmId] = insertTasks(1);
    await user.pullFromCrm();
    crm.tasks.setRowState(crmId, { isVisible: false });
    await pullNextDay();
    crm.tasks.setRowState(crmId, { isVisible: true });

    expect((await pullNextDay()).tasks).toMatchObject([{ deleted: false }]);
  });

  it('delivers 250 newly visible records from a list of three pages', async () => {
    crm.idPageSize = 100;
    const crmIds = insertTasks(250);
    crmIds.forEach(crmId => crm.tasks.setRowState(crmId, { isVisible: false }));
    await user.pullFromCrm();
    crmIds.forEach(crmId => crm.tasks.setRowState(crmId, { isVisible: true }));

    expect((await pullNextDay()).tasks).toHaveLength(250);
  });

  it('lists ids only once a day', async () => {
    await pullNextDay();

    expect(await listOperationsOfNextPull()).toEqual(['pullPage']);
  });

  it('repeats an interrupted comparison with the next pull', async () => {
    const [crmId] = insertTasks(1);
    crm.tasks.setRowState(crmId, { isVisible: false });
    await user.pullFromCrm();
    crm.tasks.setRowState(crmId, { isVisible: true });
    crm.failNext('tasks.read', 'transient');
    await pullNextDay();

    expect((await user.pullFromCrm()).tasks).toHaveLength(1);
  });
});

describe('in a CRM that reports no deletes', () => {
  beforeEach(async () => {
    ({ user, crm } = await backend.connectNewUser('dynCloud'));
  });

  it.each([
    ['contacts', buildLeadFields()],
    ['tasks', buildTaskFields()],
    ['events', buildEventFields()],
  ])('removes deleted %s with the next pull', async (tableName, fields) => {
    const crmId = crm[tableName].insertRow(fields);
    await user.pullFromCrm();
    crm[tableName].deleteRow(crmId);

    expect((await user.pullFromCrm())[tableName]).toMatchObject([
      { deleted: true },
    ]);
  });

  it('reads a listed record that is out of scope only once', async () => {
    crm.tasks.setRowState(insertTasks(1)[0], { isInScope: false });
    await user.pullFromCrm();

    expect(await listOperationsOfNextPull()).toEqual([
      'pullPage',
      'contacts.listIds',
      'events.listIds',
      'tasks.listIds',
    ]);
  });

  it('does not fetch a list of 5,001 ids with every pull', async () => {
    insertTasks(5001);
    await user.pullFromCrm();

    expect(await listOperationsOfNextPull()).toEqual([
      'pullPage',
      'contacts.listIds',
      'events.listIds',
    ]);
  });

  it('removes nothing when a later page of the list fails', async () => {
    crm.idPageSize = 1;
    insertTasks(2);
    crm.runBeforeNextResponse('tasks.listIds', async () =>
      crm.failNext('tasks.listIds', 'transient'),
    );

    expect((await user.pullFromCrm()).tasks).toMatchObject([
      { deleted: false },
      { deleted: false },
    ]);
  });

  it('keeps a record that the app creates between two pages', async () => {
    crm.idPageSize = 1;
    insertTasks(2);
    crm.runBeforeNextResponse('tasks.listIds', () =>
      user.createRecord('task', buildTaskFields({ subject: 'New' })),
    );

    const { tasks } = await user.pullFromCrm();

    expect(tasks.at(-1)).toMatchObject({
      subject: 'New',
      logState: 'logged',
      deleted: false,
    });
  });
});
