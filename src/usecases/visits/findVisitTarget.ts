import type { Contact } from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import type { Coordinates } from '../../domain/visits/geography';
import { listContactsByDistance } from '../../repositories/contactPositionRepository';
import { findContact } from '../../repositories/contactRepository';
import {
  findOpenVisit,
  type NamedVisit,
} from '../../repositories/visitRepository';

interface VisitTarget {
  contact: Contact | null;
  /** The open visit, when it is with `contact` or its contact has been deleted. */
  openVisit: NamedVisit | null;
}

/** Returns whom to offer a check-in or check-out with: the selected contact, else the visited one, else the nearest. */
export async function findVisitTarget(
  database: SqlReader,
  selectedContactId: string | null,
  userPosition: Coordinates | null,
): Promise<VisitTarget> {
  const [openVisit, selectedContact] = await Promise.all([
    findOpenVisit(database),
    findContact(database, selectedContactId),
  ]);
  if (selectedContact && selectedContact.id !== openVisit?.contactId) {
    return { contact: selectedContact, openVisit: null };
  }
  if (openVisit) {
    return {
      contact: await findContact(database, openVisit.contactId),
      openVisit,
    };
  }
  const [nearestContact = null] = userPosition
    ? await listContactsByDistance(database, userPosition, 1)
    : [];
  return { contact: nearestContact, openVisit: null };
}
