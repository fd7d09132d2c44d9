import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { useCallerIdStatus, type CallerIdStatus } from './useCallerIdStatus';

const STATUS_VALUES: Record<
  CallerIdStatus,
  Pick<ListRowProps, 'value' | 'valueColor'>
> = {
  on: { value: 'On' },
  off: { value: 'Off' },
  updating: { value: 'Updating' },
  needsSetup: { value: 'Finish setup', valueColor: 'warning' },
  failed: { value: 'Not updated', valueColor: 'error' },
};

export function CallerIdRow(): ReactNode {
  const navigation = useAppNavigation();
  const callerId = useCallerIdStatus();
  return (
    <ListRow
      icon="id-card-outline"
      title="Caller ID status"
      {...(callerId && STATUS_VALUES[callerId.status])}
      onPress={() => navigation.navigate('CallerId')}
    />
  );
}
