import {
  activityFieldsSchema,
  contactFieldsSchema,
  eventFieldsSchema,
  idSchema,
  RECORD_PATHS,
  retryRequestSchema,
  taskFieldsSchema,
  timestampSchema,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { z } from 'zod';
import { requireConnection, type Session } from '../auth/sessions.ts';
import type { StoredRecord } from '../database/schema.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import { HttpError } from '../http/HttpError.ts';
import type { ServerContext } from '../ServerContext.ts';
import { acceptCreate } from './acceptCreate.ts';
import { applyDelete } from './applyDelete.ts';
import { applyEdit } from './applyEdit.ts';
import { buildNotice } from './buildNotice.ts';
import { enqueueIfQueued } from './enqueueIfQueued.ts';
import { updateRecord, type RecordKey } from './recordQueries.ts';
import { retryFailedRecords } from './retryFailedRecords.ts';

const idParameterSchema = z.object({ id: idSchema });
const connectionIdSchema = z.object({ crmConnectionId: idSchema });

interface FieldsSchema extends z.ZodType<RecordFields> {
  partial(): z.ZodType<Partial<RecordFields>>;
}

/** Refuses a write that was made for another connection, so it never reaches the wrong CRM. */
function getRecordKey(
  session: Session,
  crmConnectionId: string,
  id: string,
): RecordKey {
  if (requireConnection(session).id !== crmConnectionId) {
    throw new HttpError(
      409,
      'connectionMismatch',
      `crmConnectionId: "${crmConnectionId}" is not the account's connection.`,
      'crmConnectionId',
    );
  }
  return { connectionId: crmConnectionId, id };
}

function registerWriteRoutes(
  api: HttpApi,
  context: ServerContext,
  type: RecordType,
  fieldsSchema: FieldsSchema,
): void {
  const paths = RECORD_PATHS[type];
  const createSchema = connectionIdSchema
    .extend({ id: idSchema, updatedAt: timestampSchema })
    .and(fieldsSchema);
  const editSchema = connectionIdSchema
    .extend({
      changes: fieldsSchema.partial(),
      previous: fieldsSchema.partial().catch({}),
      editedAt: z.record(z.string(), timestampSchema),
    })
    .refine(
      edit => Object.keys(edit.changes).every(name => name in edit.editedAt),
      { path: ['editedAt'], error: 'Give a time for each field in changes.' },
    );

  /** Returns whether a record of this route's type has `key`. */
  function changeRecord(
    key: RecordKey,
    getNewValues: (record: StoredRecord) => Partial<StoredRecord>,
  ): Promise<boolean> {
    return context.database.transaction().execute(async transaction => {
      const record = await updateRecord(transaction, key, current =>
        current.type === type ? getNewValues(current) : {},
      );
      await enqueueIfQueued(transaction, record);
      return record?.type === type;
    });
  }

  api.post(
    paths.create,
    { schema: { body: createSchema } },
    async ({ session, body }, reply) => {
      const { crmConnectionId, id, updatedAt, ...fields } = body;
      const key = getRecordKey(session, crmConnectionId, id);
      await context.database
        .transaction()
        .execute(transaction =>
          acceptCreate(transaction, { ...key, type, fields, updatedAt }),
        );
      return reply.status(202).send();
    },
  );

  api.patch(
    `${paths.update}/:id`,
    { schema: { params: idParameterSchema, body: editSchema } },
    async ({ session, params, body }, reply) => {
      const isFound = await changeRecord(
        getRecordKey(session, body.crmConnectionId, params.id),
        record =>
          record.deleted
            ? {
                notice: buildNotice(
                  record,
                  'was deleted, so your change wasn’t saved.',
                  context.getNow(),
                ),
              }
            : applyEdit(record, body),
      );
      if (!isFound) {
        throw new HttpError(
          404,
          'notFound',
          `id: no ${type} has the id "${params.id}".`,
          'id',
        );
      }
      return reply.status(202).send();
    },
  );

  api.delete(
    `${paths.delete}/:id`,
    { schema: { params: idParameterSchema, querystring: connectionIdSchema } },
    async ({ session, params, query }, reply) => {
      await changeRecord(
        getRecordKey(session, query.crmConnectionId, params.id),
        record => applyDelete(record, context.getNow()),
      );
      return reply.status(202).send();
    },
  );
}

export function registerRecordRoutes(
  api: HttpApi,
  context: ServerContext,
): void {
  registerWriteRoutes(api, context, 'activity', activityFieldsSchema);
  registerWriteRoutes(api, context, 'contact', contactFieldsSchema);
  registerWriteRoutes(api, context, 'task', taskFieldsSchema);
  registerWriteRoutes(api, context, 'event', eventFieldsSchema);

  api.post(
    '/retry',
    { schema: { body: retryRequestSchema } },
    async ({ session, body }, reply) => {
      const connection = requireConnection(session);
      await context.database
        .transaction()
        .execute(transaction =>
          retryFailedRecords(transaction, connection.id, body.recordId),
        );
      return reply.status(202).send();
    },
  );
}
