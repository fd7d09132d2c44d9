import { v4 as uuidv4 } from 'uuid';
import { buildActivityFields } from '../../domain/buildActivityFields';
import { buildSubject } from '../../domain/callRules';
import { UserError } from '../../domain/UserError';
import { findContact } from '../../repositories/contactRepository';
import { queueCreate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export function createNote(
  dependencies: AppDependencies,
  { contactId, body }: { contactId: string | null; body: string },
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const contact = await findContact(transaction, contactId);
    if (!contact) {
      throw new UserError('Choose who this note is about.');
    }
    await queueCreate(
      transaction,
      'activity',
      uuidv4(),
      buildActivityFields(dependencies.clock.getNow(), {
        kind: 'note',
        subject: buildSubject('Note about', contact),
        contactId: contact.id,
        body,
      }),
    );
  });
}
