import { startOfDay } from 'date-fns';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { AppText } from '../../components/ui/AppText';
import { ErrorState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { CheckInCard } from '../../components/visits/CheckInCard';
import { CheckOutCard } from '../../components/visits/CheckOutCard';
import { NearbyContactList } from '../../components/visits/NearbyContactList';
import { TerritoryMap } from '../../components/visits/TerritoryMap';
import { useCurrentFix } from '../../components/visits/useCurrentFix';
import { useRecordedRoute } from '../../components/visits/useRecordedRoute';
import { formatCount } from '../../domain/formatting/formatText';
import { getCoordinates } from '../../domain/visits/geography';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeviceComponents } from '../../hooks/useDeviceComponents';
import { useNow } from '../../hooks/useNow';
import { usePermission } from '../../hooks/usePermission';
import { listContactsByDistance } from '../../repositories/contactPositionRepository';
import { listVisitsSince } from '../../repositories/visitRepository';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { findVisitTarget } from '../../usecases/visits/findVisitTarget';

export function VisitsMapScreen(): ReactNode {
  const { StreetMap } = useDeviceComponents();
  const isLocationGranted = usePermission('location') === 'granted';
  const fix = useCurrentFix();
  const userPosition = getCoordinates(fix);
  const dayStart = startOfDay(useNow()).toISOString();
  const visits = useDatabaseQuery(listVisitsSince, dayStart).data ?? [];
  const recordedRoute = useRecordedRoute(dayStart);
  const [selectedContactId, selectContact] = useState<string | null>(null);
  // Centers the map on the user's territory until there is a fix.
  const [firstContact] =
    useDatabaseQuery(listContactsByDistance, null, 1).data ?? [];
  const target = useDatabaseQuery(
    findVisitTarget,
    selectedContactId,
    userPosition,
  );
  const { contact = null, openVisit = null } = target.data ?? {};

  function renderNotice(): ReactElement | undefined {
    if (!isLocationGranted) {
      return <PermissionNotice name="location" />;
    }
    if (fix === undefined) {
      return (
        <Notice
          tone="neutral"
          icon="locate-outline"
          text="Finding your location…"
        />
      );
    }
    return fix ? undefined : (
      <Notice text="Your phone can’t find your location. Check that Location is turned on." />
    );
  }

  function renderCard(): ReactNode {
    if (openVisit) {
      return (
        <CheckOutCard
          contact={contact}
          visit={openVisit}
          onSelect={selectContact}
        />
      );
    }
    return (
      contact && (
        <CheckInCard
          contact={contact}
          userPosition={userPosition}
          onSelect={selectContact}
        />
      )
    );
  }

  function renderContent(): ReactNode {
    const initialCenter =
      getCoordinates(contact) ?? userPosition ?? getCoordinates(firstContact);
    if (StreetMap && initialCenter) {
      return (
        <TerritoryMap
          StreetMap={StreetMap}
          initialCenter={initialCenter}
          keepsInitialCenter={selectedContactId !== null}
          userPosition={userPosition}
          selectedContact={contact}
          visits={visits}
          route={recordedRoute}
          notice={renderNotice()}
          card={renderCard()}
          onSelect={selectContact}
        />
      );
    }
    return (
      <>
        <NearbyContactList
          userPosition={userPosition}
          selectedContactId={contact?.id}
          notice={renderNotice()}
          onSelect={selectContact}
        />
        {renderCard()}
      </>
    );
  }

  return (
    <PushedScreen
      title={StreetMap ? 'Visits map' : 'Visits'}
      hasOwnLayout
      action={
        <AppText
          variant="detailMedium"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          textAlign="right"
          style={styles.checkInCount}
        >
          {formatCount(visits.length, 'check-in')} today
        </AppText>
      }
    >
      {target.hasFailed ? (
        <ErrorState onRetry={target.retry} />
      ) : (
        target.data && renderContent()
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  checkInCount: { flexShrink: 1 },
});
