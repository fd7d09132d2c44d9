import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './activity.schema.ts';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from './common.schema.ts';
import { e164Schema } from './phoneNumber.ts';

export const LEAD_PHONE_LABELS = ['mobile', 'work'] as const;
export const PHONE_LABELS = [...LEAD_PHONE_LABELS, 'home', 'other'] as const;

/** One number of a CRM phone field. A field that holds two numbers yields two entries. */
const contactPhoneSchema = z.object({
  label: z.enum(PHONE_LABELS),
  /** The whole CRM field as it was typed. */
  text: createTextSchema(200),
  /** Null when `text` cannot be parsed; such a number is shown but never matched. */
  e164: e164Schema.nullable(),
  extension: createTextSchema(40).nullable(),
});
export type ContactPhone = z.infer<typeof contactPhoneSchema>;

export const contactFieldsSchema = z.object({
  crmKind: z.enum(['contact', 'lead']),
  firstName: createTextSchema(255),
  lastName: createTextSchema(255).min(1),
  company: createTextSchema(255).nullable(),
  title: createTextSchema(255).nullable(),
  phones: z.array(contactPhoneSchema).max(20),
  emails: z.array(createTextSchema(254)).max(3),
  address: createTextSchema(1000).nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** A lead's description. Always null for a contact. */
  notes: createTextSchema(MAX_NOTE_LENGTH).nullable(),
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export function getFullName({
  firstName,
  lastName,
}: Pick<ContactFields, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}
