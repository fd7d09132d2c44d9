import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { LocalActivity } from '../../types/LocalActivity';
import { listCallCandidates } from '../../usecases/calls/listCallCandidates';
import { CardFooter } from '../ui/CardFooter';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';
import { AutoLogCountdown } from './AutoLogCountdown';
import { useOpenActivity } from './useOpenActivity';

function describeReviewReason(
  call: LocalActivity,
  candidateCount: number,
  crmName: string,
): string {
  if (call.contactId) {
    return 'Logs when you save';
  }
  if (candidateCount > 1) {
    return `${candidateCount} contacts match`;
  }
  return call.phone && candidateCount === 0
    ? `No match in ${crmName}`
    : 'Who was this?';
}

export function PendingCallFooter({
  call,
}: {
  call: LocalActivity;
}): ReactNode {
  const crmName = useCrmName();
  const openActivity = useOpenActivity();
  const candidates =
    useDatabaseQuery(listCallCandidates, call.phone).data ?? [];
  const reviewLabel = call.contactId ? 'Review' : 'Choose contact';
  return (
    <CardFooter
      action={
        <InlineButton
          label={call.autoLogAt ? 'Add note' : reviewLabel}
          onPress={() => openActivity(call)}
        />
      }
    >
      {call.autoLogAt ? (
        <AutoLogCountdown autoLogAt={call.autoLogAt} />
      ) : (
        <IconText
          icon="help-circle-outline"
          text={describeReviewReason(call, candidates.length, crmName)}
        />
      )}
    </CardFooter>
  );
}
