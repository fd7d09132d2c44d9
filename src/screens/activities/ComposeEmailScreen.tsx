import type { ReactNode } from 'react';
import {
  ComposeEmailForm,
  type ComposeEmailFormProps,
} from '../../components/emails/ComposeEmailForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import type { SqlReader } from '../../database/Database';
import { acceptTypedAddresses } from '../../domain/activities/emailForm.schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findActivity } from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import type { ScreenProps, StackRoutes } from '../../types/navigation';

async function loadFormProps(
  database: SqlReader,
  { activityId, contactId, to }: StackRoutes['ComposeEmail'],
): Promise<ComposeEmailFormProps> {
  const draft = activityId ? await findActivity(database, activityId) : null;
  const contact = await findContact(database, contactId ?? null);
  return {
    draftId: draft?.id,
    initialContactId: draft?.contactId ?? contact?.id ?? null,
    initialValues: {
      recipients: acceptTypedAddresses({
        addresses: draft?.recipients ?? [],
        text: to ?? contact?.emails[0] ?? '',
      }),
      subject: draft?.subject ?? '',
      body: draft?.body ?? '',
    },
  };
}

export function ComposeEmailScreen({
  route,
}: ScreenProps<'ComposeEmail'>): ReactNode {
  const query = useDatabaseQuery(loadFormProps, route.params);
  return query.data ? (
    <ComposeEmailForm {...query.data} />
  ) : (
    <RecordPlaceholder title="Compose email" query={query} />
  );
}
