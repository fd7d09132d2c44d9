import {
  convertFieldsToRow,
  convertRowToEntry,
} from './convertAddressBookRows';

const ANDROID_ROW = {
  recordID: '7',
  rawContactId: '12',
  displayName: 'Raman',
  givenName: 'Raman',
  familyName: 'Raman',
  company: null,
  jobTitle: null,
  note: null,
  department: 'Purchasing',
  thumbnailPath: 'content://com.android.contacts/contacts/7/photo',
  phoneNumbers: [{ id: '31', label: 'Mobile', number: '+12025550142' }],
  emailAddresses: [],
  postalAddresses: [],
  imAddresses: [],
  urlAddresses: [{ id: '32', url: 'afterdial://contact/1/old' }],
};

it('reads an Android row that has only a last name', () => {
  expect(convertRowToEntry(ANDROID_ROW)).toEqual({
    id: '12',
    firstName: '',
    lastName: 'Raman',
    company: '',
    title: '',
    phones: [{ label: 'Mobile', number: '+12025550142' }],
    emails: [],
    urls: ['afterdial://contact/1/old'],
    hasOtherDetails: false,
  });
});

it.each([
  { note: 'Prefers mornings' },
  { birthday: { month: 5, day: 2 } },
  { postalAddresses: [{ street: '480 Alder Street' }] },
])('sets hasOtherDetails for %j', details => {
  expect(
    convertRowToEntry({ ...ANDROID_ROW, ...details }).hasOtherDetails,
  ).toBe(true);
});

it("keeps the stored row's ids and other values in an update", () => {
  const fields = {
    ...convertRowToEntry(ANDROID_ROW),
    urls: ['afterdial://contact/1/new'],
  };

  expect(convertFieldsToRow(fields, ANDROID_ROW)).toMatchObject({
    rawContactId: '12',
    department: 'Purchasing',
    urlAddresses: [{ id: '32', url: 'afterdial://contact/1/new' }],
  });
});
