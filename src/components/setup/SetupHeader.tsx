import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';

const STEP_NUMBERS = [1, 2];

export function SetupHeader({
  stepNumber,
  title,
}: {
  stepNumber: number;
  title: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xxs" style={styles.header}>
      <Row gap="xs">
        <AppText variant="overline" color="primary" style={styles.stepLabel}>
          Step {stepNumber} of {STEP_NUMBERS.length}
        </AppText>
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[
              styles.segment,
              number <= stepNumber && styles.activeSegment,
            ]}
          />
        ))}
      </Row>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  stepLabel: { flex: 1 },
  segment: {
    width: 28,
    height: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: tones.neutral.border,
  },
  activeSegment: { backgroundColor: tones.primary.accent },
}));
