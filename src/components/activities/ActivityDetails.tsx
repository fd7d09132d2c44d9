import type { ReactNode } from 'react';
import { formatDuration } from '../../domain/formatting/formatText';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { LocalActivity } from '../../types/LocalActivity';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function ActivityDetails({
  activity,
}: {
  activity: LocalActivity;
}): ReactNode {
  const {
    kind,
    subject,
    startedAt,
    phone,
    durationSec,
    outcome,
    recipients,
    lat,
    lng,
  } = activity;
  const { formatDayAndTime, formatPhone } = useFormatter();
  const now = useNow();
  return (
    <RowGroup>
      {kind === 'email' && (
        <ListRow icon="text-outline" label="Subject" title={subject} />
      )}
      {recipients.length > 0 && (
        <ListRow icon="mail-outline" label="To" title={recipients.join(', ')} />
      )}
      <ListRow
        icon="calendar-clear-outline"
        label="When"
        title={formatDayAndTime(startedAt, now)}
      />
      {phone !== null && (
        <ListRow
          icon="call-outline"
          label="Number"
          title={formatPhone(phone)}
        />
      )}
      {durationSec !== null && (
        <ListRow
          icon="timer-outline"
          label="Duration"
          title={formatDuration(durationSec)}
        />
      )}
      {outcome !== null && (
        <ListRow icon="flag-outline" label="Outcome" title={outcome} />
      )}
      {lat !== null && lng !== null && (
        <ListRow
          icon="location-outline"
          label="Location"
          title={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        />
      )}
    </RowGroup>
  );
}
