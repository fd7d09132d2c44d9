import { LOGGED_DELIVERY } from '@afterdial/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import { buildCallFields, buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { logCall } from '../../usecases/activities/logCall';

const contact = buildContact();
const call = buildCallFields({ contactId: contact.id });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

async function openLoggedActivity(fields) {
  testApp.account.putRecord('activity', {
    ...fields,
    ...LOGGED_DELIVERY,
    id: uuidv4(),
    crmId: '00T1',
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  await renderTestApp(testApp);
  await pressText('Priya Raman');
  await screen.findByText('Logged to Salesforce');
}

it.each([
  ['call', 'Minutes', '3', { durationSec: 180 }],
  ['email', 'Subject', ' Quote ', { subject: 'Quote' }],
])('saves the edit of a %s’s %s', async (kind, label, text, expected) => {
  await openLoggedActivity({ ...call, kind });
  await pressText('Edit');

  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressText('Save');
  await screen.findByText('Logged to Salesforce');
  await act(() => testApp.waitUntilSynced());

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { ...call, kind, ...expected },
  ]);
});

it('opens a logged activity in the CRM', async () => {
  await openLoggedActivity(call);

  await pressText('Open in Salesforce');

  expect(testApp.openedUrls).toEqual([expect.stringMatching(/\.com\/00T1$/)]);
});

it('offers no Delete for a logged activity', async () => {
  await openLoggedActivity(call);

  expect(screen.queryByText('Delete')).toBeNull();
});

it('retries a failed activity that is opened from Sync status', async () => {
  testApp.backend.failNext(400, /^POST \/activities/);
  await logCall(testApp.dependencies, call);
  await testApp.waitUntilSynced();
  await renderTestApp(testApp);
  await pressText('Details');
  await pressText('Call with Priya Raman');
  await screen.findByText('Didn’t reach Salesforce');

  await pressText('Retry');

  expect(await screen.findByText('Logged to Salesforce')).toBeOnTheScreen();
});

it('lists a queued activity behind the offline banner', async () => {
  await renderTestApp(testApp);
  await act(async () => {
    testApp.network.setOnline(false);
    await logCall(testApp.dependencies, call);
  });

  await pressText('Offline — 1 pending');

  expect(await screen.findByText('Not sent (1)')).toBeOnTheScreen();
});
