import { pick } from 'es-toolkit';
import { createDatabase } from '../../server/src/database/createDatabase.ts';
import { createLogger } from '../../server/src/http/createLogger.ts';
import type { DevBackend } from '../backend/DevBackend.ts';
import { rescheduleJobs } from '../backend/rescheduleJobs.ts';
import type { Fault } from '../crm/installFaultInjector.ts';
import { startFakeCrms } from '../crm/startFakeCrms.ts';
import { startMailInbox } from '../mail/startMailInbox.ts';
import {
  startServerProcess,
  type ServerProcess,
} from './startServerProcess.ts';

export interface Cluster extends Pick<
  DevBackend,
  'crms' | 'inbox' | 'getNow' | 'advanceClock' | 'close'
> {
  /** Alternates between the two processes, as a load balancer does. */
  getNextApiUrl(): string;
  getNewerApiUrl(): string;
  /** Kills the older process with SIGKILL and starts a new one. */
  replaceOlderServer(): Promise<void>;
}

/** Starts two server processes on one database, with the fake CRMs and a mail inbox, all on loopback. */
export async function startCluster(
  databaseUrl: string,
  seed: string,
  onFault: (fault: Fault) => void,
): Promise<Cluster> {
  let clockOffsetMs = 0;
  let startCount = 0;
  let requestCount = 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);
  const database = createDatabase(databaseUrl, createLogger('error'));
  const inbox = await startMailInbox();
  const crms = await startFakeCrms({ getNow });

  function startServer(): Promise<ServerProcess> {
    startCount += 1;
    const crmAddresses = {
      sfCloud: pick(crms.sfCloud, ['url']),
      dynCloud: pick(crms.dynCloud, ['url']),
      dynOnPrem: pick(crms.dynOnPrem, ['url', 'certificate']),
    };
    return startServerProcess(
      {
        databaseUrl,
        crmAddresses,
        clockOffsetMs,
        smtpUrl: inbox.smtpUrl,
        seed: `${seed}:server:${startCount}`,
      },
      onFault,
    );
  }

  let [olderServer, newerServer] = await Promise.all([
    startServer(),
    startServer(),
  ]);
  return {
    crms,
    inbox,
    getNow,
    getNextApiUrl() {
      requestCount += 1;
      return (requestCount % 2 === 0 ? olderServer : newerServer).apiUrl;
    },
    getNewerApiUrl: () => newerServer.apiUrl,
    async replaceOlderServer() {
      await olderServer.kill();
      [olderServer, newerServer] = [newerServer, await startServer()];
    },
    async advanceClock(durationMs) {
      clockOffsetMs += durationMs;
      olderServer.setClock({ clockOffsetMs });
      newerServer.setClock({ clockOffsetMs });
      await rescheduleJobs(database, durationMs);
    },
    async close() {
      await Promise.all([
        olderServer.kill(),
        newerServer.kill(),
        database.destroy(),
      ]);
      await Promise.all(
        [inbox, ...Object.values(crms)].map(fake => fake.close()),
      );
    },
  };
}
