import { z } from 'zod';
import type { ActivityFields } from './activity.schema.ts';
import { getFullName, type ContactFields } from './contact.schema.ts';
import type { EventFields } from './event.schema.ts';
import type { TaskFields } from './task.schema.ts';

/** The four kinds of record that are synced between the phone and the CRM. */
export interface FieldsByRecordType {
  activity: ActivityFields;
  contact: ContactFields;
  task: TaskFields;
  event: EventFields;
}
export type RecordType = keyof FieldsByRecordType;
export type RecordFields = FieldsByRecordType[RecordType];

/** The progress of a record's latest write. "logged" means that the CRM has it. */
const deliverySchema = z.object({
  logState: z.enum(['pending', 'queued', 'logged', 'failed', 'skipped']),
  error: z.string().nullable(),
  attempts: z.number(),
  nextAttemptAt: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;
export type LogState = Delivery['logState'];

export const QUEUED_DELIVERY = {
  logState: 'queued',
  error: null,
  attempts: 0,
  nextAttemptAt: null,
} as const;
export const PENDING_DELIVERY = {
  ...QUEUED_DELIVERY,
  logState: 'pending',
} as const;
export const LOGGED_DELIVERY = {
  ...QUEUED_DELIVERY,
  logState: 'logged',
} as const;

export const recordMetadataSchema = deliverySchema.extend({
  id: z.string(),
  crmId: z.string().nullable(),
  updatedAt: z.string(),
});
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

/** True for a record in the CRM whose edit has failed and gets no further automatic attempt. */
export function hasDiscardableEdit(record: {
  crmId: string | null;
  logState: LogState;
  nextAttemptAt: Date | string | null;
}): boolean {
  return (
    record.crmId !== null &&
    record.logState === 'failed' &&
    record.nextAttemptAt === null
  );
}

export type RecordOf<Type extends RecordType> = RecordMetadata &
  FieldsByRecordType[Type];
export type Activity = RecordOf<'activity'>;
export type Contact = RecordOf<'contact'>;
export type Task = RecordOf<'task'>;
export type CalendarEvent = RecordOf<'event'>;

/** The URL paths of each write. The app creates and deletes leads only, but edits any person. */
export const RECORD_PATHS: Record<
  RecordType,
  Record<'create' | 'update' | 'delete', string>
> = {
  activity: {
    create: '/activities',
    update: '/activities',
    delete: '/activities',
  },
  contact: { create: '/leads', update: '/contacts', delete: '/leads' },
  task: { create: '/tasks', update: '/tasks', delete: '/tasks' },
  event: { create: '/events', update: '/events', delete: '/events' },
};

/** Returns the person that `fields` refers to. A contact itself refers to nobody. */
export function getContactId(fields: object): string | null {
  return 'contactId' in fields && typeof fields.contactId === 'string'
    ? fields.contactId
    : null;
}

/** Returns the text by which the user knows a record. */
export function getRecordTitle(fields: RecordFields): string {
  if ('lastName' in fields) {
    return getFullName(fields);
  }
  return 'subject' in fields ? fields.subject : fields.title;
}
