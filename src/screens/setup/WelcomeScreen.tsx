import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WelcomeIllustration } from '../../components/setup/WelcomeIllustration';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';

const BENEFITS = [
  {
    icon: 'call-outline',
    title: 'No more typing up calls',
    detail: 'Logged to Salesforce or Dynamics 365.',
  },
  {
    icon: 'person-circle-outline',
    title: 'Know who’s calling',
    detail: 'See the customer’s name as it rings.',
  },
  {
    icon: 'mic-outline',
    title: 'Capture it on the spot',
    detail: 'Scan cards and dictate visit notes.',
  },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      }
    >
      <Row gap="md">
        <Logo size={36} />
        <AppText variant="title">Afterdial</AppText>
      </Row>
      {!hasLargeText && <WelcomeIllustration />}
      <AppText role="heading" variant="display">
        Your calls log themselves.
      </AppText>
      <Column gap="lg">
        {BENEFITS.map(({ icon, title, detail }) => (
          <Row key={title} gap="md">
            <IconTile icon={icon} tone="primary" size={44} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="label" color="textMuted">
                {detail}
              </AppText>
            </Column>
          </Row>
        ))}
      </Column>
      <AppText
        variant="detail"
        color="textMuted"
        textAlign="center"
        style={styles.footnote}
      >
        Free for 30 days. Setup takes about two minutes.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingBottom: 0 },
  footnote: { marginTop: 'auto' },
});
