import type { CrmType } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { buildAdministratorMessage } from '../../domain/connection/buildAdministratorMessage';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { TextButton } from '../ui/TextButton';

interface AdministratorButtonProps {
  crmType: CrmType;
  errorMessage: string;
}

/** Lets the user forward `errorMessage` together with the setup steps for `crmType`. */
export function AdministratorButton({
  crmType,
  errorMessage,
}: AdministratorButtonProps): ReactNode {
  const { shareSheet } = useDependencies();
  const share = useAction(() =>
    shareSheet.shareText(buildAdministratorMessage(crmType, errorMessage)),
  );
  return <TextButton label="Ask your administrator" onPress={share.run} />;
}
