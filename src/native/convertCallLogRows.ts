import type { CallLogEntry } from '../services/CallLog';

/** A row as react-native-call-log returns it. Its own types omit that `phoneNumber` can be null. */
interface CallLogRow {
  phoneNumber: string | null;
  timestamp: string;
  duration: number;
  type: string;
}

const IGNORED_TYPES = ['VOICEMAIL', 'BLOCKED', 'ANSWERED_EXTERNALLY'];
const UNANSWERED_TYPES = ['MISSED', 'REJECTED'];

const DIRECTIONS: Record<string, CallLogEntry['direction']> = {
  INCOMING: 'in',
  WIFI_INCOMING: 'in',
  MISSED: 'in',
  REJECTED: 'in',
  OUTGOING: 'out',
  WIFI_OUTGOING: 'out',
};

export function convertCallLogRows(rows: CallLogRow[]): CallLogEntry[] {
  return rows
    .filter(row => !IGNORED_TYPES.includes(row.type))
    .map(({ phoneNumber, timestamp, duration, type }) => ({
      // Some phones store a hidden number as -1, -2 or -3.
      rawNumber: !phoneNumber || /^-\d$/.test(phoneNumber) ? null : phoneNumber,
      startedAt: new Date(Number(timestamp)),
      // Some phones store the ringing time of a missed call.
      durationSec: UNANSWERED_TYPES.includes(type) ? 0 : duration,
      direction: DIRECTIONS[type] ?? null,
    }));
}
