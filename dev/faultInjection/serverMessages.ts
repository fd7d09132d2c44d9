import type { Fault } from '../crm/installFaultInjector.ts';
import type { FakeCrmAddresses } from '../crm/startFakeCrms.ts';

export interface ClockMessage {
  clockOffsetMs: number;
}

/** The first message to a server process. Every later one is a ClockMessage. */
export interface StartMessage extends ClockMessage {
  databaseUrl: string;
  crmAddresses: FakeCrmAddresses;
  smtpUrl: string;
  seed: string;
}

/** A message from a server process. */
export type ServerMessage = { apiUrl: string } | { fault: Fault };
