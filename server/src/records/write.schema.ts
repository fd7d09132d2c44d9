import {
  activityFieldsSchema,
  contactFieldsSchema,
  eventFieldsSchema,
  idSchema,
  removeUnstorableCharacters,
  syncPageSchema,
  taskFieldsSchema,
  timestampSchema,
  type RecordEdit,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { flattenObject } from 'es-toolkit';
import { z } from 'zod';

export const connectionIdSchema = z.object({ crmConnectionId: idSchema });
type ConnectionId = z.infer<typeof connectionIdSchema>;

interface FieldsSchema extends z.ZodType<RecordFields> {
  partial(): z.ZodType<Partial<RecordFields>>;
}

interface WriteSchemas {
  createSchema: z.ZodType<
    ConnectionId & { id: string; updatedAt: string } & RecordFields
  >;
  editSchema: z.ZodType<ConnectionId & RecordEdit<RecordFields>>;
}

const { activities, contacts, tasks, events } = syncPageSchema.shape;

/** `input` has the app's limits. `synced` has none, because a previous value can come from the CRM. */
const FIELDS_SCHEMAS: Record<
  RecordType,
  Record<'input' | 'synced', FieldsSchema>
> = {
  activity: { input: activityFieldsSchema, synced: activities.element },
  contact: { input: contactFieldsSchema, synced: contacts.element },
  task: { input: taskFieldsSchema, synced: tasks.element },
  event: { input: eventFieldsSchema, synced: events.element },
};

function hasOnlyStorableText(fields: object): boolean {
  return Object.values(flattenObject(fields)).every(
    value =>
      typeof value !== 'string' || removeUnstorableCharacters(value) === value,
  );
}

export function buildWriteSchemas(type: RecordType): WriteSchemas {
  const { input, synced } = FIELDS_SCHEMAS[type];
  return {
    createSchema: connectionIdSchema
      .extend({ id: idSchema, updatedAt: timestampSchema })
      .and(input),
    editSchema: connectionIdSchema
      .extend({
        changes: input.partial(),
        // An invalid previous value must not block the edit that corrects it.
        previous: synced.partial().refine(hasOnlyStorableText).catch({}),
        editedAt: z.record(z.string(), timestampSchema),
      })
      .refine(
        edit => Object.keys(edit.changes).every(name => name in edit.editedAt),
        {
          path: ['editedAt'],
          error: 'Give a time for each field in changes.',
        },
      ),
  };
}
