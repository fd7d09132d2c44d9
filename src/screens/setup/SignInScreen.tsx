import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CodeStep } from '../../components/setup/CodeStep';
import { EmailStep } from '../../components/setup/EmailStep';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  const showEmailStep = (): void => setProgress({ email, isCodeSent: false });
  usePreventRemove(isCodeSent, showEmailStep);

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={showEmailStep} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={newEmail =>
        setProgress({ email: newEmail, isCodeSent: true })
      }
    />
  );
}
