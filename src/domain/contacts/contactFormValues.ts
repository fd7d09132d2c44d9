import {
  buildPhoneFieldText,
  formatPhoneNumber,
  parsePhoneNumbers,
  PHONE_LABELS,
  type ContactFields,
  type ContactFormValues,
  type ContactPhone,
  type CountryCode,
} from '@afterdial/contracts';
import { compact, difference, uniq } from 'es-toolkit';

export const EMPTY_LEAD: ContactFields = {
  crmKind: 'lead',
  firstName: '',
  lastName: '',
  company: null,
  title: null,
  phones: [],
  emails: [],
  address: null,
  lat: null,
  lng: null,
  notes: null,
};

/** Returns the numbers of the first CRM field with `label`, which is the one that the form edits. */
function listEditablePhones(
  phones: ContactPhone[],
  label: ContactPhone['label'],
): ContactPhone[] {
  const labeledPhones = phones.filter(phone => phone.label === label);
  return labeledPhones.filter(({ text }) => text === labeledPhones[0]?.text);
}

export function buildFormValues(
  contact: ContactFields,
  regionCode: CountryCode,
): ContactFormValues {
  function formatPhoneField(label: ContactPhone['label']): string {
    return listEditablePhones(contact.phones, label)
      .map(({ e164, extension, text }) =>
        e164
          ? compact([formatPhoneNumber(e164, regionCode), extension]).join(' x')
          : text,
      )
      .join(' / ');
  }

  return {
    firstName: contact.firstName,
    lastName: contact.lastName,
    company: contact.company ?? '',
    title: contact.title ?? '',
    mobile: formatPhoneField('mobile'),
    work: formatPhoneField('work'),
    home: formatPhoneField('home'),
    other: formatPhoneField('other'),
    email: contact.emails[0] ?? '',
    notes: contact.notes ?? '',
  };
}

function applyPhoneValues(
  phones: ContactPhone[],
  values: Partial<ContactFormValues>,
  regionCode: CountryCode,
): ContactPhone[] {
  if (PHONE_LABELS.every(label => values[label] === undefined)) {
    return phones;
  }
  return PHONE_LABELS.flatMap(label => {
    const labeledPhones = phones.filter(phone => phone.label === label);
    const typedText = values[label];
    if (typedText === undefined) {
      return labeledPhones;
    }
    const numbers = parsePhoneNumbers(typedText, regionCode);
    const text = buildPhoneFieldText(numbers);
    return [
      ...numbers.map(({ e164, extension = null }) => ({
        label,
        text,
        e164,
        extension,
      })),
      ...difference(labeledPhones, listEditablePhones(phones, label)),
    ];
  });
}

function applyOptionalText(
  storedText: string | null,
  typedText: string | undefined,
): string | null {
  return typedText === undefined ? storedText : typedText || null;
}

/** Returns `contact` with validated form values. Numbers and emails that the form does not show are kept. */
export function applyFormValues(
  contact: ContactFields,
  values: Partial<ContactFormValues>,
  regionCode: CountryCode,
): ContactFields {
  return {
    ...contact,
    firstName: values.firstName ?? contact.firstName,
    lastName: values.lastName ?? contact.lastName,
    company: applyOptionalText(contact.company, values.company),
    title: applyOptionalText(contact.title, values.title),
    notes: applyOptionalText(contact.notes, values.notes),
    phones: applyPhoneValues(contact.phones, values, regionCode),
    emails:
      values.email === undefined
        ? contact.emails
        : uniq(
            compact([values.email.toLowerCase(), ...contact.emails.slice(1)]),
          ),
  };
}
