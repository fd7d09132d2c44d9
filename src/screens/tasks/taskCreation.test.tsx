import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const phone = '+12025550142';
const contact = buildContact({ phone });

async function saveAndListTasks(testApp) {
  await pressText('Save');
  await act(() => testApp.waitUntilSynced());
  return testApp.account.listRecords('task');
}

it('links a task to the contact on whose page it was created', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await renderTestApp(testApp);
  await pressText('Contacts');
  await pressText('Priya Raman');
  await pressText('Task');

  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Send samples');

  expect(await saveAndListTasks(testApp)).toMatchObject([
    { subject: 'Send samples', contactId: contact.id },
  ]);
});

it('creates a task from a follow-up chip of the post-call prompt', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await captureTestCall(testApp, { phone });
  await renderTestApp(testApp);
  await pressText('Add note');

  await pressText('Tomorrow');

  expect(await saveAndListTasks(testApp)).toMatchObject([
    { subject: 'Follow up with Priya Raman', dueDate: '2027-01-15' },
  ]);
});
