import type { Entitlement } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { getTrialDaysLeft } from '../../domain/account/getTrialDaysLeft';
import { formatCount } from '../../domain/formatting/formatText';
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
