import type { ActivityKind, LogState } from '@afterdial/contracts';
import { isEmailDraft } from '../../domain/activities/isEmailDraft';
import {
  formatDuration,
  joinDetails,
} from '../../domain/formatting/formatText';
import type { IconName } from '../../types/IconName';
import type { LocalActivity } from '../../types/LocalActivity';
import type { BadgeProps } from '../ui/Badge';

export const KIND_APPEARANCE: Record<
  ActivityKind,
  { label: string; icon: IconName }
> = {
  call: { label: 'Call', icon: 'call-outline' },
  email: { label: 'Email', icon: 'mail-outline' },
  note: { label: 'Note', icon: 'document-text-outline' },
  visit: { label: 'Visit', icon: 'location-outline' },
};

export const DIRECTION_LABELS = { in: 'Incoming', out: 'Outgoing' };

export const LOG_STATE_BADGES: Record<LogState, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  queued: { label: 'Queued', tone: 'info' },
  logged: { label: 'Logged', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  skipped: { label: 'Not logged', tone: 'neutral' },
};

export function getActivityBadge({
  logState,
  autoLogAt,
}: LocalActivity): BadgeProps {
  return logState === 'pending' && !autoLogAt
    ? { label: 'To review', tone: 'warning' }
    : LOG_STATE_BADGES[logState];
}

/** "Outgoing call" or "Visit" */
export function getKindTitle({ kind, direction }: LocalActivity): string {
  return kind === 'call' && direction
    ? `${DIRECTION_LABELS[direction]} call`
    : KIND_APPEARANCE[kind].label;
}

/** "Outgoing · 4 min 12 s" or "Visit · 45 min" */
export function describeActivity(activity: LocalActivity): string {
  const { kind, direction, durationSec } = activity;
  if (kind === 'email') {
    return isEmailDraft(activity) ? 'Draft' : 'Sent';
  }
  const label =
    kind === 'call' && direction
      ? DIRECTION_LABELS[direction]
      : KIND_APPEARANCE[kind].label;
  return joinDetails([
    label,
    durationSec !== null && formatDuration(durationSec),
  ]);
}
