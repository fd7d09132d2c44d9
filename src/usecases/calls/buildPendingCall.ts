import {
  getPhoneMatchKey,
  isServiceNumber,
  MAX_CALL_NUMBER_LENGTH,
  parsePhoneNumbers,
  PENDING_DELIVERY,
} from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import type { SqlWriter } from '../../database/Database';
import { buildActivityFields } from '../../domain/activities/buildActivityFields';
import {
  AUTO_LOG_DELAY_MINUTES,
  getDefaultOutcome,
} from '../../domain/activities/callRules';
import { getAccountState } from '../../repositories/accountStateRepository';
import {
  deleteDialedCall,
  findDialedCall,
} from '../../repositories/dialedCallRepository';
import type { CallLogEntry } from '../../services/CallLog';
import type { LocalActivity } from '../../types/LocalActivity';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { findSingleMatch } from './findSingleMatch';
import { isNumberExcluded } from './isNumberExcluded';

export interface EndedCall extends Omit<CallLogEntry, 'durationSec'> {
  /** Null when the system did not let the app measure it. */
  durationSec: number | null;
  /** True when `rawNumber` is uncertain, so that the call must not log itself. */
  needsReview?: boolean;
}

/** Returns null when the user must choose the call's contact. */
async function findUnambiguousContactId(
  transaction: SqlWriter,
  call: EndedCall,
  phone: string | null,
  phoneExtension: string | null,
): Promise<string | null> {
  const dialedCall = await findDialedCall(transaction, call.startedAt);
  if (
    call.direction === 'out' &&
    phone &&
    dialedCall &&
    (dialedCall.phone === call.rawNumber ||
      getPhoneMatchKey(dialedCall.phone) === getPhoneMatchKey(phone))
  ) {
    // A dial places one call. The next one with a shared number may be for a colleague.
    await deleteDialedCall(transaction, dialedCall.dialedAt);
    return dialedCall.contactId;
  }
  // Until the first sync is complete, another contact with this number may be missing.
  const { lastSyncedAt } = await getAccountState(transaction);
  return lastSyncedAt
    ? ((await findSingleMatch(transaction, { phone, phoneExtension }))?.id ??
        null)
    : null;
}

/** Returns null for a call that must not be stored. */
export async function buildPendingCall(
  dependencies: AppDependencies,
  transaction: SqlWriter,
  id: string,
  call: EndedCall,
): Promise<LocalActivity | null> {
  const { rawNumber, direction, durationSec } = call;
  const [parsedNumber] = parsePhoneNumbers(
    rawNumber ?? '',
    dependencies.locale.getRegionCode(),
  );
  const phone =
    parsedNumber?.e164 ?? rawNumber?.slice(0, MAX_CALL_NUMBER_LENGTH) ?? null;
  if (
    isServiceNumber(rawNumber ?? '') ||
    isNumberExcluded(dependencies, phone)
  ) {
    return null;
  }

  const now = dependencies.clock.getNow();
  const phoneExtension = parsedNumber?.extension ?? null;
  const contactId = await findUnambiguousContactId(
    transaction,
    call,
    phone,
    phoneExtension,
  );
  const shouldAutoLog =
    !call.needsReview &&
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
    autoLogAt: shouldAutoLog
      ? addMinutes(now, AUTO_LOG_DELAY_MINUTES).toISOString()
      : null,
    phoneExtension,
  };
}
