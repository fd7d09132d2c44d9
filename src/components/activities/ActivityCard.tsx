import type { ReactNode } from 'react';
import type { LocalActivity } from '../../types/LocalActivity';
import { RecordCard, type RecordCardProps } from '../ui/RecordCard';
import { getActivityBadge, KIND_APPEARANCE } from './activityAppearance';
import { useOpenActivity } from './useOpenActivity';

interface ActivityCardProps extends Pick<
  RecordCardProps,
  'title' | 'children' | 'footer'
> {
  activity: LocalActivity;
}

export function ActivityCard({
  activity,
  ...cardProps
}: ActivityCardProps): ReactNode {
  const openActivity = useOpenActivity();
  return (
    <RecordCard
      {...cardProps}
      icon={KIND_APPEARANCE[activity.kind].icon}
      badge={getActivityBadge(activity)}
      onPress={() => openActivity(activity)}
    />
  );
}
