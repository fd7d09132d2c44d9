import { v4 as uuidv4 } from 'uuid';
import { buildActivityFields } from '../../domain/activities/buildActivityFields';
import { buildSubject } from '../../domain/activities/buildSubject';
import { UserError } from '../../domain/UserError';
import type { Coordinates } from '../../domain/visits/geography';
import { findContact } from '../../repositories/contactRepository';
import { findOpenVisit, saveVisit } from '../../repositories/visitRepository';
import { queueCreate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';
import { closeOpenVisit } from './checkOut';

/** Opens a visit and logs it with the user's `position`. A visit that is open elsewhere is closed first. */
export function checkIn(
  dependencies: AppDependencies,
  contactId: string,
  position: Coordinates | null,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const { lat = null, lng = null } = position ?? {};
  return commitWrites(dependencies, async transaction => {
    const contact = await findContact(transaction, contactId);
    if (!contact) {
      throw new UserError('This contact was deleted, so you can’t check in.');
    }
    if ((await findOpenVisit(transaction))?.contactId === contactId) {
      return;
    }
    await closeOpenVisit(transaction, now);

    const activityId = uuidv4();
    await queueCreate(
      transaction,
      'activity',
      activityId,
      buildActivityFields(now, {
        kind: 'visit',
        subject: buildSubject('Visit with', contact),
        contactId,
        lat,
        lng,
      }),
    );
    await saveVisit(transaction, {
      id: uuidv4(),
      contactId,
      checkInAt: now.toISOString(),
      checkOutAt: null,
      lat,
      lng,
      activityId,
    });
  });
}
