import type { Contact } from '@afterdial/contracts';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Bounds, Coordinates } from '../../domain/visits/geography';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { listContactsInBounds } from '../../repositories/contactPositionRepository';
import type { NamedVisit } from '../../repositories/visitRepository';
import type { StreetMapProps } from '../../services/StreetMapProps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { buildMarkers } from './buildMarkers';

const MAX_CONTACT_MARKER_COUNT = 100;

interface TerritoryMapProps {
  StreetMap: ComponentType<StreetMapProps>;
  /** The map starts here, and moves to `userPosition` when that first becomes known. */
  initialCenter: Coordinates;
  /** Keeps the first fix from moving the map away from a contact that the user is looking at. */
  keepsInitialCenter: boolean;
  userPosition: Coordinates | null;
  selectedContact: Contact | null;
  visits: NamedVisit[];
  route: Coordinates[];
  notice: ReactNode;
  card: ReactNode;
  onSelect: (contactId: string) => void;
}

export function TerritoryMap({
  StreetMap,
  initialCenter,
  keepsInitialCenter,
  route,
  notice,
  card,
  ...markerSources
}: TerritoryMapProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const [center, setCenter] = useState(initialCenter);
  const [hasReceivedFix, setHasReceivedFix] = useState(false);
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const contacts =
    useDatabaseQuery(listContactsInBounds, bounds, MAX_CONTACT_MARKER_COUNT)
      .data ?? [];

  const { userPosition } = markerSources;
  if (userPosition && !hasReceivedFix) {
    setHasReceivedFix(true);
    setCenter(keepsInitialCenter ? center : userPosition);
  }

  return (
    <Column isFlexible>
      <StreetMap
        center={center}
        markers={buildMarkers({ ...markerSources, contacts, formatTime })}
        route={route}
        bottomInset={cardHeight}
        onBoundsChange={setBounds}
      />
      <Row gap="sm" style={styles.topOverlay}>
        <Column isFlexible style={styles.notices}>
          {notice}
          {contacts.length === MAX_CONTACT_MARKER_COUNT && (
            <Notice tone="neutral" text="Zoom in to see every site." />
          )}
        </Column>
        {userPosition && (
          <IconButton
            icon="locate-outline"
            accessibilityLabel="Show my location"
            isOutlined
            onPress={() => setCenter({ ...userPosition })}
          />
        )}
      </Row>
      <View
        style={styles.bottomOverlay}
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
      >
        {card}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  topOverlay: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.lg,
    left: SPACING.lg,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  notices: { borderRadius: RADIUS.sm, backgroundColor: colors.background },
  bottomOverlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
}));
