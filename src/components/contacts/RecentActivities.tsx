import type { ReactNode } from 'react';
import {
  formatDuration,
  joinDetails,
} from '../../domain/formatting/formatText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { listContactActivities } from '../../repositories/activityRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import {
  describeActivity,
  getKindTitle,
} from '../activities/activityAppearance';
import { ActivityCard } from '../activities/ActivityCard';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Section';

const RECENT_ACTIVITY_COUNT = 10;

/** The subject of a call, note or visit only repeats the person's name, so it is not the title. */
function getCardTexts(activity: LocalActivity): {
  title: string;
  detail: string | null;
} {
  const { kind, durationSec, subject, body } = activity;
  if (kind === 'call' || kind === 'visit') {
    return {
      title: getKindTitle(activity),
      detail: durationSec === null ? null : formatDuration(durationSec),
    };
  }
  return {
    title: kind === 'note' && body ? body : subject,
    detail: describeActivity(activity),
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
