import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { replaceContactReferences } from '../../repositories/contactRepository';
import { resolveCallContact } from './resolveCallContact';

it('returns the contact that a lead was converted to', async () => {
  const lead = buildContact({ crmKind: 'lead' });
  const contact = buildContact({ lastName: 'Shah' });
  const { database } = await createTestApp({ contacts: [contact] });
  await replaceContactReferences(database, lead.id, contact.id);

  expect(await resolveCallContact(database, lead.id)).toEqual({
    contactId: contact.id,
    subject: 'Call with Priya Shah',
  });
});
