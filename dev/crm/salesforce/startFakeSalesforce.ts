import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { FakeCrm, LoggedActivity, RowValues } from '../FakeCrm.ts';
import { installFaultInjector } from '../installFaultInjector.ts';
import {
  createOrganizationState,
  Organization,
  type OrganizationState,
} from './Organization.ts';
import { registerOAuthRoutes } from './registerOAuthRoutes.ts';
import { registerRestRoutes } from './registerRestRoutes.ts';
import { insertPerson, insertSetupRows } from './seedOrganization.ts';

const ACTIVITY_KINDS: Record<string, LoggedActivity['kind']> = {
  Call: 'call',
  Email: 'email',
};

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

function convertToLoggedActivity(task: RowValues): LoggedActivity {
  return {
    crmId: String(task.Id),
    kind: ACTIVITY_KINDS[String(task.TaskSubtype)] ?? 'other',
    subject: String(task.Subject),
    text: String(task.Description),
    durationSec:
      typeof task.CallDurationInSeconds === 'number'
        ? task.CallDurationInSeconds
        : null,
    personCrmId: task.WhoId ? String(task.WhoId) : null,
  };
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

  const listLiveRows = (objectName: string): RowValues[] =>
    organization.listRows(objectName).filter(row => !row.IsDeleted);
  return {
    url: await http.listen({ host: '127.0.0.1', port }),
    faults,
    state,
    addPerson: person => insertPerson(organization, person),
    // A task that was completed in the app has no description; every logged activity has one.
    listLoggedActivities: () =>
      listLiveRows('Task')
        .filter(task => task.IsClosed && task.Description)
        .map(convertToLoggedActivity),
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
      listLiveRows(objectName).map(row => ({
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
