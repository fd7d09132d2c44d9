import { getFullName, type Contact } from '@afterdial/contracts';
import { compact, isEqual } from 'es-toolkit';
import { joinDetails } from '../../domain/createFormatter';
import { getCoordinates, type Coordinates } from '../../domain/geography';
import type { PositionedContact } from '../../repositories/contactPositionRepository';
import type { NamedVisit } from '../../repositories/visitRepository';
import type { MapMarker } from '../../services/StreetMapProps';
import { getSiteName } from './getSiteName';
import { ContactPin, SelectedPin, UserPin, VisitPin } from './MapPins';

const Z_INDEXES = { user: 1, contact: 2, visit: 3, selected: 4 };

interface MarkerSources {
  contacts: PositionedContact[];
  selectedContact: Contact | null;
  visits: NamedVisit[];
  userPosition: Coordinates | null;
  formatTime: (time: string) => string;
  onSelect: (contactId: string) => void;
}

function buildSelectedMarker(
  contact: Contact,
  position: Coordinates,
): MapMarker {
  const name = getFullName(contact);
  const caption = getSiteName(contact);
  return {
    key: `selected:${name}:${caption}`,
    position,
    content: <SelectedPin name={name} caption={caption} />,
    accessibilityLabel: `${name}, selected`,
    zIndex: Z_INDEXES.selected,
  };
}

export function buildMarkers({
  contacts,
  selectedContact,
  visits,
  userPosition,
  formatTime,
  onSelect,
}: MarkerSources): MapMarker[] {
  const selectedPosition = getCoordinates(selectedContact);
  const contactMarkers = contacts
    .filter(contact => !isEqual(getCoordinates(contact), selectedPosition))
    .map(contact => {
      const name = getFullName(contact);
      return {
        key: `${contact.id}:${name}`,
        position: contact,
        content: <ContactPin name={name} />,
        accessibilityLabel: joinDetails([name, contact.company]),
        zIndex: Z_INDEXES.contact,
        onPress: () => onSelect(contact.id),
      };
    });
  const visitMarkers = visits.map(visit => {
    const position = getCoordinates(visit);
    const caption = joinDetails([visit.siteName, formatTime(visit.checkInAt)]);
    return (
      position && {
        key: `${visit.id}:${caption}`,
        position,
        content: <VisitPin caption={caption} />,
        accessibilityLabel: `Checked in: ${caption}`,
        zIndex: Z_INDEXES.visit,
        onPress: () => onSelect(visit.contactId),
      }
    );
  });
  return compact([
    userPosition && {
      key: 'user',
      position: userPosition,
      content: <UserPin />,
      accessibilityLabel: 'Your location',
      zIndex: Z_INDEXES.user,
    },
    ...contactMarkers,
    ...visitMarkers,
    selectedContact &&
      selectedPosition &&
      buildSelectedMarker(selectedContact, selectedPosition),
  ]);
}
