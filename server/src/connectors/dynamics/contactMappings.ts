import {
  getFieldNames,
  getFullName,
  type ContactFields,
  type ContactPhone,
} from '@afterdial/contracts';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { crmTextSchema } from '../crmText.schema.ts';
import { findCountryCode } from '../findCountryCode.ts';
import { parseContactPhones } from '../parseContactPhones.ts';
import { fitDescription, truncateText } from './fitTexts.ts';
import type { RowValues } from './odata.ts';
import { restoreDescriptions } from './overflowNotes.ts';
import {
  ACTIVE_PERSON_STATE,
  linkQualifiedLeads,
  REPLACEMENT_COLUMNS,
} from './personReferences.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import type { PersonTableName } from './tables.ts';

const EMAIL_COLUMNS = ['emailaddress1', 'emailaddress2', 'emailaddress3'];
const PHONE_COLUMNS: Record<
  PersonTableName,
  Record<ContactPhone['label'], string[]>
> = {
  contact: {
    mobile: ['mobilephone'],
    work: ['telephone1', 'business2'],
    home: ['telephone2', 'home2'],
    // `company` is the company's phone number, not its name.
    other: ['telephone3', 'company'],
  },
  lead: {
    mobile: ['mobilephone'],
    work: ['telephone1'],
    home: ['telephone2'],
    other: ['telephone3'],
  },
};
const COMPANY_NAME_ANNOTATION =
  '_parentcustomerid_value@OData.Community.Display.V1.FormattedValue';

const personRowSchema = z.object({
  firstname: crmTextSchema,
  lastname: crmTextSchema,
  jobtitle: crmTextSchema,
});

const addressRowSchema = z.object({
  address1_composite: crmTextSchema,
  address1_country: crmTextSchema,
  address1_latitude: z.number().nullish(),
  address1_longitude: z.number().nullish(),
});
const ADDRESS_COLUMNS = Object.keys(addressRowSchema.shape);

const addressSchema = addressRowSchema.transform(row => {
  const {
    address1_country: country,
    address1_latitude: lat,
    address1_longitude: lng,
  } = row;
  const lines = row.address1_composite?.split(/\s*\n\s*/) ?? [];
  return {
    text: lines.filter(line => line !== country).join(', ') || null,
    country,
    position:
      typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null,
  };
});

function listPersonColumns(tableName: PersonTableName): string[] {
  return [
    ...Object.keys(personRowSchema.shape),
    ...EMAIL_COLUMNS,
    ...Object.values(PHONE_COLUMNS[tableName]).flat(),
    ...ADDRESS_COLUMNS,
    ...REPLACEMENT_COLUMNS[tableName],
  ];
}

function parsePerson(
  crmKind: PersonTableName,
  values: RowValues,
  { regionCode }: CrmConnectorContext,
): ContactFields | null {
  if (z.number().parse(values.statecode) !== ACTIVE_PERSON_STATE) {
    return null;
  }
  const getText = (column: string): string | null =>
    crmTextSchema.parse(values[column]);
  const person = personRowSchema.parse(values);
  const ownAddress = addressSchema.parse(values);
  const accountAddress = addressSchema.parse(
    values.parentcustomerid_account ?? {},
  );
  const position = ownAddress.position ?? accountAddress.position;
  const phoneColumns = PHONE_COLUMNS[crmKind];
  const phoneFields = getFieldNames(phoneColumns).flatMap(label =>
    phoneColumns[label].map(column => ({ label, text: getText(column) })),
  );
  return {
    crmKind,
    firstName: person.firstname ?? '',
    lastName: person.lastname ?? '',
    company: getText(
      crmKind === 'lead' ? 'companyname' : COMPANY_NAME_ANNOTATION,
    ),
    title: person.jobtitle,
    emails: uniq(compact(EMAIL_COLUMNS.map(getText))),
    phones: parseContactPhones(
      phoneFields,
      findCountryCode(ownAddress.country ?? accountAddress.country) ??
        regionCode,
    ),
    address: ownAddress.text ?? accountAddress.text,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    notes: crmKind === 'lead' ? getText('description') : null,
  };
}

export const contactReadMapping: ReadMapping<ContactFields> = {
  tableName: 'contact',
  columns: [...listPersonColumns('contact'), '_parentcustomerid_value'],
  getExpand: ({ readableTableNames }) =>
    readableTableNames.includes('account')
      ? `parentcustomerid_account($select=${ADDRESS_COLUMNS.join(',')})`
      : undefined,
  getUserConditions: () => [],
  getScopeConditions: () => [`statecode eq ${ACTIVE_PERSON_STATE}`],
  parseFields: (values, context) => parsePerson('contact', values, context),
};

export const leadReadMapping: ReadMapping<ContactFields> = {
  tableName: 'lead',
  columns: [...listPersonColumns('lead'), 'companyname', 'description'],
  getUserConditions: () => [],
  getScopeConditions: () => [`statecode eq ${ACTIVE_PERSON_STATE}`],
  relatedValueLoaders: [linkQualifiedLeads, restoreDescriptions],
  parseFields: (values, context) => parsePerson('lead', values, context),
};

export const personWriteMapping: WriteMapping<ContactFields> = {
  getTableName: person => person.crmKind,
  buildDraft(person, { maxLengths }) {
    const values = {
      firstname: person.firstName || null,
      lastname: person.lastName,
      jobtitle: person.title,
    };
    const textLists = [
      { columns: EMAIL_COLUMNS, texts: person.emails },
      ...Object.entries(PHONE_COLUMNS[person.crmKind]).map(
        ([label, columns]) => ({
          columns,
          texts: person.phones
            .filter(phone => phone.label === label)
            .map(phone => phone.text),
        }),
      ),
    ];
    // A contact's company is its account, which the app does not edit.
    if (person.crmKind === 'contact') {
      return { values, textLists };
    }
    const { description, overflowText } = fitDescription(
      person.notes,
      maxLengths,
    );
    // The lead form of Dynamics requires a topic, which the app does not ask for.
    const topic = compact([getFullName(person), person.company]).join(', ');
    return {
      values: { ...values, companyname: person.company, description },
      initialValues: { subject: truncateText(topic, maxLengths.subject) },
      textLists,
      overflowText,
    };
  },
};
