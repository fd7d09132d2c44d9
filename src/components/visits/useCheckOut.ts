import { formatDuration } from '../../domain/formatting/formatText';
import { useAction, type Action } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { checkOut, type CheckOutResult } from '../../usecases/visits/checkOut';
import { hasRecentVisitChange } from '../../usecases/visits/hasRecentVisitChange';

function describeResult(result: CheckOutResult): string {
  switch (result.status) {
    case 'recorded':
      return `Checked out after ${formatDuration(result.durationSec)}.`;
    case 'tooLong':
      return 'Checked out. The visit was open for over 12 hours, so no duration was logged.';
    case 'noOpenVisit':
      return 'You’re already checked out.';
  }
}

export function useCheckOut(): Action<[]> {
  const dependencies = useDependencies();
  const { showMessage } = useFeedback();
  return useAction(async () => {
    if (!(await hasRecentVisitChange(dependencies))) {
      showMessage(describeResult(await checkOut(dependencies)));
    }
  });
}
