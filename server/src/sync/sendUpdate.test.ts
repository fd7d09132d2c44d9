import { addMinutes } from 'date-fns';
import {
  buildCallFields,
  buildTaskFields,
  HOUR_MS,
  MINUTE_MS,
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
  ({ user, crm } = await backend.connectNewUser('dynCloud'));
  crm.tasks.insertRow(buildTaskFields({ subject: 'Original' }));
  [task] = (await user.pullFromCrm()).tasks;
  await backend.advanceClock(HOUR_MS);
});
afterAll(() => backend.close());

/** Sends an edit that was made `ageMinutes` ago, and returns the task once the server is idle. */
async function editTask(syncedTask, newValues, ageMinutes = 0) {
  await user.patchRecord(
    'task',
    syncedTask,
    newValues,
    addMinutes(backend.getNow(), -ageMinutes),
  );
  return (await user.waitUntilIdle()).tasks[0];
}

function getCrmRow() {
  return crm.tasks.getRow(task.crmId);
}

describe('an offline edit', () => {
  it('does not lose to the app’s own update whose response was lost', async () => {
    crm.dropNextResponse('tasks.update');
    const editedTask = await editTask(task, { subject: 'First' }, 20);

    await editTask(editedTask, { subject: 'Second' }, 10);

    expect(getCrmRow().fields.subject).toBe('Second');
  });

  it('wins over an earlier CRM change although the app’s own update has moved the timestamp', async () => {
    crm.tasks.updateRow(task.crmId, { subject: 'From the CRM' });
    await backend.advanceClock(HOUR_MS);
    await editTask(task, { priority: 'high' }, 20);

    await editTask(task, { subject: 'From the app' }, 10);

    expect(getCrmRow().fields.subject).toBe('From the app');
  });

  it('loses to a later CRM change that restores the original value', async () => {
    const editedTask = await editTask(task, { subject: 'First' }, 20);
    crm.tasks.updateRow(task.crmId, { subject: 'Original' });

    await editTask(editedTask, { subject: 'Second' }, 10);

    expect(getCrmRow().fields.subject).toBe('Original');
  });

  it('replaces a subject that is too long for the app without a conflict', async () => {
    crm.tasks.updateRow(task.crmId, { subject: 'x'.repeat(255) });
    const [pulledTask] = (await user.pullFromCrm()).tasks;

    await editTask(pulledTask, { subject: 'Short' }, 10);

    expect(getCrmRow().fields.subject).toBe('Short');
  });

  it('keeps the notice of a lost conflict when another edit follows', async () => {
    crm.tasks.updateRow(task.crmId, { subject: 'From the CRM' });
    await editTask(task, { subject: 'From the app' }, 10);

    const { notice } = await editTask(task, { priority: 'high' });

    expect(notice.message).toBe(
      '“From the app” was changed later in Dynamics 365, so that change was kept instead of yours.',
    );
  });
});

describe('a record that is no longer visible', () => {
  it('is not deleted in the CRM by the retry of a failed edit', async () => {
    crm.failNext('tasks.update', 'transient');
    await editTask(task, { subject: 'Edited' });
    crm.tasks.setRowState(task.crmId, { isVisible: false });
    await user.pullFromCrm();

    await backend.advanceClock(MINUTE_MS);
    await user.waitUntilIdle();

    expect(getCrmRow().isDeleted).toBe(false);
  });

  it('is not deleted in the CRM by an edit that arrives during the read', async () => {
    crm.tasks.setRowState(task.crmId, { isVisible: false });
    crm.runBeforeNextResponse('tasks.read', () =>
      user.patchRecord('task', task, { priority: 'high' }),
    );

    await editTask(task, { subject: 'Edited' });

    expect(getCrmRow().isDeleted).toBe(false);
  });

  it('replaces its refused edit with a notice', async () => {
    crm.failNext('tasks.update', 'rejected');
    await editTask(task, { subject: 'Edited' });
    crm.tasks.setRowState(task.crmId, { isVisible: false });

    expect((await user.pullFromCrm()).tasks).toMatchObject([
      {
        deleted: true,
        logState: 'logged',
        notice: {
          message:
            '“Edited” is no longer in Dynamics 365, so your change wasn’t saved.',
        },
      },
    ]);
  });
});

it('deletes an edited call in the app when it was deleted in the CRM', async () => {
  await user.createRecord('activity', buildCallFields());
  const [call] = (await user.waitUntilIdle()).activities;
  crm.activities.deleteRow(call.crmId);

  await user.patchRecord('activity', call, { body: 'Late note' });

  expect((await user.waitUntilIdle()).activities).toMatchObject([
    { deleted: true, logState: 'logged' },
  ]);
});

it('restores a record with the CRM’s current values when its delete is refused', async () => {
  crm.failNext('tasks.delete', 'transient');
  await user.deleteRecord('task', task.id);
  crm.tasks.updateRow(task.crmId, { subject: 'From the CRM' });
  await user.pullFromCrm();
  crm.failNext('tasks.delete', 'rejected');

  await backend.advanceClock(MINUTE_MS);

  expect((await user.waitUntilIdle()).tasks).toMatchObject([
    {
      deleted: false,
      subject: 'From the CRM',
      notice: {
        message: '“Original” couldn’t be deleted. The CRM refused the request.',
      },
    },
  ]);
});
