import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import type { IconName } from '../../types/IconName';
import type { LocalActivity } from '../../types/LocalActivity';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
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
export function DeliveryCard({
  activity,
}: {
  activity: LocalActivity;
}): ReactNode {
  const { logState, error, nextAttemptAt } = activity;
  const { icon, title } = getHeading(activity, useCrmName());
  const { formatTime } = useFormatter();
  const { tone } = LOG_STATE_BADGES[logState];
  return (
    <Card tone={tone} isPadded>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {error ? (
            <AppText variant="detail" color="textSecondary" selectable>
              {error}
            </AppText>
          ) : null}
          {nextAttemptAt ? (
            <AppText variant="detail" color="textMuted">
              Next try at {formatTime(nextAttemptAt)}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
