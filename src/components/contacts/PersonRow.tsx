import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';

export interface PersonRowProps {
  name: string;
  details?: string | null;
  badges?: ReactNode;
  trailing?: ReactNode;
}

/** An avatar, a name and a line of details. Large text wraps and takes the avatar's width. */
export function PersonRow({
  name,
  details,
  badges,
  trailing,
}: PersonRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  return (
    <Row gap="md" style={styles.row}>
      {!hasLargeText && <Avatar name={name} />}
      <Column isFlexible>
        <Row style={[styles.nameRow, hasLargeText && styles.wrapped]}>
          <AppText
            variant="bodyStrong"
            numberOfLines={lineCount}
            style={styles.name}
          >
            {name}
          </AppText>
          {badges}
        </Row>
        {details ? (
          <AppText variant="detail" color="textMuted" numberOfLines={lineCount}>
            {details}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

export function PersonDivider(): ReactNode {
  return <Divider bold style={!useHasLargeText() && styles.insetDivider} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  nameRow: { columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  insetDivider: { marginLeft: SIZE.button },
});
