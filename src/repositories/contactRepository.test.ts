import { buildContact } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { listTableReads } from '../../dev/testing/listTableReads';
import {
  listContacts,
  listContactsByPhone,
  saveContacts,
} from './contactRepository';

const contacts = [
  buildContact({
    firstName: 'Łukasz',
    lastName: 'Żak',
    company: '100% Fresh',
    phone: '+442079460142',
  }),
  buildContact({
    firstName: 'Bridget',
    lastName: "O'Halloran",
    company: 'Brightwater',
    phone: '+14155550119',
  }),
  buildContact({ firstName: 'Sofía', lastName: 'Álvarez', company: 'Lab_One' }),
  buildContact({ firstName: 'Οδυσσέας', lastName: 'Weiß', company: null }),
];

describe.each([
  [
    'lists everyone for an empty query',
    { '': ['Álvarez', "O'Halloran", 'Weiß', 'Żak'] },
  ],
  [
    'ignores letter case',
    {
      '  BRIDGET ': ["O'Halloran"],
      ŻAK: ['Żak'],
      ΟΔΥΣ: ['Weiß'],
      WEIẞ: ['Weiß'],
    },
  ],
  [
    'ignores accents',
    {
      alvarez: ['Álvarez'],
      lukasz: ['Żak'],
      brídget: ["O'Halloran"],
      weiss: ['Weiß'],
    },
  ],
  [
    'ignores word order',
    { 'zak lukasz': ['Żak'], 'bright bridget': ["O'Halloran"] },
  ],
  ['ignores the kind of apostrophe', { 'o’hall': ["O'Halloran"] }],
  [
    'ignores phone punctuation and dialing prefixes',
    {
      '(415) 555-0119': ["O'Halloran"],
      '415.555.0119': ["O'Halloran"],
      '020 7946 0142': ['Żak'],
      '0044 20 7946': ['Żak'],
      '+44 (0) 20 7946': ['Żak'],
    },
  ],
  ['reads a single letter as an initial', { s: ['Álvarez'], 'l zak': ['Żak'] }],
  [
    'treats wildcards and SQL as text',
    { '%': ['Żak'], _: ['Álvarez'], "' OR 1=1 --": [] },
  ],
])('listContacts %s', (_description, lastNamesByQuery) => {
  it.each(Object.entries(lastNamesByQuery))(
    'finds for %j the contacts %j',
    async (searchQuery, expectedLastNames) => {
      const { database } = await createTestApp({ contacts });

      const foundContacts = await listContacts(
        database,
        { searchQuery, crmKind: 'all' },
        10,
      );

      expect(foundContacts.map(contact => contact.lastName)).toEqual(
        expectedLastNames,
      );
    },
  );
});

it('searches only the name index', async () => {
  const { database } = await createTestApp();

  const reads = await listTableReads(database, 'contacts', reader =>
    listContacts(reader, { searchQuery: 'zak', crmKind: 'lead' }, 10),
  );

  expect(reads).toEqual(['SCAN contacts USING INDEX contacts_by_name']);
});

it.each([
  ['+12025550142', 0],
  ['+12025550143', 1],
])(
  'matches %s to %i contacts after a number changes from …0142 to …0143',
  async (phone, expectedCount) => {
    const contact = buildContact({ phone: '+12025550142' });
    const { database } = await createTestApp({ contacts: [contact] });

    await saveContacts(database, [
      buildContact({ id: contact.id, phone: '+12025550143' }),
    ]);

    expect(await listContactsByPhone(database, phone)).toHaveLength(
      expectedCount,
    );
  },
);
