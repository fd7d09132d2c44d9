import { isSameDay } from 'date-fns';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import type { TabRoutes } from '../../types/navigation';

export function buildCalendarParams(
  date: Date,
  now: Date,
): TabRoutes['Calendar'] {
  return { day: isSameDay(date, now) ? null : formatCalendarDate(date) };
}
