import {
  getFieldNames,
  idSchema,
  RECORD_PATHS,
  retryRequestSchema,
  type RecordType,
} from '@afterdial/contracts';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { requireConnection, type Session } from '../auth/sessions.ts';
import type { Database, StoredRecord } from '../database/schema.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import { HttpError } from '../http/HttpError.ts';
import type { ServerContext } from '../ServerContext.ts';
import { acceptCreate } from './acceptCreate.ts';
import { applyDelete } from './applyDelete.ts';
import { applyEdit } from './applyEdit.ts';
import { buildNotice } from './buildNotice.ts';
import { enqueueIfQueued } from './enqueueIfQueued.ts';
import { followMerges } from './followMerges.ts';
import {
  findRecord,
  lockRecords,
  updateRecord,
  type RecordKey,
} from './recordQueries.ts';
import {
  findCreateViolation,
  findDeleteViolation,
  findEditViolation,
  type RuleViolation,
} from './recordRules.ts';
import { retryFailedRecords } from './retryFailedRecords.ts';
import { buildWriteSchemas, connectionIdSchema } from './write.schema.ts';

const idParameterSchema = z.object({ id: idSchema });

/**
 * Runs `storeWrite` under the connection's lock, and refuses a write that was made for another
 * connection. A violation is thrown after the commit, so a new version restores the app's copy.
 */
async function runWrite(
  { database }: ServerContext,
  session: Session,
  crmConnectionId: string,
  storeWrite: (transaction: Database) => Promise<RuleViolation | null>,
): Promise<void> {
  const violation = await database.transaction().execute(async transaction => {
    if (
      requireConnection(session).id !== crmConnectionId ||
      !(await lockRecords(transaction, crmConnectionId))
    ) {
      throw new HttpError(
        409,
        'connectionMismatch',
        `crmConnectionId: "${crmConnectionId}" is not the account's connection.`,
        'crmConnectionId',
      );
    }
    return storeWrite(transaction);
  });
  if (violation) {
    const { field, message } = violation;
    throw new HttpError(400, 'invalidRequest', `${field}: ${message}`, field);
  }
}

async function saveAndEnqueue(
  transaction: Database,
  key: RecordKey,
  values: Partial<StoredRecord>,
): Promise<void> {
  await enqueueIfQueued(
    transaction,
    await updateRecord(transaction, key, () => values),
  );
}

function registerWriteRoutes(
  api: HttpApi,
  context: ServerContext,
  type: RecordType,
): void {
  const paths = RECORD_PATHS[type];
  const { createSchema, editSchema } = buildWriteSchemas(type);

  api.post(
    paths.create,
    { schema: { body: createSchema } },
    async ({ session, body }, reply) => {
      const { crmConnectionId: connectionId, id, updatedAt, ...fields } = body;
      await runWrite(context, session, connectionId, async transaction => {
        const violation = findCreateViolation(
          fields,
          requireConnection(session).crmType,
        );
        if (violation) {
          return violation;
        }
        const record = await acceptCreate(transaction, {
          connectionId,
          id,
          type,
          updatedAt,
          fields: await followMerges(transaction, connectionId, fields),
        });
        return record.type === type
          ? null
          : { field: 'id', message: 'A record of another type has this id.' };
      });
      return reply.status(202).send();
    },
  );

  for (const path of uniq([paths.update, paths.create])) {
    api.patch(
      `${path}/:id`,
      { schema: { params: idParameterSchema, body: editSchema } },
      async ({ session, params: { id }, body }, reply) => {
        const { crmConnectionId: connectionId, ...edit } = body;
        await runWrite(context, session, connectionId, async transaction => {
          const record: StoredRecord | undefined = await findRecord(
            transaction,
            { connectionId, id },
          );
          if (record?.type !== type) {
            throw new HttpError(
              404,
              'notFound',
              `id: no ${type} has the id "${id}".`,
              'id',
            );
          }
          if (record.deleted) {
            const notice = buildNotice(
              record,
              'was deleted, so your change wasn’t saved.',
              context.getNow(),
            );
            await saveAndEnqueue(transaction, record, { notice });
            return null;
          }
          const changes = await followMerges(
            transaction,
            connectionId,
            edit.changes,
          );
          const violation = findEditViolation(
            record.fields,
            changes,
            requireConnection(session).crmType,
          );
          await saveAndEnqueue(
            transaction,
            record,
            violation ? {} : applyEdit(record, { ...edit, changes }),
          );
          return violation;
        });
        return reply.status(202).send();
      },
    );
  }

  api.delete(
    `${paths.delete}/:id`,
    { schema: { params: idParameterSchema, querystring: connectionIdSchema } },
    async ({ session, params: { id }, query }, reply) => {
      const connectionId = query.crmConnectionId;
      await runWrite(context, session, connectionId, async transaction => {
        const record = await findRecord(transaction, { connectionId, id });
        if (record?.type !== type) {
          return null;
        }
        const violation = findDeleteViolation(record.fields);
        await saveAndEnqueue(
          transaction,
          record,
          violation ? {} : applyDelete(record, context.getNow()),
        );
        return violation;
      });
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
}
