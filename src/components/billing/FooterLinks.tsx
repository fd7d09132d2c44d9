import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PRIVACY_POLICY_URL, TERMS_OF_USE_URL } from '../../config/appConfig';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { SIZE, SPACING, type ContentColor } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

interface FooterLinkProps {
  label: string;
  color?: ContentColor;
  onPress: () => void;
}

export function FooterLink({
  label,
  color = 'textMuted',
  onPress,
}: FooterLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="caption" color={color} textAlign="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The legal links that both stores require beside a price, followed by `children`. */
export function FooterLinks({ children }: { children?: ReactNode }): ReactNode {
  const { browser } = useDependencies();
  const openUrl = useAction((url: string) => browser.openUrl(url));
  return (
    <Row style={styles.links}>
      <FooterLink
        label="Terms of use"
        onPress={() => openUrl.run(TERMS_OF_USE_URL)}
      />
      <FooterLink
        label="Privacy policy"
        onPress={() => openUrl.run(PRIVACY_POLICY_URL)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  link: {
    flexGrow: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
});
