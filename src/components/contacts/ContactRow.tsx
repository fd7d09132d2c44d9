import { getFullName, type Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/createFormatter';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';

/** A person's avatar, name, title and company. */
export function ContactRow({
  contact,
  trailing,
}: {
  contact: Contact;
  trailing?: ReactNode;
}): ReactNode {
  const name = getFullName(contact);
  const details = joinDetails([contact.title, contact.company]);
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={name} />
      <Column isFlexible>
        <Row gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {contact.crmKind === 'lead' && <Badge label="Lead" tone="primary" />}
          {contact.logState === 'failed' && (
            <Badge label="Failed" tone="error" />
          )}
        </Row>
        {details !== '' && (
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
});
