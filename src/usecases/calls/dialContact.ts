import type { ContactPhone } from '@afterdial/contracts';
import { saveDialedCall } from '../../repositories/dialedCallRepository';
import type { AppDependencies } from '../AppDependencies';
import { discardCancelledDials } from './discardCancelledDials';

/** Returns the number to dial, without its extension. Empty when the CRM's text has no digits. */
export function getDialableNumber({ e164, text }: ContactPhone): string {
  return e164 ?? text.replace(/[^\d+]/g, '');
}

/** Opens the dialer and remembers the contact, so a shared number needs no question afterwards. */
export async function dialContact(
  dependencies: AppDependencies,
  contactId: string,
  contactPhone: ContactPhone,
): Promise<void> {
  const { clock, database, dialer, platform } = dependencies;
  const phone = getDialableNumber(contactPhone);
  if (platform === 'ios') {
    await discardCancelledDials(dependencies, clock.getNow());
  }
  await saveDialedCall(database, {
    dialedAt: clock.getNow().toISOString(),
    contactId,
    phone,
  });
  await dialer.openDialer(
    contactPhone.extension ? `${phone},${contactPhone.extension}` : phone,
  );
}
