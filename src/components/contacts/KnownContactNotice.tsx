import { getFullName } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatting/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  listMatchingContacts,
  type MatchableFields,
} from '../../repositories/contactRepository';
import { Notice } from '../ui/Notice';

interface KnownContactNoticeProps extends Partial<MatchableFields> {
  /** The person being edited, who is no duplicate of themselves. */
  contactId: string | null;
}

/** Says who already has a typed number or email address. It does not prevent saving. */
export function KnownContactNotice({
  phones = [],
  emails = [],
  contactId,
}: KnownContactNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const [match, ...otherMatches] =
    useDatabaseQuery(listMatchingContacts, { phones, emails }, contactId)
      .data ?? [];
  if (!match) {
    return null;
  }
  const subject = emails.length > 0 ? 'This email' : 'This number';
  const othersText =
    otherMatches.length > 0
      ? ` and ${formatCount(otherMatches.length, 'other')}`
      : '';
  return (
    <Notice
      text={`${subject} already belongs to ${getFullName(match)}${othersText}.`}
      action={{
        label: 'View',
        onPress: () =>
          navigation.push('ContactDetail', { contactId: match.id }),
      }}
    />
  );
}
