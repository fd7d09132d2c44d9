import { buildTaskFields } from '../../../../dev/testing/builders.ts';
import { ConformanceClient } from '../../../../dev/testing/ConformanceClient.ts';
import {
  connectCrm,
  createConnectedUser,
} from '../../../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../../../dev/testing/startTestBackend.ts';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

it('completes a reopened task again when the user reconnects before the retry', async () => {
  const dynamics = backend.crms.dynOnPrem;
  const user = await createConnectedUser(backend, 'dynOnPrem');
  const client = new ConformanceClient(user, dynamics);
  const task = await client.pullRecord(
    dynamics.addTask(buildTaskFields({ status: 'done' })),
  );
  dynamics.faults.selectFault = requestLine =>
    requestLine.startsWith('PATCH') && dynamics.listTasks()[0].status === 'open'
      ? 'htmlErrorPage'
      : undefined;
  await client.editRecord('task', task, { subject: 'Book a second demo' });
  dynamics.faults.selectFault = () => undefined;

  await connectCrm(user, 'dynOnPrem');
  await client.waitForRetry(task.id);

  expect(dynamics.listTasks()).toMatchObject([
    { subject: 'Book a second demo', status: 'done' },
  ]);
});
