import {
  buildCallFields,
  buildContact,
  buildEventFields,
  buildTaskFields,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { logCall } from '../activities/logCall';
import { submitActivity } from '../activities/submitActivity';
import { createAgendaItem } from '../agenda/agendaWrites';
import { runSyncCycle } from './runSyncCycle';

it('completes writes that start together during a sync on the single connection', async () => {
  const phone = '+12025550142';
  const contact = buildContact({ phone });
  const testApp = await createTestApp({ contacts: [contact] });
  const { account, dependencies } = testApp;
  const call = await captureTestCall(testApp, { phone });

  await Promise.all([
    runSyncCycle(dependencies),
    submitActivity(dependencies, call.id, {}),
    logCall(dependencies, buildCallFields({ contactId: contact.id })),
    createAgendaItem(dependencies, 'task', buildTaskFields()),
    createAgendaItem(dependencies, 'event', buildEventFields()),
  ]);
  await testApp.waitUntilSynced();

  expect(
    ['activity', 'task', 'event'].map(type => account.listRecords(type).length),
  ).toEqual([2, 1, 1]);
});
