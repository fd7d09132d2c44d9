import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './activity.schema.ts';
import { createTextSchema, emailSchema } from './common.schema.ts';
import type { ContactFields, ContactPhone } from './contact.schema.ts';
import type { CrmType } from './crm.schema.ts';
import {
  parsePhoneNumbers,
  type CountryCode,
  type ParsedPhoneNumber,
} from './phoneNumber.ts';

type ContactFormField =
  | 'firstName'
  | 'lastName'
  | 'company'
  | 'title'
  | ContactPhone['label']
  | 'email'
  | 'notes';
export type ContactFormValues = Record<ContactFormField, string>;

const SALESFORCE_MAX_LENGTHS = {
  firstName: 40,
  lastName: 80,
  company: 255,
  title: 128,
  phone: 40,
  leadMobile: 40,
  email: 80,
  notes: MAX_NOTE_LENGTH,
};
const DYNAMICS_MAX_LENGTHS = {
  firstName: 50,
  lastName: 50,
  company: 100,
  title: 100,
  phone: 50,
  leadMobile: 20,
  email: 100,
  notes: 2000,
};

interface ContactFormOptions {
  crmType: CrmType;
  crmKind: ContactFields['crmKind'];
  regionCode: CountryCode;
  /** The values of the record being edited. They stay valid whatever the CRM has put in them. */
  storedValues?: ContactFormValues;
}

/** Returns the text that a CRM phone field stores for `numbers`. */
export function buildPhoneFieldText(numbers: ParsedPhoneNumber[]): string {
  return numbers
    .map(({ e164, extension }) => (extension ? `${e164} x${extension}` : e164))
    .join(' / ');
}

function createPhoneSchema(
  maxLength: number,
  regionCode: CountryCode,
): z.ZodType {
  return z
    .string()
    .refine(
      text => text === '' || parsePhoneNumbers(text, regionCode).length > 0,
      'Enter the whole number with its area code. Start with + for another country.',
    )
    .refine(
      text =>
        buildPhoneFieldText(parsePhoneNumbers(text, regionCode)).length <=
        maxLength,
      `Your CRM holds ${maxLength} characters here. Remove a number or its extension.`,
    );
}

function allowStoredValue(
  schema: z.ZodType,
  storedValue: string | undefined,
): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const issue = schema.safeParse(text).error?.issues[0];
      if (issue && text !== storedValue?.trim()) {
        context.addIssue({ code: 'custom', message: issue.message });
      }
    });
}

export function isCompanyRequired(
  crmType: CrmType,
  crmKind: ContactFields['crmKind'],
): boolean {
  return crmType === 'sfCloud' && crmKind === 'lead';
}

export function createContactFormSchema({
  crmType,
  crmKind,
  regionCode,
  storedValues,
}: ContactFormOptions): z.ZodType<ContactFormValues, ContactFormValues> {
  const maxLengths =
    crmType === 'sfCloud' ? SALESFORCE_MAX_LENGTHS : DYNAMICS_MAX_LENGTHS;
  const companySchema = createTextSchema(maxLengths.company);
  const phoneSchema = createPhoneSchema(maxLengths.phone, regionCode);
  const fieldSchemas: Record<ContactFormField, z.ZodType> = {
    firstName: createTextSchema(maxLengths.firstName),
    lastName: createTextSchema(maxLengths.lastName).min(
      1,
      'Enter a last name.',
    ),
    company: isCompanyRequired(crmType, crmKind)
      ? companySchema.min(1, 'Salesforce needs a company for every lead.')
      : companySchema,
    title: createTextSchema(maxLengths.title),
    mobile:
      crmKind === 'lead'
        ? createPhoneSchema(maxLengths.leadMobile, regionCode)
        : phoneSchema,
    work: phoneSchema,
    home: phoneSchema,
    other: phoneSchema,
    email: createTextSchema(maxLengths.email)
      .transform(text => text || undefined)
      .pipe(emailSchema.optional()),
    notes: createTextSchema(maxLengths.notes),
  };
  return z.object(
    mapValues(fieldSchemas, (schema, name) =>
      allowStoredValue(schema, storedValues?.[name]),
    ),
  );
}
