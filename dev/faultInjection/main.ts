import { parseArgs } from 'node:util';
import {
  activityFieldsSchema,
  crmTypeSchema,
  type ActivityFields,
} from '@afterdial/contracts';
import { delay, range, sumBy } from 'es-toolkit';
import {
  assertCanCreateDatabases,
  createTemporaryDatabase,
} from '../prerequisites/postgres.ts';
import { exitWithError } from '../prerequisites/PrerequisiteError.ts';
import { buildCallFields, MINUTE_MS } from '../testing/builders.ts';
import { countDeliveries } from './countDeliveries.ts';
import { createFaultSelector } from './createFaultSelector.ts';
import { SimulatedRep } from './SimulatedRep.ts';
import { startCluster, type Cluster } from './startCluster.ts';

const ACTIVITY_COUNT = 3000;
const REPS_PER_CRM_TYPE = 5;
const ACTIVITIES_PER_KILL = 600;
const TICK_INTERVAL_MS = 500;
const SIMULATED_MS_PER_TICK = 4 * MINUTE_MS;
const TICKS_PER_TOKEN_EXPIRY = 10;
const TIMEOUT_MS = 270_000;
const CRM_TYPES = crmTypeSchema.options;

const countsByEventName = new Map<string, number>();

function countEvent(eventName: string): void {
  countsByEventName.set(eventName, (countsByEventName.get(eventName) ?? 0) + 1);
}

/** Every tenth activity of a kind has a long note, which takes Dynamics an extra request. */
function planActivities(repIndex: number): ActivityFields[] {
  const kinds = activityFieldsSchema.shape.kind.options;
  const countPerKind =
    ACTIVITY_COUNT / CRM_TYPES.length / REPS_PER_CRM_TYPE / kinds.length;
  return range(countPerKind).flatMap(index =>
    kinds.map(kind =>
      buildCallFields({
        kind,
        subject: `${kind} ${index} of rep ${repIndex}`,
        body: index % 10 === 0 ? 'x'.repeat(5000) : 'Short note',
      }),
    ),
  );
}

async function connectReps(cluster: Cluster): Promise<SimulatedRep[]> {
  CRM_TYPES.forEach(crmType =>
    cluster.crms[crmType].addPerson({ firstName: 'Priya', lastName: 'Raman' }),
  );
  const reps = CRM_TYPES.flatMap(crmType =>
    range(REPS_PER_CRM_TYPE).map(
      repIndex =>
        new SimulatedRep(
          cluster,
          crmType,
          planActivities(repIndex),
          countEvent,
        ),
    ),
  );
  for (const rep of reps) {
    await rep.signInAndConnect();
  }
  return reps;
}

function enableCrmFaults({ crms }: Cluster, seed: string): void {
  for (const crmType of CRM_TYPES) {
    const selectFault = createFaultSelector(`${seed}:${crmType}`, fault =>
      countEvent(`${crmType}.${fault}`),
    );
    // The sign-in page is opened by a browser, not by the server.
    crms[crmType].faults.selectFault = requestLine =>
      requestLine.includes('/authorize') ? undefined : selectFault();
  }
}

/** Moves the clock, expires tokens and kills servers until every activity is logged or TIMEOUT_MS has passed. */
async function injectFaultsUntilLogged(
  cluster: Cluster,
  reps: SimulatedRep[],
): Promise<number> {
  let loggedCount = 0;
  let nextKillAtCount = ACTIVITIES_PER_KILL;
  for (
    let tick = 1;
    loggedCount < ACTIVITY_COUNT && performance.now() < TIMEOUT_MS;
    tick++
  ) {
    if (loggedCount >= nextKillAtCount) {
      console.log(`loggedCount=${loggedCount}: sending SIGKILL to a server`);
      nextKillAtCount += ACTIVITIES_PER_KILL;
      await cluster.replaceOlderServer();
    }
    if (tick % TICKS_PER_TOKEN_EXPIRY === 0) {
      countEvent('tokenExpiry');
      CRM_TYPES.forEach(crmType => cluster.crms[crmType].expireAccessTokens());
    }
    await cluster.advanceClock(SIMULATED_MS_PER_TICK);
    await delay(TICK_INTERVAL_MS);
    await Promise.all(reps.map(rep => rep.runSyncCycle()));
    loggedCount = sumBy(reps, rep => rep.countLoggedActivities());
  }
  return loggedCount;
}

/** Returns whether every activity is logged and has exactly one CRM record. */
async function runScenario(cluster: Cluster, seed: string): Promise<boolean> {
  const reps = await connectReps(cluster);
  enableCrmFaults(cluster, seed);
  const [loggedCount] = await Promise.all([
    injectFaultsUntilLogged(cluster, reps),
    ...reps.map(rep => rep.sendActivities()),
  ]);

  const counts = CRM_TYPES.map(crmType =>
    countDeliveries(
      cluster.crms[crmType],
      reps
        .filter(rep => rep.crmType === crmType)
        .flatMap(rep => rep.plannedActivities),
    ),
  );
  const lostCount = sumBy(counts, count => count.lostCount);
  const duplicateCount = sumBy(counts, count => count.duplicateCount);
  console.log(
    [...countsByEventName]
      .map(([name, count]) => `${name}=${count}`)
      .sort()
      .join('\n'),
  );
  console.log(
    `loggedCount=${loggedCount} elapsedSec=${Math.round(performance.now() / 1000)}`,
  );
  console.log(`lostCount=${lostCount} duplicateCount=${duplicateCount}`);
  return (
    loggedCount === ACTIVITY_COUNT && lostCount === 0 && duplicateCount === 0
  );
}

async function runFaultInjection(): Promise<void> {
  // The seed fixes each sequence of faults. Which request meets which fault also depends on timing.
  const { seed } = parseArgs({
    options: { seed: { type: 'string', default: '1' } },
  }).values;
  console.log(`seed=${seed} activityCount=${ACTIVITY_COUNT}`);

  await assertCanCreateDatabases();
  const database = await createTemporaryDatabase();
  try {
    const cluster = await startCluster(database.url, seed, fault =>
      countEvent(`server.${fault}`),
    );
    const hasPassed = await runScenario(cluster, seed).finally(cluster.close);
    process.exitCode = hasPassed ? 0 : 1;
  } finally {
    await database.drop();
  }
}

// TIMEOUT_MS is checked between ticks, so it does not end a request that is never answered.
AbortSignal.timeout(TIMEOUT_MS + MINUTE_MS).addEventListener('abort', () =>
  exitWithError(new Error(`The run exceeded TIMEOUT_MS=${TIMEOUT_MS}`)),
);

runFaultInjection().catch(exitWithError);
