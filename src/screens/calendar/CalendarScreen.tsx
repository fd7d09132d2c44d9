import type { CalendarEvent } from '@afterdial/contracts';
import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '../../components/app/TabScreen';
import { AllDayRow } from '../../components/calendar/AllDayRow';
import { buildCalendarParams } from '../../components/calendar/buildCalendarParams';
import { HourGrid } from '../../components/calendar/HourGrid';
import { WeekStrip } from '../../components/calendar/WeekStrip';
import { ErrorState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { IconButton } from '../../components/ui/IconButton';
import { IconText } from '../../components/ui/IconText';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import type { SqlReader } from '../../database/Database';
import { getDefaultEventStart } from '../../domain/agenda/eventPeriod';
import { layOutDay, type DayLayout } from '../../domain/agenda/layOutDay';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNow } from '../../hooks/useNow';
import { listDayEvents } from '../../repositories/eventRepository';
import { SPACING } from '../../theme/tokens';
import type { TabScreenProps } from '../../types/navigation';

/** `dayStart` is an instant, so that the query runs again when the device's time zone changes. */
async function loadDayLayout(
  database: SqlReader,
  dayStart: Date,
): Promise<DayLayout<CalendarEvent>> {
  const day = formatCalendarDate(dayStart);
  return layOutDay(day, await listDayEvents(database, day));
}

export function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactNode {
  const now = useNow();
  const day = route.params?.day ?? formatCalendarDate(now);
  const {
    data: layout,
    hasFailed,
    retry,
  } = useDatabaseQuery(loadDayLayout, parseISO(day));

  function openNewEvent(start: Date): void {
    navigation.navigate('EventForm', { start: start.toISOString() });
  }

  function renderDay(): ReactNode {
    if (hasFailed) {
      return <ErrorState onRetry={retry} />;
    }
    if (!layout) {
      return (
        <View style={styles.placeholder}>
          <ListSkeleton />
        </View>
      );
    }
    const { allDayEvents, blocks, dayStart } = layout;
    return (
      <>
        {allDayEvents.length > 0 && (
          <AllDayRow events={allDayEvents} now={now} />
        )}
        {allDayEvents.length + blocks.length === 0 && (
          <View style={styles.placeholder}>
            <IconText
              icon="calendar-clear-outline"
              text="No events. Tap an hour to add one."
            />
          </View>
        )}
        <HourGrid
          key={dayStart.getTime()}
          layout={layout}
          now={now}
          onPressHour={openNewEvent}
        />
      </>
    );
  }

  return (
    <TabScreen
      title="Calendar"
      hasOwnLayout
      actions={
        <IconButton
          icon="map-outline"
          accessibilityLabel="Visits map"
          isOutlined
          onPress={() => navigation.navigate('VisitsMap')}
        />
      }
    >
      <WeekStrip
        selectedDay={day}
        now={now}
        onSelect={date => navigation.setParams(buildCalendarParams(date, now))}
      />
      {renderDay()}
      <FloatingButton
        accessibilityLabel="New event"
        onPress={() => openNewEvent(getDefaultEventStart(day, now))}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
