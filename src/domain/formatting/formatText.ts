import { compact } from 'es-toolkit';

/** "45 s", "4 min 12 s" or "1 h 5 min" */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = hours > 0 ? 0 : durationSec % 60;
  return (
    compact([
      hours && `${hours} h`,
      minutes && `${minutes} min`,
      seconds && `${seconds} s`,
    ]).join(' ') || '0 s'
  );
}

/** "1 call" or "3 calls" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return compact(parts).join(' · ');
}
