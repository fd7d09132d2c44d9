import { differenceInMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { formatDuration } from '../../domain/formatting/formatText';
import { useNow } from '../../hooks/useNow';
import type { NamedVisit } from '../../repositories/visitRepository';
import { Button } from '../ui/Button';
import { useCheckOut } from './useCheckOut';
import { VisitCard, type VisitCardProps } from './VisitCard';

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
