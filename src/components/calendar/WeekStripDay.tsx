import { isSameDay, isWeekend } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING, type ContentColor } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

interface WeekStripDayProps {
  day: Date;
  now: Date;
  isSelected: boolean;
  onPress: () => void;
}

function getNumberColor(day: Date, now: Date): ContentColor {
  if (isSameDay(day, now)) {
    return 'primary';
  }
  return isWeekend(day) ? 'textMuted' : 'text';
}

export function WeekStripDay({
  day,
  now,
  isSelected,
  onPress,
}: WeekStripDayProps): ReactNode {
  const styles = useStyles();
  const { formatDay, formatNumber, formatWeekday } = useFormatter();
  return (
    <Touchable
      role="tab"
      aria-label={formatDay(day, now)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <AppText
        variant="caption"
        color={isSameDay(day, now) ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatWeekday(day)}
      </AppText>
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : getNumberColor(day, now)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatNumber(day.getDate())}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  number: {
    width: SIZE.chip,
    height: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  selectedNumber: { backgroundColor: tones.primary.accent },
}));
