import { crmTypeSchema, entitlementSchema } from '@afterdial/contracts';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { HttpApi } from '../../server/src/http/HttpApi.ts';
import { setEntitlementState } from '../billing/setEntitlementState.ts';
import { rowValuesSchema, type ControlStatus } from './control.schema.ts';
import type { DevBackend } from './DevBackend.ts';

const MAX_ROW_COUNT = 100;

/** The routes behind the preview's control panel. Only the dev backend has them. */
export function registerControlRoutes(api: HttpApi, backend: DevBackend): void {
  const { crms } = backend;
  const crmParameters = z.object({ crmType: crmTypeSchema });
  const rowParameters = crmParameters.extend({ id: z.string() });

  api.get('/dev/status', (): ControlStatus => ({
    databaseId: backend.databaseId,
    clockOffsetMs: backend.getClockOffsetMs(),
    latestMessage: backend.inbox.messages.at(-1),
    tableNamesByCrmType: mapValues(crms, crm => crm.tableNames),
    onPremisesLogin: crms.dynOnPrem.getLogin(),
  }));

  api.post(
    '/dev/clock',
    { schema: { body: z.object({ durationMs: z.int().positive() }) } },
    async ({ body }) => {
      await backend.advanceClock(body.durationMs);
    },
  );

  api.post(
    '/dev/entitlement',
    { schema: { body: entitlementSchema.pick({ userId: true, state: true }) } },
    ({ body }) => setEntitlementState(backend, body.userId, body.state),
  );

  api.post(
    '/dev/crms/:crmType/revoke',
    { schema: { params: crmParameters } },
    async ({ params }) => {
      crms[params.crmType].revokeAccess();
    },
  );

  api.post(
    '/dev/adfs',
    { schema: { body: z.object({ isEnabled: z.boolean() }) } },
    async ({ body }) => {
      crms.dynOnPrem.state.authentication = body.isEnabled ? 'AD FS' : 'NTLM';
    },
  );

  api.get(
    '/dev/crms/:crmType/tables/:tableName',
    { schema: { params: crmParameters.extend({ tableName: z.string() }) } },
    ({ params }) =>
      crms[params.crmType]
        .listRows(params.tableName)
        .slice(-MAX_ROW_COUNT)
        .reverse(),
  );

  api.patch(
    '/dev/crms/:crmType/rows/:id',
    { schema: { params: rowParameters, body: rowValuesSchema } },
    async ({ params, body }) => {
      crms[params.crmType].updateRow(params.id, body);
    },
  );

  api.delete(
    '/dev/crms/:crmType/rows/:id',
    { schema: { params: rowParameters } },
    async ({ params }) => {
      crms[params.crmType].deleteRow(params.id);
    },
  );
}
