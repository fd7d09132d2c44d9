import { differenceInMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { useDependencies } from '../../hooks/useDependencies';
import { useNow } from '../../hooks/useNow';
import { IconText } from '../ui/IconText';

export function AutoLogCountdown({
  autoLogAt,
}: {
  autoLogAt: string;
}): ReactNode {
  const { platform } = useDependencies();
  const remainingMinutes = differenceInMinutes(autoLogAt, useNow(), {
    roundingMethod: 'ceil',
  });
  const countdown = `Logs in ${Math.max(1, remainingMinutes)} min`;
  return (
    <IconText
      icon="timer-outline"
      color="warning"
      variant="detailStrong"
      text={
        platform === 'ios'
          ? `${countdown} or when you leave the app`
          : countdown
      }
    />
  );
}
