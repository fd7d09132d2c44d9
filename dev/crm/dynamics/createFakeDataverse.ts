import type { FastifyInstance, FastifyReply } from 'fastify';
import type { FakeCrmData } from '../FakeCrm.ts';
import { REP_NAME } from '../territory.ts';
import {
  createDataverseState,
  DataverseStore,
  type DataverseState,
} from './DataverseStore.ts';
import { listLoggedActivities } from './listLoggedActivities.ts';
import { createPersonOperations } from './personOperations.ts';
import { registerWebApiRoutes } from './registerWebApiRoutes.ts';
import { createScheduleOperations } from './scheduleOperations.ts';
import type { Edition } from './tableDefinitions.ts';

const VENDOR_RESPONSES = {
  serverError: (reply: FastifyReply): FastifyReply =>
    reply.status(500).send({
      error: { code: '0x80040216', message: 'An unexpected error occurred.' },
    }),
  rateLimit: (reply: FastifyReply): FastifyReply =>
    reply
      .status(429)
      .header('Retry-After', 20)
      .send({
        error: {
          code: '0x80072322',
          message:
            'Number of requests exceeded the limit of 6000 over time window of 300 seconds.',
        },
      }),
};

interface FakeDataverse extends FakeCrmData {
  state: DataverseState;
  /** For `installFaultInjector`. */
  vendorResponses: typeof VENDOR_RESPONSES;
  /** Adds the Web API, without authentication. `serviceRootPath` ends in a slash. */
  registerRoutes(http: FastifyInstance, serviceRootPath: string): void;
}

interface FakeDataverseOptions {
  getNow: () => Date;
  edition: Edition;
  /** The state of an earlier run. Without it the organization has no people. */
  state?: DataverseState;
}

/** Returns the records and the Web API of one Dynamics 365 organization. */
export function createFakeDataverse({
  getNow,
  edition,
  state = createDataverseState(),
}: FakeDataverseOptions): FakeDataverse {
  const store = new DataverseStore(state, edition, getNow);
  if (!store.findRow('systemuser', state.userId)) {
    const [firstname, lastname] = REP_NAME.split(' ');
    store.insertRow('systemuser', {
      systemuserid: state.userId,
      firstname,
      lastname,
    });
  }
  return {
    ...createPersonOperations(store),
    ...createScheduleOperations(store),
    listLoggedActivities: () => listLoggedActivities(store),
    tableNames: store.tables
      .map(table => table.name)
      .filter(name => name !== 'systemuser'),
    listRows: tableName =>
      Object.entries(state.tables[tableName] ?? {}).map(([id, row]) => ({
        id,
        values: { ...row },
      })),
    insertRow: (tableName, values) => store.insertRow(tableName, values),
    updateRow: (id, values) => store.updateRow(id, values),
    deleteRow: id => store.deleteRow(id),
    state,
    vendorResponses: VENDOR_RESPONSES,
    registerRoutes(http, serviceRootPath) {
      http.register(async webApi =>
        registerWebApiRoutes(webApi, store, serviceRootPath),
      );
    },
  };
}
