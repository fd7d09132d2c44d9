import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import type { IconName } from '../../types/IconName';
import type { LocalActivity } from '../../types/LocalActivity';
import { StatusCard } from '../ui/StatusCard';
import { LOG_STATE_BADGES } from './activityAppearance';

function getHeading(
  { logState }: LocalActivity,
  crmName: string,
): { icon: IconName; title: string } {
  switch (logState) {
    case 'logged':
      return { icon: 'cloud-done-outline', title: `Logged to ${crmName}` };
    case 'queued':
      return { icon: 'cloud-upload-outline', title: `Queued for ${crmName}` };
    case 'failed':
      return { icon: 'alert-circle-outline', title: `Didn’t reach ${crmName}` };
    case 'pending':
    case 'skipped':
      return { icon: 'phone-portrait-outline', title: 'Only on this phone' };
  }
}

/** Says whether the CRM has an activity, and if not, why and what happens next. */
export function ActivityDeliveryCard({
  activity,
}: {
  activity: LocalActivity;
}): ReactNode {
  const { logState, error, nextAttemptAt } = activity;
  const heading = getHeading(activity, useCrmName());
  const { formatTime } = useFormatter();
  const { tone } = LOG_STATE_BADGES[logState];
  const detailLines = compact([
    error,
    nextAttemptAt && `Next try at ${formatTime(nextAttemptAt)}`,
  ]);
  return (
    <StatusCard {...heading} tone={tone} detail={detailLines.join('\n')} />
  );
}
