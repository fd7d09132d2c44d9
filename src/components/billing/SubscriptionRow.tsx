import type { Entitlement } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatText';
import { getTrialDaysLeft } from '../../domain/getTrialDaysLeft';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ui/ListRow';
import { useServerNow } from './useServerNow';

export function SubscriptionRow({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactNode {
  const navigation = useAppNavigation();
  const dayCount = getTrialDaysLeft(entitlement, useServerNow());
  return (
    <ListRow
      icon="card-outline"
      title="Subscription"
      value={
        entitlement.state === 'active'
          ? 'Active'
          : `Trial · ${formatCount(dayCount, 'day')} left`
      }
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
