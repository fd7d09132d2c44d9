import { v4 as uuidv4 } from 'uuid';
import { DAY_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { listActivities } from '../../repositories/activityRepository';
import { updateUserSettings } from '../settings/updateUserSettings';
import { composeEmail } from './composeEmail';

const message = {
  recipients: ['a+b@example.com'],
  subject: 'R&D quote #2',
  body: 'Is 5% OK?\nGrüße',
};
const draft = { ...message, activityId: uuidv4(), contactId: null };

async function composeAndClose(testApp, userAction) {
  const { dependencies, mailComposer } = testApp;
  const result = composeEmail(dependencies, draft);
  await waitUntil(() => mailComposer.store.getState().openMessage);
  mailComposer.closeMessage(userAction);
  await result;
  await testApp.waitUntilSynced();
}

it('logs an email that Apple Mail reports as sent', async () => {
  const testApp = await createTestApp({ platform: 'ios' });

  await composeAndClose(testApp, 'sent');

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { ...message, kind: 'email', direction: 'out' },
  ]);
});

it('keeps nothing of a cancelled email', async () => {
  const testApp = await createTestApp({ platform: 'ios' });

  await composeAndClose(testApp, 'cancelled');

  expect(await listActivities(testApp.database, 'all', 10)).toEqual([]);
});

it('keeps nothing when the mail app fails to open', async () => {
  const testApp = await createTestApp();
  testApp.mailComposer.composeEmail = () => Promise.reject(new Error('No app'));

  await expect(composeEmail(testApp.dependencies, draft)).rejects.toThrow();

  expect(await listActivities(testApp.database, 'all', 10)).toEqual([]);
});

it('leaves a sent email to review when autoLogEmails is off', async () => {
  const testApp = await createTestApp({ platform: 'ios' });
  await updateUserSettings(testApp.dependencies, { autoLogEmails: false });

  await composeAndClose(testApp, 'sent');

  expect(await listActivities(testApp.database, 'toReview', 10)).toMatchObject([
    { direction: 'out' },
  ]);
});

it('never logs a draft whose result is unknown', async () => {
  const testApp = await createTestApp();
  await composeAndClose(testApp, 'sent');

  await testApp.runBackgroundTaskAfter(DAY_MS);

  expect(testApp.account.listRecords('activity')).toEqual([]);
});

it('keeps the draft when the app is ended while the mail app is open', async () => {
  const testApp = await createTestApp();
  composeEmail(testApp.dependencies, draft).catch(testApp.reportError);
  await waitUntil(() => testApp.mailComposer.store.getState().openMessage);

  const { database } = await testApp.restart();

  expect(await listActivities(database, 'toReview', 10)).toMatchObject([
    message,
  ]);
});
