import type { ActivityFields } from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { compact } from 'es-toolkit';

function formatLocalStart({
  startedAt,
  utcOffsetMinutes,
}: ActivityFields): string {
  return addMinutes(startedAt, utcOffsetMinutes)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

/** Returns the date of the activity on the user's phone, as "yyyy-MM-dd". */
export function getActivityDate(activity: ActivityFields): string {
  return formatLocalStart(activity).slice(0, 10);
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(
    2,
    '0',
  );
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns one line of the facts that CRM pages do not show, followed by the user's text. */
export function buildActivityDescription(activity: ActivityFields): string {
  const { durationSec, recipients, lat, lng } = activity;
  const summary = compact([
    `${formatLocalStart(activity)} (${formatUtcOffset(activity.utcOffsetMinutes)})`,
    activity.phone,
    recipients.length > 0 && `To: ${recipients.join(', ')}`,
    durationSec !== null &&
      `${Math.floor(durationSec / 60)} min ${durationSec % 60} s`,
    activity.outcome,
    lat !== null &&
      lng !== null &&
      `Location: ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  ]).join(' · ');
  return compact([summary, activity.body]).join('\n\n');
}
