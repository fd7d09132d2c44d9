import {
  buildCallFields,
  buildTaskFields,
  HOUR_MS,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';

let backend;
let crm;
let user;
let task;

beforeAll(async () => {
  backend = await startMemoryBackend();
});
beforeEach(async () => {
  ({ user, crm } = await backend.connectNewUser());
  crm.tasks.insertRow(buildTaskFields({ subject: 'Original' }));
  [task] = (await user.pullFromCrm()).tasks;
});
afterAll(() => backend.close());

async function failTaskEdit(errorKind) {
  crm.failNext('tasks.update', errorKind);
  await user.patchRecord('task', task, { subject: 'Edited' });
  await user.waitUntilIdle();
}

async function discardEdit(recordId) {
  await user.http.post('/discard', { recordId });
  return user.waitUntilIdle();
}

it('restores a task whose edit the CRM has refused', async () => {
  await failTaskEdit('rejected');

  const { tasks } = await discardEdit(task.id);

  expect(tasks).toMatchObject([{ subject: 'Original', logState: 'logged' }]);
});

it('reads a CRM change that a pull has skipped because of the edit', async () => {
  await failTaskEdit('rejected');
  crm.tasks.updateRow(task.crmId, { priority: 'high' });
  await user.pullFromCrm();

  const { tasks } = await discardEdit(task.id);

  expect(tasks).toMatchObject([{ priority: 'high' }]);
});

it('sends a later edit without the discarded one', async () => {
  await failTaskEdit('rejected');
  await discardEdit(task.id);

  await user.patchRecord('task', task, { priority: 'high' });
  await user.waitUntilIdle();

  expect(crm.tasks.getRow(task.crmId).fields).toMatchObject({
    subject: 'Original',
    priority: 'high',
  });
});

it('ends the failure at a second discard when the CRM also refuses the read', async () => {
  await failTaskEdit('rejected');
  crm.failNext('tasks.read', 'rejected', 2);
  await discardEdit(task.id);

  const { tasks } = await discardEdit(task.id);

  expect(tasks).toMatchObject([{ subject: 'Original', logState: 'logged' }]);
});

describe('a logged call', () => {
  let call;

  beforeEach(async () => {
    await user.createRecord('activity', buildCallFields({ body: 'Original' }));
    [call] = (await user.waitUntilIdle()).activities;
    await backend.advanceClock(HOUR_MS);
  });

  it('is restored although the CRM refuses every edit of it', async () => {
    crm.failNext('activities.overwrite', 'rejected', 2);
    await user.patchRecord('activity', call, { body: 'Edited' });
    await user.waitUntilIdle();

    const { activities } = await discardEdit(call.id);

    expect(activities).toMatchObject([
      { body: 'Original', logState: 'logged' },
    ]);
  });

  it('is restored in the CRM when an attempt without a response was applied', async () => {
    crm.dropNextResponse('activities.overwrite');
    await user.patchRecord('activity', call, { body: 'Edited' });
    await user.waitUntilIdle();
    crm.failNext('activities.overwrite', 'transient', 4);
    for (let retryCount = 0; retryCount < 4; retryCount++) {
      await backend.advanceClock(3 * HOUR_MS);
      await user.waitUntilIdle();
    }

    await discardEdit(call.id);

    expect(crm.activities.getRow(call.crmId).fields.body).toBe('Original');
  });
});

it('keeps a call that has never reached the CRM', async () => {
  crm.failNext('activities.create', 'rejected');
  const callId = await user.createRecord('activity', buildCallFields());
  await user.waitUntilIdle();

  const { activities } = await discardEdit(callId);

  expect(activities).toMatchObject([{ logState: 'failed', deleted: false }]);
});

it('keeps an edit that has an automatic attempt left', async () => {
  await failTaskEdit('transient');

  const { tasks } = await discardEdit(task.id);

  expect(tasks).toMatchObject([{ subject: 'Edited', logState: 'failed' }]);
});

it('returns 404 for another user’s record', async () => {
  const { user: otherUser } = await backend.connectNewUser();

  const response = await otherUser.http.post('/discard', { recordId: task.id });

  expect(response.status).toBe(404);
});
