export interface CallLogEntry {
  /** As the system stored it. Null for a hidden number. */
  rawNumber: string | null;
  startedAt: Date;
  durationSec: number;
  /** Null for a manufacturer's own call type. */
  direction: 'in' | 'out' | null;
}

/** Android's call log. */
export interface CallLog {
  /** Omits blocked calls, voicemail messages and calls answered on another device. */
  listCalls(startedSince: Date): Promise<CallLogEntry[]>;
}
