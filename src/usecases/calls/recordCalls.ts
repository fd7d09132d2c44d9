import {
  getFullName,
  getPhoneMatchKey,
  isServiceNumber,
  parsePhoneNumbers,
  PENDING_DELIVERY,
} from '@afterdial/contracts';
import { addMinutes, subMinutes } from 'date-fns';
import { v5 as uuidv5 } from 'uuid';
import type { SqlReader } from '../../database/Database';
import { buildActivityFields } from '../../domain/buildActivityFields';
import {
  AUTO_LOG_DELAY_MINUTES,
  getDefaultOutcome,
} from '../../domain/callRules';
import { getAccountState } from '../../repositories/accountStateRepository';
import {
  findActivity,
  saveActivities,
} from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import { findLastDialedCall } from '../../repositories/dialedCallRepository';
import {
  isCallSeen,
  markCallSeen,
} from '../../repositories/seenCallRepository';
import type { CallLogEntry } from '../../services/CallLog';
import type { LocalActivity } from '../../types/LocalActivity';
import { scheduleWakes } from '../app/scheduleWakes';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { isNumberExcluded } from './isNumberExcluded';
import { findSingleMatch } from './listCallCandidates';

/** How long after the app opened the dialer a call still counts as that one. */
const DIAL_WINDOW_MINUTES = 2;

/** `durationSec` is null when the system did not let the app measure it. */
export type EndedCall = Omit<CallLogEntry, 'durationSec'> & {
  durationSec: number | null;
};

/** Returns the contact that the call certainly was with, or null when the user must say. */
async function findCertainContactId(
  database: SqlReader,
  call: EndedCall,
  phone: string | null,
  phoneExtension: string | null,
): Promise<string | null> {
  const dialedCall = await findLastDialedCall(
    database,
    subMinutes(call.startedAt, DIAL_WINDOW_MINUTES),
    call.startedAt,
  );
  if (
    call.direction === 'out' &&
    phone &&
    dialedCall &&
    (dialedCall.phone === call.rawNumber ||
      getPhoneMatchKey(dialedCall.phone) === getPhoneMatchKey(phone))
  ) {
    return dialedCall.contactId;
  }
  // Until the first sync is complete, another contact with this number may be missing.
  const { lastSyncedAt } = await getAccountState(database);
  return lastSyncedAt
    ? ((await findSingleMatch(database, { phone, phoneExtension }))?.id ?? null)
    : null;
}

/** Returns null for a call that must not be stored. */
async function buildPendingCall(
  dependencies: AppDependencies,
  database: SqlReader,
  id: string,
  call: EndedCall,
): Promise<LocalActivity | null> {
  const { rawNumber, direction, durationSec } = call;
  const [parsedNumber] = parsePhoneNumbers(
    rawNumber ?? '',
    dependencies.locale.getRegionCode(),
  );
  const phone = parsedNumber?.e164 ?? rawNumber;
  if (
    isServiceNumber(rawNumber ?? '') ||
    isNumberExcluded(dependencies, phone)
  ) {
    return null;
  }

  const now = dependencies.clock.getNow();
  const phoneExtension = parsedNumber?.extension ?? null;
  const contactId = await findCertainContactId(
    database,
    call,
    phone,
    phoneExtension,
  );
  const logsItself =
    contactId !== null &&
    direction !== null &&
    getUserSettings(dependencies).autoLogCalls;
  return {
    ...buildActivityFields(call.startedAt, {
      kind: 'call',
      subject: 'Call',
      contactId,
      direction,
      phone,
      durationSec,
      outcome: getDefaultOutcome(durationSec),
    }),
    ...PENDING_DELIVERY,
    id,
    crmId: null,
    updatedAt: now.toISOString(),
    promptedAt: now.toISOString(),
    autoLogAt: logsItself
      ? addMinutes(now, AUTO_LOG_DELAY_MINUTES).toISOString()
      : null,
    phoneExtension,
  };
}

async function notifyAboutCalls(
  { database, notifications, platform }: AppDependencies,
  newCalls: LocalActivity[],
): Promise<void> {
  const [call] = newCalls;
  if (newCalls.length > 1) {
    await notifications.showNotification({
      id: 'new-calls',
      title: `${newCalls.length} new calls`,
      body: 'Tap to add notes or choose what to log.',
      activityId: null,
    });
  } else if (call) {
    const contact = await findContact(database, call.contactId);
    const autoLogText =
      platform === 'ios'
        ? 'Logs automatically.'
        : `Logs in ${AUTO_LOG_DELAY_MINUTES} minutes.`;
    await notifications.showNotification({
      id: call.id,
      title: contact ? `Call with ${getFullName(contact)}` : 'Log this call?',
      body: call.autoLogAt
        ? `${autoLogText} Tap to add a note.`
        : 'Nothing is logged until you save it.',
      activityId: call.id,
    });
  }
}

/** Stores each call that is new as a pending activity and prompts the user. Repeating a call has no effect. */
export async function recordCalls(
  dependencies: AppDependencies,
  calls: EndedCall[],
): Promise<void> {
  const newCalls = await dependencies.database.runTransaction(
    async transaction => {
      const { account, captureEnabledAt } = await getAccountState(transaction);
      const pendingCalls: LocalActivity[] = [];
      if (!account || !captureEnabledAt) {
        return pendingCalls;
      }
      for (const call of calls.filter(
        ({ startedAt }) => startedAt >= new Date(captureEnabledAt),
      )) {
        const id = uuidv5(
          `${call.startedAt.getTime()}:${call.rawNumber ?? ''}`,
          account.user.id,
        );
        if (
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
    },
  );
  if (newCalls.some(call => call.autoLogAt)) {
    await scheduleWakes(dependencies).catch(dependencies.reportError);
  }
  if (dependencies.permissionStore.getState().notifications === 'granted') {
    await notifyAboutCalls(dependencies, newCalls);
  }
}
