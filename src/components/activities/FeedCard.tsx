import { getFullName } from '@afterdial/contracts';
import { memo, type ReactNode } from 'react';
import type { Formatter } from '../../domain/formatting/createFormatter';
import { joinDetails } from '../../domain/formatting/formatText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import type { FeedActivity } from '../../types/LocalActivity';
import { listCallCandidates } from '../../usecases/calls/listCallCandidates';
import { PendingEmailFooter } from '../emails/PendingEmailFooter';
import { RetryFooter } from '../sync/RetryFooter';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { describeActivity } from './activityAppearance';
import { ActivityCard } from './ActivityCard';
import { PendingCallFooter } from './PendingCallFooter';

function getTitle(
  { contactName, kind, phone, recipients, subject }: FeedActivity,
  { formatPhone }: Formatter,
): string {
  if (kind === 'call' && !contactName) {
    return phone ? formatPhone(phone) : 'Unknown number';
  }
  return contactName ?? recipients[0] ?? subject;
}

function renderFooter(activity: FeedActivity): ReactNode {
  if (activity.logState === 'failed') {
    return <RetryFooter recordId={activity.id} error={activity.error} />;
  }
  if (activity.logState !== 'pending') {
    return null;
  }
  return activity.kind === 'email' ? (
    <PendingEmailFooter email={activity} />
  ) : (
    <PendingCallFooter call={activity} />
  );
}

function UnmatchedNumberLine({ phone }: { phone: string }): ReactNode {
  const [candidate, ...otherCandidates] =
    useDatabaseQuery(listCallCandidates, phone).data ?? [];
  const ownerText = candidate
    ? `Maybe ${getFullName(candidate)}`
    : 'Unknown number';
  return (
    <AppText variant="detail" color="textSecondary">
      {otherCandidates.length > 0 ? 'Shared number' : ownerText}
    </AppText>
  );
}

export const FeedCard = memo(function FeedCardContent({
  activity,
}: {
  activity: FeedActivity;
}): ReactNode {
  const formatter = useFormatter();
  const { kind, contactName, contactCompany, phone, subject, body, startedAt } =
    activity;
  return (
    <ActivityCard
      activity={activity}
      title={getTitle(activity, formatter)}
      footer={renderFooter(activity)}
    >
      {contactCompany ? (
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {contactCompany}
        </AppText>
      ) : null}
      {phone && !contactName ? <UnmatchedNumberLine phone={phone} /> : null}
      <Column gap="xs">
        <AppText variant="detail" color="textMuted" numberOfLines={2}>
          {joinDetails([
            describeActivity(activity),
            kind === 'email' && subject,
            formatter.formatTime(startedAt),
          ])}
        </AppText>
        {body && kind !== 'email' ? (
          <IconText
            icon="document-text-outline"
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            text={body}
          />
        ) : null}
      </Column>
    </ActivityCard>
  );
});
