import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useSignOut } from '../../hooks/useSignOut';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { FooterLink, FooterLinks } from './FooterLinks';

/** In a shorter window the links scroll with the content, so that the footer leaves room for the plan. */
const MIN_HEIGHT_FOR_FIXED_LINKS = 700;

interface PaywallLayoutProps {
  children: ReactNode;
  actions: ReactNode;
}

/** The only screen that its user can reach, so it also has sign-out and account deletion. */
export function PaywallLayout({
  children,
  actions,
}: PaywallLayoutProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const email = useAccount()?.user.authProviderId;
  const signOut = useSignOut();
  const deleteAccount = useAccountDeletion();
  const areLinksFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_LINKS;
  const links = (
    <FooterLinks>
      <FooterLink
        label={signOut.isRunning ? 'Signing out…' : 'Sign out'}
        onPress={signOut.run}
      />
      <FooterLink
        label="Delete account"
        color="error"
        onPress={deleteAccount.run}
      />
    </FooterLinks>
  );
  return (
    <Screen
      hasFooterBorder
      footer={
        <>
          {actions}
          {areLinksFixed && links}
        </>
      }
    >
      {children}
      <AppText variant="caption" color="textMuted" textAlign="center">
        Signed in as {email}
      </AppText>
      {!areLinksFixed && links}
    </Screen>
  );
}
