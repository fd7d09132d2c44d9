import type { ContactFields, ContactPhone } from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { crmTextSchema } from '../crmText.schema.ts';
import { findCountryCode } from '../findCountryCode.ts';
import { parseContactPhones } from '../parseContactPhones.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import type { QueryRow } from './soql.ts';

const ADDRESS_TEXT_FIELDS = ['Street', 'City', 'State', 'PostalCode'];
const LEAD_PHONE_FIELDS = { MobilePhone: 'mobile', Phone: 'work' } as const;
const CONTACT_PHONE_FIELDS = {
  ...LEAD_PHONE_FIELDS,
  HomePhone: 'home',
  OtherPhone: 'other',
} as const;

const personRowSchema = z.object({
  FirstName: crmTextSchema,
  LastName: crmTextSchema,
  Title: crmTextSchema,
  Email: crmTextSchema,
});
const accountRowSchema = z.record(z.string(), z.unknown()).nullish();

interface Address {
  text: string | null;
  country: string | null;
  position: { lat: number; lng: number } | null;
}

function listAddressFields(prefix: string): string[] {
  return [...ADDRESS_TEXT_FIELDS, 'Country', 'Latitude', 'Longitude'].map(
    name => prefix + name,
  );
}

function parseAddress(row: Record<string, unknown>, prefix: string): Address {
  const lines = compact(
    ADDRESS_TEXT_FIELDS.map(name => crmTextSchema.parse(row[prefix + name])),
  );
  const lat = row[`${prefix}Latitude`];
  const lng = row[`${prefix}Longitude`];
  return {
    text: lines.join(', ').replace(/\s*\n\s*/g, ', ') || null,
    country: crmTextSchema.parse(row[`${prefix}Country`]),
    position:
      typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null,
  };
}

function parsePerson(
  row: QueryRow,
  address: Address,
  context: CrmConnectorContext,
): Omit<ContactFields, 'crmKind' | 'company' | 'notes'> {
  const person = personRowSchema.parse(row);
  const phoneFields = Object.entries(CONTACT_PHONE_FIELDS).map(
    ([name, label]) => ({ label, text: crmTextSchema.parse(row[name]) }),
  );
  return {
    firstName: person.FirstName ?? '',
    lastName: person.LastName ?? '',
    title: person.Title,
    emails: compact([person.Email]),
    phones: parseContactPhones(
      phoneFields,
      findCountryCode(address.country) ?? context.regionCode,
    ),
    address: address.text,
    lat: address.position?.lat ?? null,
    lng: address.position?.lng ?? null,
  };
}

const PERSON_FIELDS = [...Object.keys(personRowSchema.shape), 'MasterRecordId'];

export const contactReadMapping: ReadMapping<ContactFields> = {
  objectName: 'Contact',
  idPrefix: '003',
  fieldPaths: [
    ...PERSON_FIELDS,
    ...Object.keys(CONTACT_PHONE_FIELDS),
    ...listAddressFields('Mailing'),
    'Account.Name',
    ...listAddressFields('Account.Billing'),
  ],
  getScopeConditions: () => [],
  parseFields(row, context) {
    const account = accountRowSchema.parse(row.Account) ?? {};
    const ownAddress = parseAddress(row, 'Mailing');
    const accountAddress = parseAddress(account, 'Billing');
    const address = {
      text: ownAddress.text ?? accountAddress.text,
      country: ownAddress.country ?? accountAddress.country,
      position: ownAddress.position ?? accountAddress.position,
    };
    return {
      ...parsePerson(row, address, context),
      crmKind: 'contact',
      company: crmTextSchema.parse(account.Name),
      notes: null,
    };
  },
};

export const leadReadMapping: ReadMapping<ContactFields> = {
  objectName: 'Lead',
  idPrefix: '00Q',
  fieldPaths: [
    ...PERSON_FIELDS,
    ...Object.keys(LEAD_PHONE_FIELDS),
    ...listAddressFields(''),
    'Company',
    'Description',
    'IsConverted',
    'ConvertedContactId',
  ],
  getScopeConditions: () => [],
  parseFields(row, context) {
    if (row.IsConverted) {
      return null;
    }
    return {
      ...parsePerson(row, parseAddress(row, ''), context),
      crmKind: 'lead',
      company: crmTextSchema.parse(row.Company),
      notes: crmTextSchema.parse(row.Description),
    };
  },
};

function getPhoneText(
  phones: ContactPhone[],
  label: ContactPhone['label'],
): string | null {
  return phones.find(phone => phone.label === label)?.text ?? null;
}

export const personWriteMapping: WriteMapping<ContactFields> = {
  getObjectName: fields => (fields.crmKind === 'lead' ? 'Lead' : 'Contact'),
  identifyingFieldNames: ['FirstName', 'LastName', 'Company', 'Email'],
  buildValues: ({ fields }) => ({
    FirstName: fields.firstName || null,
    LastName: fields.lastName,
    Title: fields.title,
    Email: fields.emails[0] ?? null,
    MobilePhone: getPhoneText(fields.phones, 'mobile'),
    Phone: getPhoneText(fields.phones, 'work'),
    // A contact's company is its account, which the app does not edit.
    ...(fields.crmKind === 'lead' && {
      Company: fields.company,
      Description: fields.notes,
    }),
    ...(fields.crmKind === 'contact' && {
      HomePhone: getPhoneText(fields.phones, 'home'),
      OtherPhone: getPhoneText(fields.phones, 'other'),
    }),
  }),
};
