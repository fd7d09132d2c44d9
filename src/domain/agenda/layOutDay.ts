import type { EventTimes } from '@afterdial/contracts';
import {
  addDays,
  addHours,
  differenceInMinutes,
  parseISO,
  startOfDay,
} from 'date-fns';
import { partition, range, sortBy } from 'es-toolkit';

/** A shorter event is drawn with this duration, so that its title can be read and pressed. */
const MIN_BLOCK_MINUTES = 30;

/** Minutes are the time elapsed since the day began, which is not the clock time on a 23- or 25-hour day. */
interface EventSpan<Event> {
  event: Event;
  startMinute: number;
  endMinute: number;
}

export interface EventBlock<Event> extends EventSpan<Event> {
  columnIndex: number;
  columnCount: number;
}

export interface DayLayout<Event> {
  dayStart: Date;
  minuteCount: number;
  hourStarts: Date[];
  /** Includes the timed events that cover the whole day. */
  allDayEvents: Event[];
  /** By start. */
  blocks: EventBlock<Event>[];
}

/** Splits `sortedSpans` wherever no span is in progress. */
function groupOverlappingSpans<Event>(
  sortedSpans: EventSpan<Event>[],
): EventSpan<Event>[][] {
  const groups: EventSpan<Event>[][] = [];
  let latestEndMinute = 0;
  for (const span of sortedSpans) {
    if (span.startMinute >= latestEndMinute) {
      groups.push([]);
    }
    groups.at(-1)?.push(span);
    latestEndMinute = Math.max(latestEndMinute, span.endMinute);
  }
  return groups;
}

/** Puts each span into the first column that is free at its start. */
function assignColumns<Event>(
  sortedSpans: EventSpan<Event>[],
): EventBlock<Event>[] {
  const columnEndMinutes: number[] = [];
  const positionedSpans = sortedSpans.map(span => {
    const freeIndex = columnEndMinutes.findIndex(
      endMinute => endMinute <= span.startMinute,
    );
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = span.endMinute;
    return { ...span, columnIndex };
  });
  return positionedSpans.map(span => ({
    ...span,
    columnCount: columnEndMinutes.length,
  }));
}

/** Positions the `events` of the local calendar date `day` on its hour grid. */
export function layOutDay<Event extends EventTimes>(
  day: string,
  events: Event[],
): DayLayout<Event> {
  const dayStart = parseISO(day);
  const minuteCount = differenceInMinutes(
    startOfDay(addDays(dayStart, 1)),
    dayStart,
  );
  const getMinute = (time: string): number =>
    differenceInMinutes(time, dayStart);

  function getSpan(event: Event): EventSpan<Event> {
    const startMinute = Math.min(
      Math.max(getMinute(event.start), 0),
      minuteCount - MIN_BLOCK_MINUTES,
    );
    const endMinute = Math.max(
      Math.min(getMinute(event.end), minuteCount),
      startMinute + MIN_BLOCK_MINUTES,
    );
    return { event, startMinute, endMinute };
  }

  const [allDayEvents, timedEvents] = partition(
    events,
    ({ isAllDay, start, end }) =>
      isAllDay || (getMinute(start) <= 0 && getMinute(end) >= minuteCount),
  );
  const spans = sortBy(timedEvents.map(getSpan), ['startMinute']);
  return {
    dayStart,
    minuteCount,
    hourStarts: range(Math.ceil(minuteCount / 60)).map(hourIndex =>
      addHours(dayStart, hourIndex),
    ),
    allDayEvents,
    blocks: groupOverlappingSpans(spans).flatMap(assignColumns),
  };
}
