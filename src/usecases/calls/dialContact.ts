import { findLocalNumber, type ContactPhone } from '@afterdial/contracts';
import {
  confirmDialedCall,
  deleteDialedCall,
  saveDialedCall,
} from '../../repositories/dialedCallRepository';
import { waitForDelay } from '../app/waitForDelay';
import type { AppDependencies } from '../AppDependencies';

/** Just under the background time that iOS allows. */
const BACKGROUND_TIME_MS = 25_000;

/** `digits` is empty when the CRM's text holds no number. */
export function getDialableNumber({ e164, extension, text }: ContactPhone): {
  digits: string;
  extension?: string | null;
} {
  return e164 ? { digits: e164, extension } : findLocalNumber(text);
}

/** Opens the dialer and stores the contact, so a shared number needs no question afterwards. */
export async function dialContact(
  { backgroundTime, clock, database, dialer, reportError }: AppDependencies,
  contactId: string,
  contactPhone: ContactPhone,
): Promise<void> {
  const { digits, extension } = getDialableNumber(contactPhone);
  const dialedAt = clock.getNow().toISOString();
  await saveDialedCall(database, { dialedAt, contactId, phone: digits });

  const isConfirmed = await dialer.openDialer(
    extension ? `${digits},${extension}` : digits,
  );
  if (!isConfirmed) {
    await deleteDialedCall(database, dialedAt);
    return;
  }
  // A suspended iOS app would not see the call start.
  backgroundTime
    .runBeforeSuspension(() => waitForDelay(clock, BACKGROUND_TIME_MS))
    .catch(reportError);
  await confirmDialedCall(database, dialedAt, clock.getNow());
}
