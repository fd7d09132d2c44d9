import { useState, type ReactNode } from 'react';
import { CodeStep } from '../../components/setup/CodeStep';
import { EmailStep } from '../../components/setup/EmailStep';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={newEmail =>
        setProgress({ email: newEmail, isCodeSent: true })
      }
    />
  );
}
