/** @jest-environment ./dev/testing/nodeSqliteEnvironment.cjs */
import { randomUUID } from 'node:crypto';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildEventFields,
  buildTaskFields,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { startAppOnBackend } from '../../../dev/testing/startAppOnBackend.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { syncStepArbitrary } from '../../../dev/testing/syncStepArbitrary.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { findRecord } from '../../../src/repositories/recordRepository';
import { listQueuedWrites } from '../../../src/repositories/writeQueueRepository';
import {
  queueCreate,
  queueDelete,
  queueUpdate,
} from '../../../src/sync/queueWrites';
import { commitWrites } from '../../../src/usecases/sync/commitWrites';
import { retryAllWrites } from '../../../src/usecases/sync/retryWrites';
import {
  runSyncCycle,
  syncWithServer,
} from '../../../src/usecases/sync/runSyncCycle';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 5);

/** `keyName` is unique and never edited, so it identifies a record on all three sides. */
const RECORD_TYPES = {
  task: {
    tableName: 'tasks',
    crmName: 'Task',
    keyName: 'subject',
    fields: buildTaskFields(),
  },
  event: {
    tableName: 'events',
    crmName: 'Event',
    keyName: 'title',
    fields: buildEventFields(),
  },
};

const ACTIONS = {
  createInApp,
  editInApp,
  deleteInApp,
  createInCrm,
  editInCrm,
  deleteInCrm,
  goOffline,
  goOnlineAndSync,
  dropServerResponse,
  dropCrmResponse,
};

let backend;
let crm;
let app;
/** The last values that the app gave each record that nobody has deleted or changed in the CRM. */
let uncontestedFieldsByKey;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

function listInCrm(type) {
  return crm[`list${RECORD_TYPES[type].crmName}s`]();
}

async function listInApp(type, database = app.dependencies.database) {
  const rows = await database.query(
    `SELECT id FROM ${RECORD_TYPES[type].tableName}`,
  );
  return Promise.all(rows.map(({ id }) => findRecord(database, type, id)));
}

function getKey(type, record) {
  return record[RECORD_TYPES[type].keyName];
}

function buildUniqueFields(type) {
  return {
    ...RECORD_TYPES[type].fields,
    [RECORD_TYPES[type].keyName]: randomUUID(),
  };
}

async function createInApp({ type }) {
  const fields = buildUniqueFields(type);
  uncontestedFieldsByKey.set(getKey(type, fields), { ...fields });
  await commitWrites(app.dependencies, transaction =>
    queueCreate(transaction, type, randomUUID(), fields),
  );
}

function changeInApp({ type, recordIndex }, queueWrite) {
  return commitWrites(app.dependencies, async transaction => {
    const records = await listInApp(type, transaction);
    if (records.length > 0) {
      await queueWrite(transaction, records[recordIndex % records.length]);
    }
  });
}

function editInApp(step) {
  const { type, changesByType } = step;
  return changeInApp(step, (transaction, record) => {
    Object.assign(
      uncontestedFieldsByKey.get(getKey(type, record)) ?? {},
      changesByType[type],
    );
    return queueUpdate(transaction, type, record.id, changesByType[type]);
  });
}

function deleteInApp(step) {
  return changeInApp(step, (transaction, record) => {
    uncontestedFieldsByKey.delete(getKey(step.type, record));
    return queueDelete(transaction, step.type, record.id);
  });
}

function createInCrm({ type }) {
  const fields = buildUniqueFields(type);
  uncontestedFieldsByKey.set(getKey(type, fields), { ...fields });
  crm[`add${RECORD_TYPES[type].crmName}`](fields);
}

function changeInCrm({ type, recordIndex }, writeRecord) {
  const records = listInCrm(type);
  if (records.length > 0) {
    const record = records[recordIndex % records.length];
    uncontestedFieldsByKey.delete(getKey(type, record));
    writeRecord(record.crmId);
  }
}

async function editInCrm(step) {
  const { type, changesByType } = step;
  const changes = changesByType[type];
  const { events } = await app.user.getSyncPage();
  changeInCrm(step, crmId => {
    // Salesforce events have no key: one whose create response was lost is found only by its times.
    const movesUnlinkedEvent =
      crm === backend.crms.sfCloud &&
      'start' in changes &&
      !events.some(event => event.crmId === crmId);
    if (!movesUnlinkedEvent) {
      crm[`update${RECORD_TYPES[type].crmName}`](crmId, changes);
    }
  });
}

function deleteInCrm(step) {
  changeInCrm(step, crm.deleteRow);
}

function goOffline() {
  app.device.network.setOnline(false);
}

function goOnlineAndSync() {
  app.device.network.setOnline(true);
  return runSyncCycle(app.dependencies);
}

function dropServerResponse({ method }) {
  app.droppedResponseMethods.add(method);
}

function dropCrmResponse() {
  crm.faults.selectFault = requestLine => {
    if (!WRITE_REQUEST.test(requestLine)) {
      return undefined;
    }
    crm.faults.selectFault = () => undefined;
    return 'dropResponse';
  };
}

async function waitUntilIdle() {
  await waitUntil(
    () => app.dependencies.syncStore.getState().runningSyncCount === 0,
  );
  return app.user.waitUntilIdle();
}

async function runSteps(crmType, steps) {
  crm = backend.crms[crmType];
  uncontestedFieldsByKey = new Map();
  for (const type of ['task', 'event']) {
    listInCrm(type).forEach(({ crmId }) => crm.deleteRow(crmId));
    createInCrm({ type });
  }
  app = await startAppOnBackend(backend, crmType);

  for (const step of steps) {
    await ACTIONS[step.actionName](step);
    if (step.pauseMinutes > 0) {
      await waitUntilIdle();
      await backend.advanceClock(step.pauseMinutes * MINUTE_MS);
    }
  }
}

/** Ends the faults, lets every retry run, and then pulls once. Returns the server's records. */
async function finishSync() {
  app.device.network.setOnline(true);
  app.droppedResponseMethods.clear();
  crm.faults.selectFault = () => undefined;
  await waitUntilIdle();
  await retryAllWrites(app.dependencies);
  await waitUntilIdle();
  await backend.advanceClock(HOUR_MS);
  await waitUntilIdle();

  const serverPage = await app.user.pullFromCrm();
  await syncWithServer(app.dependencies);
  return serverPage;
}

function listSortedFields(tasks, events) {
  const listFields = (type, records) =>
    sortBy(records, [RECORD_TYPES[type].keyName])
      .filter(record => !record.deleted)
      .map(record => pick(record, Object.keys(RECORD_TYPES[type].fields)));
  return [...listFields('task', tasks), ...listFields('event', events)];
}

it.each(['sfCloud', 'dynCloud', 'dynOnPrem'])(
  'ends with the phone, the server and %s equal after any edits, deletes, offline periods and lost responses',
  async crmType => {
    const property = fc.asyncProperty(
      fc.array(syncStepArbitrary, { minLength: 30, maxLength: 40 }),
      async steps => {
        await runSteps(crmType, steps);
        const serverPage = await finishSync();

        const crmRecords = listSortedFields(
          listInCrm('task'),
          listInCrm('event'),
        );
        const crmKeys = crmRecords.map(
          record => record.subject ?? record.title,
        );
        expect(listSortedFields(serverPage.tasks, serverPage.events)).toEqual(
          crmRecords,
        );
        expect(
          listSortedFields(await listInApp('task'), await listInApp('event')),
        ).toEqual(crmRecords);
        expect(crmRecords).toEqual(
          expect.arrayContaining([...uncontestedFieldsByKey.values()]),
        );
        expect(crmKeys).toEqual([...new Set(crmKeys)]);
        expect(await listQueuedWrites(app.dependencies.database)).toEqual([]);
        expect(app.device.reportedErrors).toEqual([]);
      },
    );

    // Shrinking would take minutes, because each run uses the real server.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  RUN_COUNT * 30_000,
);
