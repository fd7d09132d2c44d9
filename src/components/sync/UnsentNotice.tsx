import type { RecordMetadata } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { retryWrite } from '../../usecases/sync/retryWrites';
import { Notice } from '../ui/Notice';

/** Says that the CRM lacks a record's latest change, and why. Renders nothing otherwise. */
export function UnsentNotice({
  record,
}: {
  record: RecordMetadata;
}): ReactNode {
  const dependencies = useDependencies();
  const crmName = useCrmName();
  const retry = useAction(() => retryWrite(dependencies, record.id));
  if (record.logState === 'failed') {
    return (
      <Notice
        tone="error"
        text={record.error ?? `This didn’t reach ${crmName}.`}
        action={{ label: 'Retry', onPress: retry.run }}
      />
    );
  }
  return (
    record.logState === 'queued' && (
      <Notice
        tone="info"
        icon="cloud-upload-outline"
        text={`Queued for ${crmName}`}
      />
    )
  );
}
