import { getFullName, type Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { getCoordinates } from '../../domain/visits/geography';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listContactsAtPosition } from '../../repositories/contactPositionRepository';
import { ActionSheet } from '../ui/ActionSheet';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';

const MAX_LISTED_CONTACT_COUNT = 100;

interface SiteAddressProps {
  contact: Contact;
  onSelect: (contactId: string) => void;
}

/** A contact's address, and a way to choose among the colleagues who share its one marker. */
export function SiteAddress({
  contact,
  onSelect,
}: SiteAddressProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: siteContacts = [] } = useDatabaseQuery(
    listContactsAtPosition,
    getCoordinates(contact),
    MAX_LISTED_CONTACT_COUNT,
  );
  const colleagues = siteContacts.filter(({ id }) => id !== contact.id);
  return (
    <AdaptiveRow
      trailing={
        colleagues.length > 0 && (
          <InlineButton
            label={`${colleagues.length} more here`}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <IconText
        icon="location-outline"
        variant="detail"
        text={contact.address ?? 'No address'}
        numberOfLines={2}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Also at this address"
          actions={colleagues.map(colleague => ({
            icon: 'person-outline',
            label: getFullName(colleague),
            description: colleague.title ?? undefined,
            onPress: () => onSelect(colleague.id),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </AdaptiveRow>
  );
}
