import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { retryWrite } from '../../usecases/sync/retryWrites';
import { CardFooter } from '../ui/CardFooter';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';

/** The footer of a failed record's card: the reason and Retry. */
export function RetryFooter({
  recordId,
  error,
}: {
  recordId: string;
  error: string | null;
}): ReactNode {
  const dependencies = useDependencies();
  const retry = useAction(() => retryWrite(dependencies, recordId));
  return (
    <CardFooter
      action={
        <InlineButton
          label="Retry"
          icon="refresh"
          onPress={retry.run}
          isDisabled={retry.isRunning}
        />
      }
    >
      <IconText
        icon="alert-circle-outline"
        color="error"
        variant="detailStrong"
        numberOfLines={3}
        text={error ?? 'This wasn’t sent.'}
      />
    </CardFooter>
  );
}
