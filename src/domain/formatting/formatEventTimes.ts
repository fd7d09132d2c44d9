import type { EventTimes } from '@afterdial/contracts';
import { isSameDay } from 'date-fns';
import { uniq } from 'es-toolkit';
import type { Formatter } from './createFormatter';

/** Matches what follows the digits of a time, such as " AM". */
const DAY_PERIOD_PATTERN = /\s\D+$/;

function joinRange(boundaryTexts: string[]): string {
  return uniq(boundaryTexts).join(' – ');
}

/** Turns "11:30 AM" into "11:30". */
export function removeDayPeriod(timeText: string): string {
  return timeText.replace(DAY_PERIOD_PATTERN, '');
}

/** "9:30 – 10:30 AM", or "Today, 10:00 PM – Tomorrow, 2:00 AM" for a timed event that crosses midnight. */
export function formatTimeRange(
  { start, end }: EventTimes,
  formatter: Formatter,
  now: Date,
): string {
  if (!isSameDay(start, end)) {
    return joinRange(
      [start, end].map(time => formatter.formatDayAndTime(time, now)),
    );
  }
  const startText = formatter.formatTime(start);
  const endText = formatter.formatTime(end);
  if (startText === endText) {
    return startText;
  }
  return joinRange([
    startText.replace(DAY_PERIOD_PATTERN, dayPeriod =>
      endText.endsWith(dayPeriod) ? '' : dayPeriod,
    ),
    endText,
  ]);
}

/** Like `formatTimeRange`, but for any event and always with its days. */
export function formatEventTimes(
  times: EventTimes,
  formatter: Formatter,
  now: Date,
): string {
  const { isAllDay, start, end } = times;
  if (isAllDay) {
    return `${joinRange([start, end].map(day => formatter.formatDay(day, now)))}, all day`;
  }
  const rangeText = formatTimeRange(times, formatter, now);
  return isSameDay(start, end)
    ? `${formatter.formatDay(start, now)}, ${rangeText}`
    : rangeText;
}
