import { SIGN_IN_CODE_LENGTH, verifyRequestSchema } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { differenceInSeconds } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/tokens';
import { signIn } from '../../usecases/account/signIn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { LogoHeading } from '../ui/LogoHeading';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CodeField } from './CodeField';

const RESEND_DELAY_SEC = 45;

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const dependencies = useDependencies();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSec = RESEND_DELAY_SEC - differenceInSeconds(now, sentAt);

  const form = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const showError = (message: string): void =>
    form.setError('code', { message });
  const submit = useAction(
    form.handleSubmit(request => signIn(dependencies, request)),
    showError,
  );
  const resend = useAction(async () => {
    await dependencies.backend.requestSignInCode({ email });
    setSentAt(dependencies.clock.getNow());
    form.reset();
  }, showError);

  function handleChange(code: string): void {
    form.clearErrors();
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== field.value) {
      submit.run();
    }
  }

  return (
    <Screen
      footer={
        <Button
          label="Sign in"
          onPress={submit.run}
          isLoading={submit.isRunning}
        />
      }
    >
      <LogoHeading title="Check your email">
        We sent a six-digit code to{'\n'}
        <AppText variant="labelStrong">{email}</AppText>
      </LogoHeading>
      <Card isPadded>
        <CodeField
          code={field.value}
          error={fieldState.error?.message}
          onChange={handleChange}
        />
        <Row gap="md" style={styles.links}>
          {remainingSec > 0 ? (
            <AppText variant="label" color="textMuted" style={styles.countdown}>
              Resend code in 0:{String(remainingSec).padStart(2, '0')}
            </AppText>
          ) : (
            <TextButton
              label="Resend code"
              onPress={resend.run}
              isDisabled={resend.isRunning}
            />
          )}
          <TextButton label="Change email" onPress={onChangeEmail} />
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', marginBottom: -SPACING.sm },
  countdown: { flexShrink: 1 },
});
