import { crmTypeSchema, CRM_NAMES, type CrmType } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { AdministratorButton } from './AdministratorButton';
import { CRM_APPEARANCE } from './crmAppearance';
import { CrmTypeCard } from './CrmTypeCard';
import { EnvironmentPicker } from './EnvironmentPicker';
import { OnPremisesFields } from './OnPremisesFields';
import { SalesforceHostFields } from './SalesforceHostFields';
import { useConnectCrm } from './useConnectCrm';

interface ConnectCrmFormProps {
  header: ReactNode;
  introduction: string;
  secondaryActions?: ReactNode;
  onConnected?: (crmName: string) => void;
}

export function ConnectCrmForm({
  header,
  introduction,
  secondaryActions,
  onConnected,
}: ConnectCrmFormProps): ReactNode {
  const state = useConnectCrm(onConnected);
  const { crmType, connect, environmentChoice, errorMessage } = state;
  const environment =
    crmType === 'dynCloud' ? environmentChoice?.selected : undefined;
  const targetName = environment?.name ?? CRM_NAMES[crmType];
  const listedTypes = environment ? [crmType] : crmTypeSchema.options;

  const fieldsByCrmType: Record<CrmType, ReactNode> = {
    sfCloud: <SalesforceHostFields control={state.salesforceControl} />,
    dynCloud: environmentChoice && (
      <EnvironmentPicker
        environments={environmentChoice.environments}
        selectedId={environmentChoice.selected.id}
        onSelect={selected =>
          state.setEnvironmentChoice({ ...environmentChoice, selected })
        }
        onCancel={() => state.setEnvironmentChoice(undefined)}
      />
    ),
    dynOnPrem: (
      <OnPremisesFields
        form={state.onPremisesForm}
        usesAdfs={state.usesAdfs}
        // On a small phone the error and the keyboard together would cover the form.
        onFocus={state.clearError}
        onSubmit={connect.run}
      />
    ),
  };

  return (
    <Screen
      header={header}
      footer={
        <Column gap="md">
          {errorMessage !== null && (
            <ScrollView persistentScrollbar style={styles.error}>
              <Notice tone="error" text={errorMessage} />
              {errorMessage.includes('administrator') && (
                <AdministratorButton
                  crmType={crmType}
                  errorMessage={errorMessage}
                />
              )}
            </ScrollView>
          )}
          <Button
            label={
              state.isTesting
                ? 'Testing the connection…'
                : `Connect ${targetName}`
            }
            onPress={connect.run}
            isLoading={connect.isRunning}
          />
        </Column>
      }
    >
      {!environment && <AppText color="textSecondary">{introduction}</AppText>}
      <Column gap="md" role="radiogroup">
        {listedTypes.map(type => (
          <CrmTypeCard
            key={type}
            crmType={type}
            isSelected={type === crmType}
            isDisabled={connect.isRunning}
            onSelect={() => state.selectCrmType(type)}
          >
            {fieldsByCrmType[type]}
          </CrmTypeCard>
        ))}
      </Column>
      <Column style={styles.footnote}>
        <IconText
          icon="lock-closed-outline"
          variant="detail"
          text={CRM_APPEARANCE[crmType].securityNote}
        />
        <Row gap="xl">{secondaryActions}</Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text, a long message would leave no room for the form.
  error: { maxHeight: 180 },
  footnote: { marginTop: 'auto', alignItems: 'center' },
});
