import {
  CRM_NAMES,
  onPremisesLoginSchema,
  type ConnectResponse,
  type CrmCredentials,
  type CrmEnvironment,
  type CrmType,
  type OAuthCredentials,
  type OnPremisesLogin,
} from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { salesforceHostFormSchema } from '../../domain/connection/salesforceHostForm.schema';
import { useAccount } from '../../hooks/useAccount';
import { useAction, type Action } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { authorizeCrm, connectCrm } from '../../usecases/connection/connectCrm';
import type { HostFormControl } from './SalesforceHostFields';
import { useConnectionLossConfirmation } from './useConnectionLossConfirmation';

/** A finished Microsoft sign-in that waits for the user to choose an environment. */
interface EnvironmentChoice {
  credentials: OAuthCredentials;
  environments: CrmEnvironment[];
  selected: CrmEnvironment;
}

interface ConnectCrmState {
  crmType: CrmType;
  selectCrmType(crmType: CrmType): void;
  salesforceControl: HostFormControl;
  environmentChoice: EnvironmentChoice | undefined;
  setEnvironmentChoice(choice: EnvironmentChoice | undefined): void;
  onPremisesForm: UseFormReturn<OnPremisesLogin>;
  usesAdfs: boolean;
  connect: Action<[]>;
  isTesting: boolean;
  errorMessage: string | null;
  clearError(): void;
}

/** Holds the inputs and the steps of connecting, starting from the current connection if there is one. */
export function useConnectCrm(
  onConnected?: (crmName: string) => void,
): ConnectCrmState {
  const dependencies = useDependencies();
  const connection = useAccount()?.connection;
  const { onPremisesAccount } = dependencies.settingsStore.getState();
  const confirmConnectionLoss = useConnectionLossConfirmation();
  const [crmType, setCrmType] = useState(connection?.crmType ?? 'sfCloud');
  const [environmentChoice, setEnvironmentChoice] =
    useState<EnvironmentChoice>();
  const [usesAdfs, setUsesAdfs] = useState(
    Boolean(onPremisesAccount?.clientId),
  );
  const [isTesting, setIsTesting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const salesforceForm = useForm({
    resolver: zodResolver(salesforceHostFormSchema),
    defaultValues:
      connection?.crmType === 'sfCloud'
        ? ({ hostKind: 'custom', loginHost: connection.instanceUrl } as const)
        : ({ hostKind: 'production', loginHost: '' } as const),
  });
  const onPremisesForm = useForm({
    resolver: zodResolver(onPremisesLoginSchema),
    defaultValues: {
      serverUrl:
        connection?.crmType === 'dynOnPrem' ? connection.instanceUrl : '',
      domain: '',
      username: '',
      password: '',
      clientId: '',
      ...onPremisesAccount,
    },
  });
  const { allowLeaving } = useDiscardGuard(onPremisesForm.formState.isDirty);

  async function submitCredentials(
    credentials: CrmCredentials,
  ): Promise<ConnectResponse> {
    Keyboard.dismiss();
    setIsTesting(true);
    const result = await connectCrm(dependencies, credentials, () =>
      confirmConnectionLoss(
        'Switch to another organization or user?',
        'Switch',
      ),
    ).finally(() => setIsTesting(false));
    if (result.status === 'connected') {
      allowLeaving();
      onConnected?.(CRM_NAMES[crmType]);
    } else if (result.status === 'needsReauth' || result.status === 'error') {
      setErrorMessage(result.message);
    }
    return result;
  }

  async function connectSalesforce({
    loginHost,
  }: {
    loginHost: string;
  }): Promise<void> {
    await submitCredentials(
      await authorizeCrm(dependencies, 'sfCloud', loginHost),
    );
  }

  async function connectDynamicsCloud(): Promise<void> {
    const credentials =
      environmentChoice?.credentials ??
      (await authorizeCrm(dependencies, 'dynCloud'));
    const result = await submitCredentials({
      ...credentials,
      environmentId: environmentChoice?.selected.id,
    });
    if (result.status === 'needsEnvironment') {
      const { environments } = result;
      const selected =
        environments.find(
          ({ instanceUrl }) => instanceUrl === connection?.instanceUrl,
        ) ?? environments[0];
      setEnvironmentChoice(selected && { credentials, environments, selected });
    } else if (result.status === 'needsReauth') {
      setEnvironmentChoice(undefined);
    }
  }

  async function connectOnPremises(login: OnPremisesLogin): Promise<void> {
    const result = await submitCredentials({ crmType: 'dynOnPrem', login });
    if (result.status === 'needsClientId') {
      setUsesAdfs(true);
      onPremisesForm.setError(
        'clientId',
        { message: result.message },
        { shouldFocus: true },
      );
    }
  }

  const connectHandlers = {
    sfCloud: salesforceForm.handleSubmit(connectSalesforce),
    dynCloud: connectDynamicsCloud,
    dynOnPrem: onPremisesForm.handleSubmit(connectOnPremises),
  };
  const connect = useAction(() => {
    setErrorMessage(null);
    return connectHandlers[crmType]();
  }, setErrorMessage);

  return {
    crmType,
    selectCrmType(newCrmType) {
      setCrmType(newCrmType);
      setErrorMessage(null);
    },
    salesforceControl: salesforceForm.control,
    environmentChoice,
    setEnvironmentChoice,
    onPremisesForm,
    usesAdfs,
    connect,
    isTesting,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
