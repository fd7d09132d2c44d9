import { formatCalendarDate } from '../formatting/formatCalendarDate';

type DueGroup = 'Overdue' | 'Today' | 'Upcoming' | 'No date';

export function getDueGroup(dueDate: string | null, now: Date): DueGroup {
  if (dueDate === null) {
    return 'No date';
  }
  const today = formatCalendarDate(now);
  if (dueDate === today) {
    return 'Today';
  }
  return dueDate < today ? 'Overdue' : 'Upcoming';
}
