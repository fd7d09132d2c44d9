import { buildContact } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { listContacts } from './contactRepository';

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
];

it.each([
  ['', ['Álvarez', "O'Halloran", 'Żak']],
  ['  ALVAREZ ', ['Álvarez']],
  ['zak lukasz', ['Żak']],
  ['o’hall', ["O'Halloran"]],
  ['bridget bright', ["O'Halloran"]],
  ['(415) 555-0119', ["O'Halloran"]],
  ['020 7946 0142', ['Żak']],
  ['0044 20 7946', ['Żak']],
  ['%', ['Żak']],
  ['_', ['Álvarez']],
  ["' OR 1=1 --", []],
])(
  'finds for the query %j the contacts %j',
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
