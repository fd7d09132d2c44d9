import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { FakeCrm } from '../FakeCrm.ts';
import { installFaultInjector } from '../installFaultInjector.ts';
import {
  createOrganizationState,
  Organization,
  type OrganizationState,
} from './Organization.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerRestRoutes } from './registerRestRoutes.ts';
import { insertSetupRows } from './seedOrganization.ts';
import { createUserOperations, listUndeletedRows } from './userOperations.ts';

export interface FakeSalesforce extends FakeCrm {
  state: OrganizationState;
  expireQueryLocators(): void;
}

interface FakeSalesforceOptions {
  port: number;
  getNow: () => Date;
  /** The state of an earlier run. Without it the organization has no people. */
  state?: OrganizationState;
}

/** Starts an HTTP server on loopback that speaks Salesforce's OAuth and REST protocols. */
export async function startFakeSalesforce({
  port,
  getNow,
  state: savedState,
}: FakeSalesforceOptions): Promise<FakeSalesforce> {
  const state = savedState ?? createOrganizationState();
  const organization = new Organization(state, getNow);
  if (!savedState) {
    insertSetupRows(organization);
  }
  const queryResultsByLocator = new Map<string, object[]>();

  const http = Fastify({ forceCloseConnections: true });
  await http.register(formBody);
  http.addHook('onRequest', async (_request, reply) => {
    reply.header('Date', getNow().toUTCString());
  });
  const faults = installFaultInjector(http, {
    serverError: reply =>
      reply.status(500).send([
        {
          message: 'An unexpected error occurred.',
          errorCode: 'UNKNOWN_EXCEPTION',
        },
      ]),
    rateLimit: reply =>
      reply.status(403).send([
        {
          message: 'ConcurrentRequests Limit exceeded.',
          errorCode: 'REQUEST_LIMIT_EXCEEDED',
        },
      ]),
  });
  registerOAuthRoutes(http, organization);
  await http.register(async restApi =>
    registerRestRoutes(restApi, organization, queryResultsByLocator),
  );

  return {
    url: await http.listen({ host: '127.0.0.1', port }),
    faults,
    state,
    ...createUserOperations(organization),
    expireAccessTokens() {
      state.grants = state.grants.map(grant => ({
        ...grant,
        accessTokens: [],
      }));
    },
    revokeAccess() {
      state.grants = [];
    },
    expireQueryLocators: () => queryResultsByLocator.clear(),
    tableNames: ['Task', 'Event', 'Contact', 'Lead', 'Account'],
    listRows: objectName =>
      listUndeletedRows(organization, objectName).map(row => ({
        id: String(row.Id),
        values: { ...row },
      })),
    insertRow: (objectName, values) =>
      organization.insertRow(objectName, values),
    updateRow: (id, values) => organization.updateRow(id, values),
    deleteRow: id => organization.updateRow(id, { IsDeleted: true }),
    close: () => http.close(),
  };
}
