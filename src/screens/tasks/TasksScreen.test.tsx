import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../dev/testing/agendaBuilders';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  pressButton,
  pressControl,
  pressText,
} from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { syncWithServer } from '../../usecases/sync/runSyncCycle';

let testApp;

async function openTasks(task, contacts = []) {
  testApp = await createTestApp({ contacts });
  testApp.account.putRecord('task', task);
  await renderTestApp(testApp);
  await pressText('Tasks');
  await screen.findByText(/^Open \(/);
}

it('reopens a completed task with the Undo in its row', async () => {
  await openTasks(buildTask());
  await pressControl('checkbox', 'Send revised pricing');
  await screen.findByText('Open (0)');

  await pressButton('Undo: Send revised pricing');

  expect(await screen.findByText('Open (1)')).toBeOnTheScreen();
});

it('reopens a task from the Completed list', async () => {
  await openTasks(buildTask({ status: 'done' }));
  await pressControl('tab', 'Completed');

  await pressControl('checkbox', 'Send revised pricing');

  expect(testApp.account.listRecords('task')).toMatchObject([
    { status: 'open' },
  ]);
});

it('shows the reason of the CRM on a failed task', async () => {
  await openTasks(
    buildTask({ logState: 'failed', error: 'A due date is required.' }),
  );

  expect(await screen.findByText('A due date is required.')).toBeOnTheScreen();
});

it("opens the page of a task's contact", async () => {
  const contact = buildContact();
  await openTasks(buildTask({ contactId: contact.id }), [contact]);
  await pressButton(/^Send revised pricing/);
  await screen.findByText('Change');

  await pressButton(/Priya Raman/);

  expect(await screen.findByText('Recent activity')).toBeOnTheScreen();
});

it('sets the due date with a chip', async () => {
  await openTasks(buildTask());
  await pressButton(/^Send revised pricing/);

  await pressControl('radio', 'Next week');
  await pressButton('Save');

  expect(testApp.account.listRecords('task')).toMatchObject([
    { dueDate: '2027-01-21' },
  ]);
});

it('refuses an empty subject', async () => {
  await openTasks(buildTask());
  await pressButton('New task');

  await pressButton('Save');

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
});

it('edits a task whose pulled subject exceeds the input limit', async () => {
  await openTasks(buildTask({ subject: 'x'.repeat(255) }));
  await pressButton(/^x{255}/);

  await pressControl('radio', 'High');
  await pressButton('Save');

  expect(testApp.account.listRecords('task')).toMatchObject([
    { subject: 'x'.repeat(255), priority: 'high' },
  ]);
});

it('keeps a change that is pulled while the form is open', async () => {
  const task = buildTask();
  await openTasks(task);
  await pressButton(/^Send revised pricing/);
  testApp.account.putRecord('task', { id: task.id, dueDate: '2027-02-01' });
  await act(() => syncWithServer(testApp.dependencies));

  fireEvent.changeText(screen.getByLabelText('Subject'), 'Send final pricing');
  await pressButton('Save');

  expect(testApp.account.listRecords('task')).toMatchObject([
    { subject: 'Send final pricing', dueDate: '2027-02-01' },
  ]);
});

it('deletes a task after saying that Salesforce loses it too', async () => {
  await openTasks(buildTask());
  await pressButton(/^Send revised pricing/);
  await pressButton('Delete');
  await screen.findByText('This also deletes it in Salesforce.');

  await pressButton('Delete');

  expect(testApp.account.listRecords('task')).toMatchObject([
    { deleted: true },
  ]);
});
