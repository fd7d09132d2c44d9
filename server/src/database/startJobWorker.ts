import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  run,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import type { ServerOptions } from '../ServerContext.ts';
import { createPool } from './createPool.ts';
import type { JobPayloads } from './enqueueJob.ts';

/** 200 calls a second keep 120 jobs waiting, at three Dynamics requests of 200 ms each. */
const CONCURRENCY = 200;
const POLL_INTERVAL_MS = 60_000;
const NUDGE_INTERVAL_MS = 20;

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
};

/**
 * PostgreSQL announces a new job, but not that a queue is free again or that a delay has ended.
 * One timer looks for those jobs, because a short `pollInterval` would apply to every idle worker.
 */
function nudgePeriodically(workerPool: WorkerPool, events: WorkerEvents): void {
  let runningFetchCount = 0;
  events.on('worker:getJob:start', () => (runningFetchCount += 1));
  events.on('worker:getJob:empty', () => (runningFetchCount -= 1));
  events.on('worker:getJob:error', () => (runningFetchCount -= 1));
  events.on('job:start', () => (runningFetchCount -= 1));

  const timer = setInterval(() => {
    // A nudge makes every worker that is fetching fetch again.
    if (runningFetchCount === 0) {
      workerPool.nudge(1);
    }
  }, NUDGE_INTERVAL_MS);
  events.once('pool:gracefulShutdown', () => clearInterval(timer));
}

/** Migrates the job queue's own schema, then starts taking jobs. */
export async function startJobWorker(
  { databaseUrl, logger }: Pick<ServerOptions, 'databaseUrl' | 'logger'>,
  handlers: JobHandlers,
): Promise<{ id: string; stop(): Promise<void> }> {
  const events: WorkerEvents = new EventEmitter();
  const workerId = new Promise<string>(resolve => {
    events.once('pool:create', ({ workerPool }) => {
      nudgePeriodically(workerPool, events);
      resolve(workerPool.id);
    });
  });

  // graphile-worker would remove the error listeners of a pool of its own before that pool has closed.
  const pgPool = createPool({ connectionString: databaseUrl }, logger);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    events,
    // Payloads come only from `enqueueJob`, which checks their types.
    taskList: handlers as TaskList,
    logger: new WorkerLogger(() => (level: string, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });

  return {
    id: await workerId,
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
