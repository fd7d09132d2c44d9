import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildFormValues } from '../../domain/contacts/contactFormValues';
import { findContact } from '../../repositories/contactRepository';
import { syncWithServer } from '../sync/runSyncCycle';
import { updateContact } from './updateContact';

const contact = buildContact({
  phones: [
    {
      label: 'mobile',
      text: '202-555-0142',
      e164: '+12025550142',
      extension: null,
    },
    {
      label: 'work',
      text: '202-555-0100 x12',
      e164: '+12025550100',
      extension: '12',
    },
    { label: 'work', text: 'ask at reception', e164: null, extension: null },
  ],
  emails: ['priya@halden.example', 'orders@halden.example'],
});

/** Saves the form as it was opened for `openedContact`, with `typedValues` entered. */
async function saveForm(testApp, openedContact, typedValues) {
  const initialValues = buildFormValues(openedContact, 'US');
  await updateContact(testApp.dependencies, openedContact.id, initialValues, {
    ...initialValues,
    ...typedValues,
  });
  await testApp.waitUntilSynced();
}

function listSentChanges(testApp) {
  return testApp.listRequests('PATCH').map(request => request.values.changes);
}

it.each([
  [{}, []],
  [{ title: 'Buyer' }, [{ title: 'Buyer' }]],
  [
    { email: 'P.Raman@halden.example' },
    [{ emails: ['p.raman@halden.example', 'orders@halden.example'] }],
  ],
])(
  'sends the typed values %j as the changes %j',
  async (typedValues, expected) => {
    const testApp = await createTestApp({ contacts: [contact] });

    await saveForm(testApp, contact, typedValues);

    expect(listSentChanges(testApp)).toEqual(expected);
  },
);

it.each([
  [
    { mobile: '202 555 0199' },
    ['+12025550199', '202-555-0100 x12', 'ask at reception'],
  ],
  [
    { work: '(202) 555-0101 x12' },
    ['202-555-0142', '+12025550101 x12', 'ask at reception'],
  ],
  [{ mobile: '' }, ['202-555-0100 x12', 'ask at reception']],
])(
  'keeps the other numbers when %j is typed',
  async (typedValues, expectedTexts) => {
    const testApp = await createTestApp({ contacts: [contact] });

    await saveForm(testApp, contact, typedValues);

    expect(listSentChanges(testApp)[0].phones.map(phone => phone.text)).toEqual(
      expectedTexts,
    );
  },
);

it('keeps a change that was pulled while the form was open', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  testApp.account.putRecord('contact', {
    id: contact.id,
    lastName: 'Raman-Cole',
  });
  await syncWithServer(testApp.dependencies);

  await saveForm(testApp, contact, { title: 'Buyer' });

  expect(await findContact(testApp.database, contact.id)).toMatchObject({
    lastName: 'Raman-Cole',
    title: 'Buyer',
  });
});

it('edits the contact, but not its account, when the lead was converted while the form was open', async () => {
  const lead = buildContact({ crmKind: 'lead' });
  const testApp = await createTestApp({ contacts: [lead, contact] });
  testApp.account.putRecord('contact', {
    id: lead.id,
    deleted: true,
    mergedIntoId: contact.id,
  });
  await syncWithServer(testApp.dependencies);

  await saveForm(testApp, lead, { title: 'Buyer', company: 'Halden' });

  expect(await findContact(testApp.database, contact.id)).toMatchObject({
    title: 'Buyer',
    company: 'Halden Medical Supply',
  });
});
