import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { LogoHeading } from '../../components/ui/LogoHeading';
import { Screen } from '../../components/ui/Screen';
import { useSignOut } from '../../hooks/useSignOut';

export function PaywallScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <Screen
      footer={
        <Button label="Sign out" variant="outlined" onPress={signOut.run} />
      }
    >
      <LogoHeading title="Your free trial has expired">
        Unsent items are kept on this phone.
      </LogoHeading>
    </Screen>
  );
}
