import type { OnPremisesLogin } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Column, Row } from '../ui/Flex';
import { FormTextField } from '../ui/FormTextField';
import { TextButton } from '../ui/TextButton';
import { AdministratorButton } from './AdministratorButton';
import { CrmTypeFields } from './CrmTypeFields';

interface OnPremisesFieldsProps {
  form: UseFormReturn<OnPremisesLogin>;
  usesAdfs: boolean;
  onFocus: () => void;
  onSubmit: () => void;
}

export function OnPremisesFields({
  form,
  usesAdfs,
  onFocus,
  onSubmit,
}: OnPremisesFieldsProps): ReactNode {
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isPrefilled = Boolean(form.formState.defaultValues?.username);
  const fieldProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onFocus,
  } as const;

  return (
    <CrmTypeFields>
      <FormTextField
        {...fieldProps}
        name="serverUrl"
        label="Server address"
        placeholder="crm.company.com/Sales"
        hint="You can paste the address of any Dynamics 365 page."
        inputMode="url"
        autoFocus={!isPrefilled}
        onSubmitEditing={() => form.setFocus('domain')}
      />
      <FormTextField
        {...fieldProps}
        name="domain"
        label="Domain"
        placeholder="COMPANY"
        hint="Leave empty if it’s part of your username."
        autoCapitalize="characters"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        {...fieldProps}
        name="username"
        label="Username"
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column>
        <FormTextField
          {...fieldProps}
          name="password"
          label="Password"
          autoComplete="current-password"
          secureTextEntry={!isPasswordShown}
          autoFocus={isPrefilled}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
        <Row>
          <TextButton
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        </Row>
      </Column>
      {usesAdfs && (
        <Column>
          <FormTextField
            {...fieldProps}
            name="clientId"
            label="Client ID"
            hint="Your IT administrator registers it in AD FS."
            autoFocus={form.getValues('clientId') === ''}
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
          />
          <Row>
            <AdministratorButton
              crmType="dynOnPrem"
              errorMessage="This server needs an AD FS client ID."
            />
          </Row>
        </Column>
      )}
    </CrmTypeFields>
  );
}
