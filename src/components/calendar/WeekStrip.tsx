import { addWeeks, isSameDay, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listWeekDays } from '../../domain/agenda/listWeekDays';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceComponents } from '../../hooks/useDeviceComponents';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InlineButton } from '../ui/InlineButton';
import { Touchable } from '../ui/Touchable';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDay: string;
  now: Date;
  onSelect: (day: Date) => void;
}

export function WeekStrip({
  selectedDay,
  now,
  onSelect,
}: WeekStripProps): ReactNode {
  const styles = useStyles();
  const { locale } = useDependencies();
  const { DateTimePicker } = useDeviceComponents();
  const { formatMonth } = useFormatter();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const selectedDate = parseISO(selectedDay);

  return (
    <View style={styles.strip}>
      <Row>
        <Touchable
          accessibilityHint="Chooses a date"
          onPress={() => setPickerValue(selectedDate)}
          style={styles.month}
        >
          <AppText
            variant="labelStrong"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.monthName}
          >
            {formatMonth(selectedDate)}
          </AppText>
          <Icon name="chevron-down" size={14} color="textMuted" />
        </Touchable>
        {!isSameDay(selectedDate, now) && (
          <InlineButton
            label="Today"
            accessibilityLabel="Go to today"
            onPress={() => onSelect(now)}
          />
        )}
        <IconButton
          icon="chevron-back"
          color="textMuted"
          accessibilityLabel="Previous week"
          onPress={() => onSelect(addWeeks(selectedDate, -1))}
        />
        <IconButton
          icon="chevron-forward"
          color="textMuted"
          accessibilityLabel="Next week"
          onPress={() => onSelect(addWeeks(selectedDate, 1))}
        />
      </Row>
      <Row role="tablist">
        {listWeekDays(selectedDay, locale.getRegionCode()).map(day => (
          <WeekStripDay
            key={day.getTime()}
            day={day}
            now={now}
            isSelected={isSameDay(day, selectedDate)}
            onPress={() => onSelect(day)}
          />
        ))}
      </Row>
      {pickerValue && (
        <DateTimePicker
          label="Go to date"
          mode="date"
          value={pickerValue}
          onPick={day => {
            setPickerValue(null);
            onSelect(day);
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  month: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  monthName: { flexShrink: 1 },
}));
