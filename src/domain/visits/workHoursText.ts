import { parse } from 'date-fns';
import type { Formatter } from '../formatting/createFormatter';
import type { WorkHours } from './isWithinWorkHours';

/** Returns "HH:mm" on a date without a daylight-saving change, on which every time of day exists. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parse(timeOfDay, 'HH:mm', new Date(2025, 5, 15));
}

/** "8:00 AM – 6:00 PM" */
export function formatWorkHours(
  { start, end }: WorkHours,
  { formatTime }: Formatter,
): string {
  return `${formatTime(parseTimeOfDay(start))} – ${formatTime(parseTimeOfDay(end))}`;
}
