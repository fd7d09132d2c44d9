import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Flex';

const TITLE_WIDTHS = ['60%', '45%', '70%'] as const;

export function ListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map(width => (
        <Card key={width} isPadded>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: SIZE.chip,
    height: SIZE.chip,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.border,
  },
  line: {
    height: SPACING.md,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.border,
  },
}));
