import { buildContact, HOUR_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { deleteAgendaItem } from '../agenda/agendaWrites';
import { saveFollowUpTask } from './saveFollowUpTask';

const phone = '+12025550142';
const contact = buildContact({ phone });

let testApp;
let call;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
  call = await captureTestCall(testApp, { phone });
});

async function saveAndListTasks(followUp) {
  await saveFollowUpTask(testApp.dependencies, call.id, followUp);
  await testApp.waitUntilSynced();
  return testApp.account.listRecords('task').filter(task => !task.deleted);
}

it('creates an open task for the contact of the call', async () => {
  expect(await saveAndListTasks('nextWeek')).toMatchObject([
    {
      subject: 'Follow up with Priya Raman',
      dueDate: '2027-01-21',
      status: 'open',
      contactId: contact.id,
    },
  ]);
});

it('counts "tomorrow" from the local date in the evening', async () => {
  testApp.clock.advance(8 * HOUR_MS);

  expect(await saveAndListTasks('tomorrow')).toMatchObject([
    { dueDate: '2027-01-15' },
  ]);
});

it('creates no task for "none"', async () => {
  expect(await saveAndListTasks('none')).toEqual([]);
});

it('reschedules the same task when the call is saved again', async () => {
  await saveAndListTasks('tomorrow');

  expect(await saveAndListTasks('nextWeek')).toMatchObject([
    { dueDate: '2027-01-21' },
  ]);
});

it('creates a new task when the first one was deleted', async () => {
  const [firstTask] = await saveAndListTasks('tomorrow');
  await deleteAgendaItem(testApp.dependencies, 'task', firstTask.id);

  expect(await saveAndListTasks('nextWeek')).toMatchObject([
    { dueDate: '2027-01-21' },
  ]);
});
