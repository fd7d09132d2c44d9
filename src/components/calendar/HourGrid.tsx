import type { CalendarEvent } from '@afterdial/contracts';
import { differenceInMinutes, isSameDay } from 'date-fns';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { DayLayout, EventBlock } from '../../domain/agenda/layOutDay';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { FLOATING_BUTTON_INSET } from '../ui/FloatingButton';
import { Touchable } from '../ui/Touchable';
import { useSyncRefreshControl } from '../ui/useSyncRefreshControl';
import { CurrentTimeLine } from './CurrentTimeLine';
import { EventTile } from './EventTile';
import {
  countDetailLines,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
  MINUTE_HEIGHT,
} from './gridMetrics';
import { GutterLabel } from './GutterLabel';

const MORNING_MINUTE = 8 * 60;
const HOURS_SHOWN_BEFORE_NOW = 2;
/** The current time covers an hour label that is closer than this. */
const MIN_LABEL_DISTANCE_MINUTES = 15;

interface HourGridProps {
  layout: DayLayout<CalendarEvent>;
  now: Date;
  onPressHour: (hourStart: Date) => void;
}

/** Opens near the current time today, and at the first event on any other day. */
export function HourGrid({
  layout,
  now,
  onPressHour,
}: HourGridProps): ReactNode {
  const { dayStart, minuteCount, hourStarts, blocks } = layout;
  const styles = useStyles();
  const { formatHour } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const refreshControl = useSyncRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const isToday = isSameDay(dayStart, now);
  const currentMinute = differenceInMinutes(now, dayStart);

  function scrollToInitialMinute(): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const minute = isToday
        ? Math.max(Math.floor(currentMinute / 60) - HOURS_SHOWN_BEFORE_NOW, 0) *
          60
        : (blocks[0]?.startMinute ?? MORNING_MINUTE);
      scrollViewRef.current?.scrollTo({
        y: minute * MINUTE_HEIGHT,
        animated: false,
      });
    }
  }

  function renderHour(hourStart: Date): ReactNode {
    const isLabelCovered =
      isToday &&
      Math.abs(differenceInMinutes(hourStart, now)) <
        MIN_LABEL_DISTANCE_MINUTES;
    return (
      <Touchable
        key={hourStart.getTime()}
        aria-label={`New event at ${formatHour(hourStart)}`}
        onPress={() => onPressHour(hourStart)}
        style={styles.hour}
      >
        <Row style={styles.hourMark}>
          <GutterLabel text={isLabelCovered ? '' : formatHour(hourStart)} />
          <View style={styles.hourLine} />
        </Row>
      </Touchable>
    );
  }

  function renderBlock({
    event,
    startMinute,
    endMinute,
    columnIndex,
    columnCount,
  }: EventBlock<CalendarEvent>): ReactNode {
    const height = (endMinute - startMinute) * MINUTE_HEIGHT;
    const widthPercent = 100 / columnCount;
    return (
      <View
        key={event.id}
        style={[
          styles.block,
          {
            top: startMinute * MINUTE_HEIGHT,
            height,
            left: `${columnIndex * widthPercent}%`,
            width: `${widthPercent}%`,
          },
        ]}
      >
        <EventTile
          event={event}
          now={now}
          detailLineCount={countDetailLines(height, fontScale)}
          style={styles.tile}
        />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToInitialMinute}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: minuteCount * MINUTE_HEIGHT }}>
        {hourStarts.map(renderHour)}
        {/* Under the events, because a title with a line through it reads as cancelled. */}
        {isToday && <CurrentTimeLine now={now} minute={currentMinute} />}
        <View style={styles.blocks}>{blocks.map(renderBlock)}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: SPACING.lg, paddingBottom: FLOATING_BUTTON_INSET },
  hour: { height: HOUR_HEIGHT, paddingRight: SPACING.lg },
  hourMark: { height: SPACING.xl, marginTop: -SPACING.xl / 2 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  blocks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER_WIDTH,
    right: SPACING.lg - SPACING.xxs,
    pointerEvents: 'box-none',
  },
  block: {
    position: 'absolute',
    paddingVertical: 1,
    paddingRight: SPACING.xxs,
  },
  tile: { flex: 1 },
}));
