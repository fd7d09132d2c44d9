import CallLogs from 'react-native-call-log';
import type { CallLog } from '../services/CallLog';
import { convertCallLogRows } from './convertCallLogRows';

const NO_LIMIT = -1;

export function createNativeCallLog(): CallLog {
  return {
    listCalls: async startedSince =>
      convertCallLogRows(
        await CallLogs.load(NO_LIMIT, { minTimestamp: startedSince.getTime() }),
      ),
  };
}
