import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { Column } from './Stack';

/** The centered logo above a title and one sentence, for screens without a title bar. */
export function LogoHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.heading}>
      <Logo size={64} />
      <AppText
        role="heading"
        variant="title"
        textAlign="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="label" color="textMuted" textAlign="center">
        {children}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  title: { marginTop: SPACING.md },
});
