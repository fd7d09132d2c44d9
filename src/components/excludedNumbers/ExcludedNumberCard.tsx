import { getFullName, parsePhoneNumbers } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { excludeNumber } from '../../usecases/calls/excludeNumber';
import { listCallCandidates } from '../../usecases/calls/listCallCandidates';
import { removeExcludedNumber } from '../../usecases/calls/removeExcludedNumber';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function ExcludedNumberCard({ phone }: { phone: string }): ReactNode {
  const dependencies = useDependencies();
  const { showMessage } = useFeedback();
  const phoneText = useFormatter().formatPhone(phone);
  const contacts = useDatabaseQuery(listCallCandidates, phone).data ?? [];

  const undoRemoval = useAction(() => excludeNumber(dependencies, phone));
  const remove = useAction(async () => {
    await removeExcludedNumber(dependencies, phone);
    showMessage(`Calls with ${phoneText} can be logged again.`, {
      label: 'Undo',
      onPress: undoRemoval.run,
    });
  });

  function describeNumber(): string | undefined {
    const regionCode = dependencies.locale.getRegionCode();
    if (parsePhoneNumbers(phone, regionCode).length === 0) {
      return 'Not a full number. Covers only calls with exactly these digits.';
    }
    return contacts.length > 1
      ? `${contacts.length} contacts`
      : contacts.map(getFullName)[0];
  }

  return (
    <Card>
      <ListRow
        icon="ban-outline"
        title={phoneText}
        description={describeNumber()}
        trailing={
          <IconButton
            icon="trash-outline"
            color="textMuted"
            accessibilityLabel={`Remove ${phoneText}`}
            onPress={remove.run}
          />
        }
      />
    </Card>
  );
}
