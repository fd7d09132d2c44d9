import {
  buildCallFields,
  buildTaskFields,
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

it('restores a logged call although the CRM refuses every edit of it', async () => {
  await user.createRecord('activity', buildCallFields({ body: 'Original' }));
  const [call] = (await user.waitUntilIdle()).activities;
  crm.failNext('activities.overwrite', 'rejected', 2);
  await backend.advanceClock(1);
  await user.patchRecord('activity', call, { body: 'Edited' });
  await user.waitUntilIdle();

  const { activities } = await discardEdit(call.id);

  expect(activities).toMatchObject([{ body: 'Original', logState: 'logged' }]);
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
