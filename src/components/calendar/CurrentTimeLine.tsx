import type { ReactNode } from 'react';
import { View } from 'react-native';
import { removeDayPeriod } from '../../domain/formatting/formatEventTimes';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { MAX_GRID_FONT_SCALE, MINUTE_HEIGHT } from './gridMetrics';

const ROW_HEIGHT = SPACING.xl;

export function CurrentTimeLine({
  now,
  minute,
}: {
  now: Date;
  minute: number;
}): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  return (
    <Row style={[styles.row, { top: minute * MINUTE_HEIGHT - ROW_HEIGHT / 2 }]}>
      <View style={styles.pill}>
        <AppText
          variant="tab"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {removeDayPeriod(formatTime(now))}
        </AppText>
      </View>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.lg,
    height: ROW_HEIGHT,
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: tones.error.text,
  },
  line: { flex: 1, height: SPACING.xxs, backgroundColor: tones.error.text },
}));
