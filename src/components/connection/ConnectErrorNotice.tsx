import type { CrmType } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { buildAdministratorMessage } from '../../domain/buildAdministratorMessage';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

interface ConnectErrorNoticeProps {
  crmType: CrmType;
  message: string;
}

/** A message that refers the user to an administrator comes with instructions to forward. */
export function ConnectErrorNotice({
  crmType,
  message,
}: ConnectErrorNoticeProps): ReactNode {
  const { shareSheet } = useDependencies();
  const share = useAction(() =>
    shareSheet.shareText(buildAdministratorMessage(crmType, message)),
  );
  return (
    <Column>
      <Notice tone="error" text={message} />
      {message.includes('administrator') && (
        <TextButton label="Send to your administrator" onPress={share.run} />
      )}
    </Column>
  );
}
