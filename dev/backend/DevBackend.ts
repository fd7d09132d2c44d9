import type { Server } from '../../server/src/createServer.ts';
import type { FakeStoreVerifier } from '../billing/createFakeStoreVerifier.ts';
import type { FakeCrms } from '../crm/startFakeCrms.ts';
import type { MailInbox } from '../mail/startMailInbox.ts';

export interface DevBackend {
  apiUrl: string;
  /** Changes when the database is dropped and created again. */
  databaseId: string;
  server: Server;
  crms: FakeCrms;
  inbox: MailInbox;
  storeVerifier: FakeStoreVerifier;
  getNow: () => Date;
  getClockOffsetMs(): number;
  /** Moves the clock of the server and the fake CRMs, and makes the jobs of that period due. */
  advanceClock(durationMs: number): Promise<void>;
  close(): Promise<void>;
}
