import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Logo } from './Logo';

// In a shorter window the logo would push the first field under the keyboard.
const MIN_HEIGHT_FOR_LOGO = 720;

/** The centered logo above a title and one sentence, for screens without a title bar. */
export function LogoHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm" style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_LOGO && (
        <Column style={styles.logo}>
          <Logo size={64} />
        </Column>
      )}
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
  heading: { paddingBottom: SPACING.md },
  logo: { alignItems: 'center', paddingTop: SPACING.xl },
  title: { marginTop: SPACING.md },
});
