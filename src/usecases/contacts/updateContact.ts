import type { ContactFormValues } from '@afterdial/contracts';
import { omit, pickBy } from 'es-toolkit';
import { applyFormValues } from '../../domain/contacts/contactFormValues';
import { UserError } from '../../domain/UserError';
import { findCurrentContact } from '../../repositories/contactRepository';
import { queueUpdate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

/** Queues what differs between `values` and `initialValues`, so a change pulled while the form was open stays. */
export function updateContact(
  dependencies: AppDependencies,
  contactId: string,
  initialValues: ContactFormValues,
  values: ContactFormValues,
): Promise<void> {
  const changedValues = pickBy(
    values,
    (text, name) => text !== initialValues[name].trim(),
  );
  return commitWrites(dependencies, async transaction => {
    const contact = await findCurrentContact(transaction, contactId);
    if (!contact) {
      throw new UserError(
        'This person was deleted in your CRM, so your change wasn’t saved.',
      );
    }
    // A lead can be converted while its form is open.
    const editableValues =
      contact.crmKind === 'lead'
        ? changedValues
        : omit(changedValues, ['company', 'notes']);
    await queueUpdate(
      transaction,
      'contact',
      contact.id,
      applyFormValues(
        contact,
        editableValues,
        dependencies.locale.getRegionCode(),
      ),
    );
  });
}
