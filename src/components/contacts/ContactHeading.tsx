import { getFullName, type Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';

export function ContactHeading({ contact }: { contact: Contact }): ReactNode {
  const name = getFullName(contact);
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="lg" style={styles.heading}>
      {!hasLargeText && <Avatar name={name} size="extraLarge" />}
      <Column gap="xxs" isFlexible style={styles.texts}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        {contact.title ? (
          <AppText variant="label" color="textSecondary">
            {contact.title}
          </AppText>
        ) : null}
        {contact.company ? (
          <IconText
            icon="business-outline"
            variant="label"
            text={contact.company}
          />
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  texts: { alignSelf: 'center' },
});
