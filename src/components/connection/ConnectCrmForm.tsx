import { CRM_NAMES, type OAuthCrmType } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConnectionLossConfirmation } from '../../hooks/useConnectionLossConfirmation';
import { useDependencies } from '../../hooks/useDependencies';
import { authorizeCrm, connectCrm } from '../../usecases/connection/connectCrm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { CrmTypeCard } from './CrmTypeCard';
import {
  SalesforceHostFields,
  salesforceHostFormSchema,
} from './SalesforceHostFields';

interface ConnectCrmFormProps {
  header: ReactNode;
  introduction: string;
  secondaryAction?: ReactNode;
  onConnected?: (crmName: string) => void;
}

export function ConnectCrmForm({
  header,
  introduction,
  secondaryAction,
  onConnected,
}: ConnectCrmFormProps): ReactNode {
  const dependencies = useDependencies();
  const connection = useAccount()?.connection;
  const confirmConnectionLoss = useConnectionLossConfirmation();
  const [crmType, setCrmType] = useState<OAuthCrmType>('sfCloud');
  const [isTesting, setIsTesting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const crmName = CRM_NAMES[crmType];

  const salesforceForm = useForm({
    resolver: zodResolver(salesforceHostFormSchema),
    defaultValues:
      connection?.crmType === 'sfCloud'
        ? ({ hostKind: 'custom', loginHost: connection.instanceUrl } as const)
        : ({ hostKind: 'production', loginHost: '' } as const),
  });

  const connect = useAction(
    salesforceForm.handleSubmit(async ({ loginHost }) => {
      setErrorMessage(null);
      setIsTesting(false);
      const credentials = await authorizeCrm(dependencies, crmType, loginHost);
      setIsTesting(true);
      if (
        await connectCrm(dependencies, credentials, () =>
          confirmConnectionLoss('Switch to another organization?', 'Switch'),
        )
      ) {
        onConnected?.(crmName);
      }
    }),
    setErrorMessage,
  );

  return (
    <Screen
      header={header}
      footer={
        <Column gap="md">
          {errorMessage !== null && <Notice tone="error" text={errorMessage} />}
          <Button
            label={
              connect.isRunning && isTesting
                ? 'Testing the connection…'
                : `Connect ${crmName}`
            }
            onPress={connect.run}
            isLoading={connect.isRunning}
          />
        </Column>
      }
    >
      <AppText color="textSecondary">{introduction}</AppText>
      <Column gap="md" role="radiogroup">
        <CrmTypeCard
          crmType="sfCloud"
          isSelected={crmType === 'sfCloud'}
          onSelect={() => setCrmType('sfCloud')}
        >
          <SalesforceHostFields control={salesforceForm.control} />
        </CrmTypeCard>
      </Column>
      <Column style={styles.footnote}>
        <IconText
          icon="lock-closed-outline"
          variant="detail"
          text={`You’ll sign in on ${crmName}’s own page.`}
        />
        {secondaryAction}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto', alignItems: 'center' },
});
