import { codeRequestSchema } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { LogoHeading } from '../ui/LogoHeading';
import { Screen } from '../ui/Screen';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { backend } = useDependencies();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = useAction(
    form.handleSubmit(async request => {
      await backend.requestSignInCode(request);
      onCodeSent(request.email);
    }),
    message => form.setError('email', { message }),
  );

  return (
    <Screen
      footer={
        <Button
          label="Send code"
          onPress={submit.run}
          isLoading={submit.isRunning}
        />
      }
    >
      <LogoHeading title="Sign in to Afterdial">
        We’ll email you a code.{'\n'}No password needed.
      </LogoHeading>
      <Card isPadded>
        <FormTextField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="name@company.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
    </Screen>
  );
}
