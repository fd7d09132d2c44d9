import { getFullName, type Contact } from '@afterdial/contracts';
import { differenceInMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDuration } from '../../domain/createFormatter';
import {
  getCoordinates,
  getDistanceM,
  type Coordinates,
} from '../../domain/geography';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { useNow } from '../../hooks/useNow';
import type { NamedVisit } from '../../repositories/visitRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { SiteAddress } from './SiteAddress';
import { useCheckIn } from './useCheckIn';
import { useCheckOut } from './useCheckOut';

interface VisitCardProps {
  /** Null when the contact was deleted during the visit. */
  contact: Contact | null;
  measurement: { value: string; label: string } | null;
  button: ReactNode;
  onSelect: (contactId: string) => void;
}

function VisitCard({
  contact,
  measurement,
  button,
  onSelect,
}: VisitCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const name = contact ? getFullName(contact) : 'Deleted contact';
  return (
    <Card
      isPadded
      style={[
        styles.card,
        { marginBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <Touchable
        disabled={!contact}
        onPress={() =>
          contact &&
          navigation.navigate('ContactDetail', { contactId: contact.id })
        }
      >
        <Row gap="md">
          <Avatar name={name} size="large" />
          <Column isFlexible>
            <AppText variant="subtitle" numberOfLines={2}>
              {name}
            </AppText>
            {contact?.company ? (
              <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                {contact.company}
              </AppText>
            ) : null}
          </Column>
          {measurement && (
            <Column style={styles.measurement}>
              <AppText variant="subtitle" textAlign="right">
                {measurement.value}
              </AppText>
              <AppText variant="detail" color="textMuted" textAlign="right">
                {measurement.label}
              </AppText>
            </Column>
          )}
        </Row>
      </Touchable>
      {contact && <SiteAddress contact={contact} onSelect={onSelect} />}
      {button}
    </Card>
  );
}

interface CheckInCardProps extends Pick<VisitCardProps, 'onSelect'> {
  contact: Contact;
  userPosition: Coordinates | null;
}

export function CheckInCard({
  userPosition,
  ...cardProps
}: CheckInCardProps): ReactNode {
  const checkIn = useCheckIn();
  const formatDistance = useDistanceFormatter();
  const site = getCoordinates(cardProps.contact);
  return (
    <VisitCard
      {...cardProps}
      measurement={
        userPosition &&
        site && {
          value: formatDistance(getDistanceM(userPosition, site)),
          label: 'away',
        }
      }
      button={
        <Button
          label="Check in"
          icon="location"
          onPress={() => checkIn.run(cardProps.contact)}
          isLoading={checkIn.isRunning}
        />
      }
    />
  );
}

interface CheckOutCardProps extends Pick<
  VisitCardProps,
  'contact' | 'onSelect'
> {
  visit: NamedVisit;
}

export function CheckOutCard({
  visit,
  ...cardProps
}: CheckOutCardProps): ReactNode {
  const checkOut = useCheckOut();
  const elapsedMinutes = differenceInMinutes(useNow(), visit.checkInAt);
  return (
    <VisitCard
      {...cardProps}
      measurement={{
        value:
          elapsedMinutes < 1 ? '0 min' : formatDuration(elapsedMinutes * 60),
        label: 'on site',
      }}
      button={
        <Button
          label="Check out"
          icon="exit"
          variant="tonal"
          onPress={checkOut.run}
          isLoading={checkOut.isRunning}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOW.raised,
  },
  measurement: { maxWidth: '40%' },
}));
