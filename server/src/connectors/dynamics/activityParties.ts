import {
  buildLookupBinding,
  type RowReference,
  type RowValues,
} from './odata.ts';

const PARTICIPATION_TYPES = { sender: 1, recipient: 2, organizer: 7 };
type PartyRole = keyof typeof PARTICIPATION_TYPES;

export function buildParty(role: PartyRole, party: RowReference): RowValues {
  return {
    participationtypemask: PARTICIPATION_TYPES[role],
    ...buildLookupBinding(`partyid_${party.tableName}`, party),
  };
}

/** Returns a party for an email address that belongs to no CRM record. */
export function buildUnresolvedRecipient(emailAddress: string): RowValues {
  return {
    participationtypemask: PARTICIPATION_TYPES.recipient,
    addressused: emailAddress,
  };
}

/** The person is never an attendee, because mailbox synchronization would send an invitation. */
export function buildAppointmentParties(crmUserId: string): RowValues {
  return {
    appointment_activity_parties: [
      buildParty('organizer', { tableName: 'systemuser', id: crmUserId }),
    ],
  };
}
