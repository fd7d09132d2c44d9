import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { StatusCard, type StatusCardProps } from '../ui/StatusCard';
import type { CallerIdStatus } from './useCallerIdStatus';

interface CallerIdStatusCardProps {
  status: CallerIdStatus;
  entryCount: number;
  errorCode: string | null;
}

export function CallerIdStatusCard({
  status,
  entryCount,
  errorCode,
}: CallerIdStatusCardProps): ReactNode {
  const crmName = useCrmName();
  const formatter = useFormatter();
  const contentByStatus: Record<CallerIdStatus, StatusCardProps> = {
    on: {
      icon: 'checkmark-circle',
      tone: 'success',
      title: `${formatter.formatNumber(entryCount)} ${entryCount === 1 ? 'number' : 'numbers'} ready`,
      detail: `Updated from ${crmName} after each sync.`,
    },
    off: {
      icon: 'eye-off-outline',
      tone: 'neutral',
      title: 'Caller ID is off',
      detail: `Incoming calls show no names from ${crmName}.`,
    },
    updating: {
      icon: 'sync-outline',
      tone: 'primary',
      title: 'Updating names',
      detail: `They’re ready once the sync with ${crmName} finishes.`,
    },
    needsSetup: {
      icon: 'settings-outline',
      tone: 'warning',
      title: 'Allow it in Settings',
      detail: 'Your iPhone shows names only after you turn on Afterdial there.',
    },
    failed: {
      icon: 'alert-circle',
      tone: 'error',
      title: 'Names weren’t updated',
      detail: `Your phone didn’t accept the list. Afterdial tries again after each sync. If it keeps happening, restart your phone, or give support this reference: ${errorCode}.`,
    },
  };
  return <StatusCard {...contentByStatus[status]} />;
}
