import type { UserSettings } from '@afterdial/contracts';
import { format } from 'date-fns';

export type WorkHours = UserSettings['workHours'];

/** Compares in the device's time zone. `start` is included and `end` is not. */
export function isWithinWorkHours(
  time: Date,
  { start, end }: WorkHours,
): boolean {
  const timeOfDay = format(time, 'HH:mm');
  return start <= end
    ? timeOfDay >= start && timeOfDay < end
    : timeOfDay >= start || timeOfDay < end;
}
