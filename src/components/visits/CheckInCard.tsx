import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import {
  getCoordinates,
  getDistanceM,
  type Coordinates,
} from '../../domain/visits/geography';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../ui/Button';
import { useCheckIn } from './useCheckIn';
import { VisitCard, type VisitCardProps } from './VisitCard';

interface CheckInCardProps extends Pick<VisitCardProps, 'onSelect'> {
  contact: Contact;
  userPosition: Coordinates | null;
}

export function CheckInCard({
  userPosition,
  ...cardProps
}: CheckInCardProps): ReactNode {
  const checkIn = useCheckIn();
  const { formatDistance } = useFormatter();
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
