import { getFullName, type Contact } from '@afterdial/contracts';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import { joinDetails } from '../../domain/formatting/formatText';
import {
  getCoordinates,
  getDistanceM,
  type Coordinates,
} from '../../domain/visits/geography';
import { CHECK_IN_RADIUS_M } from '../../domain/visits/getCheckInWarning';
import { getSiteName } from '../../domain/visits/getSiteName';
import type { PositionedContact } from '../../repositories/contactPositionRepository';
import type { NamedVisit } from '../../repositories/visitRepository';
import type { MapMarker } from '../../services/StreetMapProps';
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

function isCheckInAtSite(visit: NamedVisit, contact: Contact | null): boolean {
  const position = getCoordinates(visit);
  const site = getCoordinates(contact);
  if (!contact || !position || !site) {
    return false;
  }
  return (
    visit.siteName === getSiteName(contact) &&
    getDistanceM(position, site) <= CHECK_IN_RADIUS_M
  );
}

function buildSelectedMarker({
  selectedContact,
  visits,
  formatTime,
}: MarkerSources): MapMarker | null {
  const position = getCoordinates(selectedContact);
  if (!selectedContact || !position) {
    return null;
  }
  const name = getFullName(selectedContact);
  const lastVisit = visits
    .filter(visit => isCheckInAtSite(visit, selectedContact))
    .at(-1);
  const caption = joinDetails([
    getSiteName(selectedContact),
    lastVisit && formatTime(lastVisit.checkInAt),
  ]);
  return {
    key: `selected:${name}:${caption}`,
    position,
    content: (
      <SelectedPin
        name={name}
        caption={caption}
        isVisited={lastVisit !== undefined}
      />
    ),
    accessibilityLabel: `Selected: ${name}, ${caption}`,
    zIndex: Z_INDEXES.selected,
  };
}

function buildVisitMarkers({
  selectedContact,
  visits,
  formatTime,
  onSelect,
}: MarkerSources): (MapMarker | null)[] {
  return uniqBy([...visits].reverse(), visit => visit.contactId)
    .filter(visit => !isCheckInAtSite(visit, selectedContact))
    .map(visit => {
      const position = getCoordinates(visit);
      const caption = joinDetails([
        visit.siteName,
        formatTime(visit.checkInAt),
      ]);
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
}

function buildContactMarkers({
  contacts,
  selectedContact,
  visits,
  onSelect,
}: MarkerSources): MapMarker[] {
  return contacts
    .filter(
      contact =>
        !isEqual(getCoordinates(contact), getCoordinates(selectedContact)) &&
        !visits.some(visit => isCheckInAtSite(visit, contact)),
    )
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
}

/** At one site, the selection's marker replaces a check-in's, and that replaces the contact's. */
export function buildMarkers(sources: MarkerSources): MapMarker[] {
  return compact([
    sources.userPosition && {
      key: 'user',
      position: sources.userPosition,
      content: <UserPin />,
      accessibilityLabel: 'Your location',
      zIndex: Z_INDEXES.user,
    },
    ...buildContactMarkers(sources),
    ...buildVisitMarkers(sources),
    buildSelectedMarker(sources),
  ]);
}
