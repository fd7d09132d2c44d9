import type { Entitlement } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatText';
import { getTrialDaysLeft } from '../../domain/getTrialDaysLeft';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerNow } from '../../hooks/useServerNow';
import { ListRow } from '../ui/ListRow';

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
