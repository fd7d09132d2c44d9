import type { ReactNode } from 'react';
import { formatDuration, joinDetails } from '../../domain/createFormatter';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { listContactActivities } from '../../repositories/activityRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import {
  describeActivity,
  DIRECTION_LABELS,
} from '../activities/activityAppearance';
import { ActivityCard } from '../activities/ActivityCard';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';

const RECENT_ACTIVITY_COUNT = 10;

function getCardTexts(activity: LocalActivity): {
  title: string;
  detail: string | null;
} {
  const { kind, direction, durationSec, subject } = activity;
  if (kind !== 'call') {
    return { title: subject, detail: describeActivity(activity) };
  }
  return {
    title: direction ? `${DIRECTION_LABELS[direction]} call` : 'Call',
    detail: durationSec === null ? null : formatDuration(durationSec),
  };
}

export function RecentActivities({
  contactId,
}: {
  contactId: string;
}): ReactNode {
  const activities = useDatabaseQuery(
    listContactActivities,
    contactId,
    RECENT_ACTIVITY_COUNT,
  ).data;
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  return (
    <Section title="Recent activity">
      {activities?.length === 0 && (
        <AppText variant="label" color="textMuted">
          Nothing yet. Calls, emails, notes and visits will show up here.
        </AppText>
      )}
      <Column gap="md">
        {activities?.map(activity => {
          const { title, detail } = getCardTexts(activity);
          return (
            <ActivityCard key={activity.id} activity={activity} title={title}>
              <AppText variant="detail" color="textMuted">
                {joinDetails([
                  detail,
                  formatDayAndTime(activity.startedAt, now),
                ])}
              </AppText>
            </ActivityCard>
          );
        })}
      </Column>
    </Section>
  );
}
