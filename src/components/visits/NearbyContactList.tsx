import { useState, type ReactElement, type ReactNode } from 'react';
import { getDistanceM, type Coordinates } from '../../domain/visits/geography';
import { useCrmName } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listContactsByDistance } from '../../repositories/contactPositionRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { ContactRow } from '../contacts/ContactRow';
import { PersonDivider } from '../contacts/PersonRow';
import { AppText } from '../ui/AppText';
import { PagedList } from '../ui/PagedList';
import { Touchable } from '../ui/Touchable';

/** A new origin reloads the list from its first page, so GPS jitter must not change it. */
const REORDER_DISTANCE_M = 50;

interface NearbyContactListProps {
  userPosition: Coordinates | null;
  selectedContactId: string | undefined;
  notice: ReactElement | undefined;
  onSelect: (contactId: string) => void;
}

/** The map's contacts as a list, the nearest first. */
export function NearbyContactList({
  userPosition,
  selectedContactId,
  notice,
  onSelect,
}: NearbyContactListProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const crmName = useCrmName();
  const { formatDistance } = useFormatter();
  const [origin, setOrigin] = useState(userPosition);
  if (
    userPosition &&
    (!origin || getDistanceM(origin, userPosition) > REORDER_DISTANCE_M)
  ) {
    setOrigin(userPosition);
  }
  const contacts = usePagedQuery(listContactsByDistance, origin);

  return (
    <PagedList
      query={contacts}
      header={notice}
      getRowKey={contact => contact.id}
      renderRow={(contact, { isFirst }) => (
        <>
          {!isFirst && <PersonDivider />}
          <Touchable
            aria-selected={contact.id === selectedContactId}
            onPress={() => onSelect(contact.id)}
            style={contact.id === selectedContactId && styles.selectedRow}
          >
            <ContactRow
              contact={contact}
              details={contact.company}
              trailing={
                userPosition && (
                  <AppText variant="labelStrong" color="textSecondary">
                    {formatDistance(getDistanceM(userPosition, contact))}
                  </AppText>
                )
              }
            />
          </Touchable>
        </>
      )}
      emptyState={{
        icon: 'map-outline',
        message: `No contact has a map position in ${crmName} yet. You can still check in from a contact’s page.`,
        action: {
          label: 'Open contacts',
          icon: 'people-outline',
          onPress: () => navigation.popTo('Home', { screen: 'Contacts' }),
        },
      }}
    />
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  selectedRow: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    backgroundColor: tones.primary.tint,
  },
}));
