import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const PHONE = '+12025550142';
const contact = buildContact({ phone: PHONE });

async function saveAndListTasks(testApp) {
  await act(async () => fireEvent.press(screen.getByText('Save')));
  await act(() => testApp.waitUntilSynced());
  return testApp.account.listRecords('task');
}

it('links a task to the contact on whose page it was created', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await renderTestApp(testApp);
  fireEvent.press(screen.getByText('Contacts'));
  fireEvent.press(await screen.findByText('Priya Raman'));
  fireEvent.press(await screen.findByText('Task'));

  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Send samples');

  expect(await saveAndListTasks(testApp)).toMatchObject([
    { subject: 'Send samples', contactId: contact.id },
  ]);
});

it('creates a task from a follow-up chip of the post-call prompt', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await captureTestCall(testApp, { phone: PHONE });
  await renderTestApp(testApp);
  fireEvent.press(await screen.findByText('Add note'));

  fireEvent.press(await screen.findByText('Tomorrow'));

  expect(await saveAndListTasks(testApp)).toMatchObject([
    { subject: 'Follow up with Priya Raman', dueDate: '2027-01-15' },
  ]);
});
