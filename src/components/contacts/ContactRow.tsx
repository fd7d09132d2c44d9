import { getFullName, type Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { joinDetails } from '../../domain/formatting/formatText';
import { Badge } from '../ui/Badge';
import { PersonRow, type PersonRowProps } from './PersonRow';

interface ContactRowProps extends Pick<PersonRowProps, 'details' | 'trailing'> {
  contact: Contact;
}

export function ContactRow({
  contact,
  details = joinDetails([contact.title, contact.company]),
  trailing,
}: ContactRowProps): ReactNode {
  return (
    <PersonRow
      name={getFullName(contact)}
      details={details}
      badges={
        <>
          {contact.crmKind === 'lead' && <Badge label="Lead" tone="primary" />}
          {contact.logState === 'failed' && (
            <Badge label="Failed" tone="error" />
          )}
        </>
      }
      trailing={trailing}
    />
  );
}
