import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { findEmailContact } from './findEmailContact';

const priya = buildContact({ emails: ['Priya.Raman@Example.com'] });
const noor = buildContact({ emails: ['office@example.com'] });
const wesley = buildContact({ emails: ['office@example.com'] });

it.each([
  ['ignores letter case', ['PRIYA.raman@example.com'], null, priya.id],
  [
    'skips a recipient who is not in the CRM',
    ['stranger@example.com', 'priya.raman@example.com'],
    null,
    priya.id,
  ],
  [
    'finds nobody for a shared address',
    ['office@example.com'],
    null,
    undefined,
  ],
  [
    'finds the chosen contact for a shared address',
    ['office@example.com'],
    wesley.id,
    wesley.id,
  ],
])(
  '%s',
  async (_description, recipients, chosenContactId, expectedContactId) => {
    const { database } = await createTestApp({
      contacts: [priya, noor, wesley],
    });

    const contact = await findEmailContact(
      database,
      recipients,
      chosenContactId,
    );

    expect(contact?.id).toBe(expectedContactId);
  },
);
