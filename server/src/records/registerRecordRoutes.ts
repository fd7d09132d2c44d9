import {
  discardRequestSchema,
  getFieldNames,
  idSchema,
  RECORD_PATHS,
  retryRequestSchema,
  type RecordType,
} from '@afterdial/contracts';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { requireConnection } from '../auth/sessions.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';
import { acceptCreate } from './acceptCreate.ts';
import { acceptDelete } from './acceptDelete.ts';
import { acceptEdit } from './acceptEdit.ts';
import { discardFailedEdit } from './discardFailedEdit.ts';
import { retryFailedRecords } from './retryFailedRecords.ts';
import { runWrite } from './runWrite.ts';
import { buildWriteSchemas, connectionIdSchema } from './write.schema.ts';

const idParameterSchema = z.object({ id: idSchema });

function registerWriteRoutes(
  api: HttpApi,
  { database, getNow }: ServerContext,
  type: RecordType,
): void {
  const paths = RECORD_PATHS[type];
  const { createSchema, editSchema } = buildWriteSchemas(type);

  api.post(
    paths.create,
    { schema: { body: createSchema } },
    async ({ session, body }, reply) => {
      const { crmConnectionId, id, updatedAt, ...fields } = body;
      await runWrite(
        database,
        session,
        crmConnectionId,
        (transaction, connection) =>
          acceptCreate(
            transaction,
            { connection, type, id },
            fields,
            updatedAt,
          ),
      );
      return reply.status(202).send();
    },
  );

  for (const path of uniq([paths.update, paths.create])) {
    api.patch(
      `${path}/:id`,
      { schema: { params: idParameterSchema, body: editSchema } },
      async ({ session, params: { id }, body }, reply) => {
        const { crmConnectionId, ...edit } = body;
        await runWrite(
          database,
          session,
          crmConnectionId,
          (transaction, connection) =>
            acceptEdit(transaction, { connection, type, id }, edit, getNow()),
        );
        return reply.status(202).send();
      },
    );
  }

  api.delete(
    `${paths.delete}/:id`,
    { schema: { params: idParameterSchema, querystring: connectionIdSchema } },
    async ({ session, params: { id }, query: { crmConnectionId } }, reply) => {
      await runWrite(
        database,
        session,
        crmConnectionId,
        (transaction, connection) =>
          acceptDelete(transaction, { connection, type, id }, getNow()),
      );
      return reply.status(202).send();
    },
  );
}

export function registerRecordRoutes(
  api: HttpApi,
  context: ServerContext,
): void {
  for (const type of getFieldNames(RECORD_PATHS)) {
    registerWriteRoutes(api, context, type);
  }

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

  api.post(
    '/discard',
    { schema: { body: discardRequestSchema } },
    async ({ session, body }, reply) => {
      const key = {
        connectionId: requireConnection(session).id,
        id: body.recordId,
      };
      await context.database
        .transaction()
        .execute(transaction => discardFailedEdit(transaction, key));
      return reply.status(202).send();
    },
  );
}
