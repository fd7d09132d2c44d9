import { getFullName, type Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';
import { SiteAddress } from './SiteAddress';

export interface VisitCardProps {
  /** Null when the contact was deleted during the visit. */
  contact: Contact | null;
  measurement: { value: string; label: string } | null;
  button: ReactNode;
  onSelect: (contactId: string) => void;
}

export function VisitCard({
  contact,
  measurement,
  button,
  onSelect,
}: VisitCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const name = contact ? getFullName(contact) : 'Deleted contact';
  return (
    <Card
      isPadded
      style={[
        styles.card,
        { marginBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <Touchable
        disabled={!contact}
        onPress={() =>
          contact &&
          navigation.navigate('ContactDetail', { contactId: contact.id })
        }
      >
        <Row gap="md">
          {!hasLargeText && <Avatar name={name} size="large" />}
          <Column isFlexible>
            <AppText variant="subtitle" numberOfLines={2}>
              {name}
            </AppText>
            {contact?.company ? (
              <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                {contact.company}
              </AppText>
            ) : null}
          </Column>
          {measurement && (
            <Column style={styles.measurement}>
              <AppText variant="subtitle" textAlign="right">
                {measurement.value}
              </AppText>
              <AppText variant="detail" color="textMuted" textAlign="right">
                {measurement.label}
              </AppText>
            </Column>
          )}
        </Row>
      </Touchable>
      {contact && <SiteAddress contact={contact} onSelect={onSelect} />}
      {button}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOW.raised,
  },
  measurement: { maxWidth: '50%' },
}));
