import { z } from 'zod';
import { accountSchema } from './account.schema.ts';
import { activityFieldsSchema } from './activity.schema.ts';
import { idSchema } from './common.schema.ts';
import { contactFieldsSchema } from './contact.schema.ts';
import { eventFieldsSchema } from './event.schema.ts';
import { recordMetadataSchema, type RecordMetadata } from './record.schema.ts';
import { taskFieldsSchema } from './task.schema.ts';

const syncMetadataSchema = z.object({
  deleted: z.boolean(),
  /** The person that replaced this merged contact or converted lead. */
  mergedIntoId: z.string().nullable(),
  /** Tells the user that their latest change to this record was not applied. */
  notice: z.object({ message: z.string(), createdAt: z.string() }).nullable(),
});
export type RecordNotice = NonNullable<
  z.infer<typeof syncMetadataSchema>['notice']
>;
export type SyncedRecordMetadata = RecordMetadata &
  z.infer<typeof syncMetadataSchema>;

const metadataShape = {
  ...recordMetadataSchema.shape,
  ...syncMetadataSchema.shape,
};

// Text that comes from a CRM is not subject to the app's input limits.
const crmText = z.string();
const nullableCrmText = crmText.nullable();

const syncedContactSchema = contactFieldsSchema.extend({
  ...metadataShape,
  firstName: crmText,
  lastName: crmText,
  company: nullableCrmText,
  title: nullableCrmText,
  phones: z.array(
    contactFieldsSchema.shape.phones.element.extend({
      text: crmText,
      e164: nullableCrmText,
      extension: nullableCrmText,
    }),
  ),
  emails: z.array(crmText),
  address: nullableCrmText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: nullableCrmText,
});

export const syncQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
});

export const syncPageSchema = z.object({
  account: accountSchema,
  activities: z.array(
    activityFieldsSchema.extend({ ...metadataShape, userId: z.string() }),
  ),
  contacts: z.array(syncedContactSchema),
  tasks: z.array(
    taskFieldsSchema.extend({ ...metadataShape, subject: crmText }),
  ),
  events: z.array(
    eventFieldsSchema.extend({
      ...metadataShape,
      title: crmText,
      start: crmText,
      end: crmText,
      location: nullableCrmText,
    }),
  ),
  /** The value of `since` for the next request. */
  cursor: z.number(),
  hasMore: z.boolean(),
  /** True while the server is pulling from the CRM or writing to it. */
  isCrmBusy: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** Retries one failed write, or all of them when `recordId` is absent. */
export const retryRequestSchema = z.object({ recordId: idSchema.optional() });
export type RetryRequest = z.infer<typeof retryRequestSchema>;

export const discardRequestSchema = z.object({ recordId: idSchema });
export type DiscardRequest = z.infer<typeof discardRequestSchema>;
