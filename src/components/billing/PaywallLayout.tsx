import type { ReactNode } from 'react';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useSignOut } from '../../hooks/useSignOut';
import { Screen } from '../ui/Screen';
import { FooterLink, FooterLinks } from './FooterLinks';

interface PaywallLayoutProps {
  children: ReactNode;
  actions: ReactNode;
}

/** The only screen that its user can reach, so it also has the ways out of the account. */
export function PaywallLayout({
  children,
  actions,
}: PaywallLayoutProps): ReactNode {
  const signOut = useSignOut();
  const deleteAccount = useAccountDeletion();
  return (
    <Screen
      footer={
        <>
          {actions}
          <FooterLinks>
            <FooterLink label="Sign out" onPress={signOut.run} />
            <FooterLink
              label="Delete account"
              color="error"
              onPress={deleteAccount.run}
            />
          </FooterLinks>
        </>
      }
    >
      {children}
    </Screen>
  );
}
