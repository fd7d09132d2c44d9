import { startOfDay } from 'date-fns';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNow } from '../../hooks/useNow';
import { getDayTotals } from '../../repositories/activityRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';

export function DayTotalsCard(): ReactNode {
  const styles = useStyles();
  const dayStart = startOfDay(useNow()).toISOString();
  const {
    callCount = 0,
    talkTimeSec = 0,
    emailCount = 0,
  } = useDatabaseQuery(getDayTotals, dayStart).data ?? {};
  const totals = [
    { label: 'Calls today', value: String(callCount) },
    { label: 'Talk time', value: `${Math.round(talkTimeSec / 60)} min` },
    { label: 'Emails sent', value: String(emailCount) },
  ];
  return (
    <Card style={styles.card}>
      {totals.map(({ label, value }, index) => (
        <Column
          key={label}
          isFlexible
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.total, index > 0 && styles.dividedTotal]}
        >
          <AppText
            variant="subtitle"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: SPACING.sm },
  total: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  dividedTotal: { borderLeftWidth: 1, borderColor: colors.border },
}));
