import type { ContactFormValues } from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import {
  applyFormValues,
  EMPTY_LEAD,
} from '../../domain/contacts/contactFormValues';
import { findActivity } from '../../repositories/activityRepository';
import { setCardScanLead } from '../../repositories/cardScanRepository';
import { queueCreate, type WriteTransaction } from '../../sync/queueWrites';
import { resolveCallContact } from '../activities/resolveCallContact';
import { queuePendingActivity } from '../activities/submitActivity';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

/** The scanned card or the unknown call that a new lead starts from. */
export interface LeadSource {
  cardScanId?: string;
  activityId?: string;
}

async function attachCall(
  transaction: WriteTransaction,
  activityId: string,
  leadId: string,
): Promise<void> {
  const call = await findActivity(transaction, activityId);
  if (call?.logState === 'pending' || call?.logState === 'skipped') {
    await queuePendingActivity(transaction, {
      ...call,
      ...(await resolveCallContact(transaction, leadId)),
    });
  }
}

/** Stores and queues a lead from validated form values, and returns its id. It needs no network. */
export async function createLead(
  dependencies: AppDependencies,
  values: Partial<ContactFormValues>,
  { cardScanId, activityId }: LeadSource = {},
): Promise<string> {
  const { locale, notifications, reportError } = dependencies;
  const leadId = uuidv4();
  const lead = applyFormValues(EMPTY_LEAD, values, locale.getRegionCode());
  await commitWrites(dependencies, async transaction => {
    await queueCreate(transaction, 'contact', leadId, lead);
    if (cardScanId) {
      await setCardScanLead(transaction, cardScanId, leadId);
    }
    if (activityId) {
      await attachCall(transaction, activityId, leadId);
    }
  });
  if (activityId) {
    // The lead is saved, so a rejection here would make the user save a second one.
    await notifications.cancelNotification(activityId).catch(reportError);
  }
  return leadId;
}
