import type { ReactNode } from 'react';
import { formatWorkHours } from '../../domain/visits/workHoursText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useUserSettings } from '../../hooks/useUserSettings';
import { ListRow } from '../ui/ListRow';

export function WorkHoursRow(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { workHours } = useUserSettings();
  return (
    <ListRow
      icon="time-outline"
      title="Work hours"
      value={formatWorkHours(workHours, formatter)}
      onPress={() => navigation.navigate('WorkHours')}
    />
  );
}
