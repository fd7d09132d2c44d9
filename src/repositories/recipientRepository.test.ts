import { buildContact } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { listRecipientSuggestions } from './recipientRepository';

const contacts = [
  buildContact({ emails: ['buyer@halden.example'] }),
  buildContact({
    firstName: 'Tom',
    lastName: 'Okafor',
    emails: ['tom@halden.example'],
  }),
  buildContact({ firstName: 'Tomás', lastName: 'Abe', emails: [] }),
];

it.each([
  ['matches the start of a first name', 'Pri', ['buyer@halden.example']],
  ['matches the start of an address', 'BUYER@h', ['buyer@halden.example']],
  [
    'lists an address once when its name matches too',
    'tom',
    ['tom@halden.example'],
  ],
  ['ignores the middle of a word', 'kafor', []],
])('%s', async (_description, query, expectedAddresses) => {
  const { database } = await createTestApp({ contacts });

  const suggestions = await listRecipientSuggestions(database, query, 2);

  expect(suggestions.map(({ address }) => address)).toEqual(expectedAddresses);
});
