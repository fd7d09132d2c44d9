import { screen } from '@testing-library/react-native';
import { buildCallFields, buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { findContact } from '../../repositories/contactRepository';
import { logCall } from '../../usecases/activities/logCall';
import { updateContact } from '../../usecases/contacts/updateContact';

const contact = buildContact({ title: 'Buyer' });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
  testApp.backend.failNext(400, /^(POST \/activities|PATCH \/contacts)/);
});

async function openSyncStatus() {
  await testApp.waitUntilSynced();
  await renderTestApp(testApp);
  await pressText('Details');
  await screen.findByText('Not sent (1)');
}

it('restores a contact whose failed edit is discarded', async () => {
  await updateContact(
    testApp.dependencies,
    contact.id,
    { title: 'Buyer' },
    { title: 'Director' },
  );
  await openSyncStatus();

  await pressButton('Discard change');
  await pressButton('Discard');

  await screen.findByText('Everything you saved has reached Salesforce.');
  expect((await findContact(testApp.database, contact.id)).title).toBe('Buyer');
});

it('offers no Discard for a call that is not in the CRM', async () => {
  await logCall(
    testApp.dependencies,
    buildCallFields({ contactId: contact.id }),
  );

  await openSyncStatus();

  expect(screen.queryByText('Discard change')).toBeNull();
});
