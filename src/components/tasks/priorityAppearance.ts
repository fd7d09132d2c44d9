import type { TaskFields } from '@afterdial/contracts';
import type { BadgeProps } from '../ui/Badge';

export const PRIORITY_BADGES: Record<TaskFields['priority'], BadgeProps> = {
  low: { label: 'Low', tone: 'neutral' },
  normal: { label: 'Normal', tone: 'neutral' },
  high: { label: 'High', tone: 'error' },
};
