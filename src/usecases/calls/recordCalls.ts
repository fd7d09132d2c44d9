import type { Account } from '@afterdial/contracts';
import { sortBy } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import type { SqlWriter } from '../../database/Database';
import { getAccountState } from '../../repositories/accountStateRepository';
import {
  findActivity,
  saveActivities,
} from '../../repositories/activityRepository';
import {
  isCallSeen,
  markCallSeen,
} from '../../repositories/seenCallRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import { scheduleWakes } from '../app/scheduleWakes';
import type { AppDependencies } from '../AppDependencies';
import { buildPendingCall, type EndedCall } from './buildPendingCall';
import { showCallNotification } from './showCallNotification';

function getCallId(
  { user }: Account,
  { startedAt, rawNumber }: EndedCall,
): string {
  return uuidv5(`${startedAt.getTime()}:${rawNumber ?? ''}`, user.id);
}

/** Keeps `calls` out of every later scan. */
export function ignoreCalls(
  { database }: AppDependencies,
  calls: EndedCall[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { account } = await getAccountState(transaction);
    if (!account) {
      return;
    }
    for (const call of calls) {
      await markCallSeen(transaction, getCallId(account, call), call.startedAt);
    }
  });
}

async function storeNewCalls(
  dependencies: AppDependencies,
  transaction: SqlWriter,
  calls: EndedCall[],
): Promise<LocalActivity[]> {
  const { account, captureEnabledAt } = await getAccountState(transaction);
  if (!account || !captureEnabledAt) {
    return [];
  }
  const pendingCalls: LocalActivity[] = [];
  for (const call of sortBy(calls, ['startedAt'])) {
    const id = getCallId(account, call);
    if (
      call.startedAt < new Date(captureEnabledAt) ||
      (await isCallSeen(transaction, id)) ||
      (await findActivity(transaction, id))
    ) {
      continue;
    }
    await markCallSeen(transaction, id, call.startedAt);
    const pendingCall = await buildPendingCall(
      dependencies,
      transaction,
      id,
      call,
    );
    if (pendingCall) {
      pendingCalls.push(pendingCall);
    }
  }
  await saveActivities(transaction, pendingCalls);
  return pendingCalls;
}

/** Stores each call that is new as a pending activity and prompts the user. Repeating a call has no effect. */
export async function recordCalls(
  dependencies: AppDependencies,
  calls: EndedCall[],
): Promise<void> {
  const newCalls = await dependencies.database.runTransaction(transaction =>
    storeNewCalls(dependencies, transaction, calls),
  );
  if (newCalls.some(call => call.autoLogAt)) {
    await scheduleWakes(dependencies).catch(dependencies.reportError);
  }
  if (dependencies.permissionStore.getState().notifications === 'granted') {
    await showCallNotification(dependencies, newCalls);
  }
}
