import type { Entitlement } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { FooterLinks } from '../../components/billing/FooterLinks';
import { PlanBenefitsSection } from '../../components/billing/PlanBenefits';
import { PlanList } from '../../components/billing/PlanList';
import { PurchaseButtons } from '../../components/billing/PurchaseButtons';
import { usePlanPurchase } from '../../components/billing/usePlanPurchase';
import { useServerNow } from '../../components/billing/useServerNow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { LogoHeading } from '../../components/ui/LogoHeading';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { getTrialDaysLeft } from '../../domain/account/getTrialDaysLeft';
import { formatCount } from '../../domain/formatting/formatText';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';

function TrialSubscription(entitlement: Entitlement): ReactNode {
  const planPurchase = usePlanPurchase();
  const crmName = useCrmName();
  const dayCount = getTrialDaysLeft(entitlement, useServerNow());
  return (
    <PushedScreen
      title="Subscription"
      footer={<PurchaseButtons {...planPurchase} />}
    >
      <LogoHeading title={`${formatCount(dayCount, 'day')} left in your trial`}>
        Subscribe to keep your calls and emails logging themselves to {crmName}.
      </LogoHeading>
      <PlanList {...planPurchase} />
      <FooterLinks />
    </PushedScreen>
  );
}

function ActiveSubscription({
  planId,
  renewsAt,
  willRenew,
}: Entitlement): ReactNode {
  const { storeBilling } = useDependencies();
  const formatter = useFormatter();
  const serverNow = useServerNow();
  const openSettings = useAction(() =>
    storeBilling.openSubscriptionSettings(planId),
  );
  return (
    <PushedScreen
      title="Subscription"
      footer={
        <Button
          label="Manage subscription"
          icon="open-outline"
          onPress={openSettings.run}
        />
      }
    >
      <LogoHeading title="You’re subscribed">
        {willRenew
          ? 'Change or cancel your plan in the store where you bought it.'
          : 'Your plan won’t renew. Afterdial keeps working until it ends.'}
      </LogoHeading>
      {renewsAt && (
        <Card>
          <ListRow
            icon="calendar-clear-outline"
            title={willRenew ? 'Renews' : 'Ends'}
            value={formatter.formatDay(renewsAt, serverNow)}
          />
        </Card>
      )}
      <PlanBenefitsSection />
      <FooterLinks />
    </PushedScreen>
  );
}

export function SubscriptionScreen(): ReactNode {
  const entitlement = useAccount()?.entitlement;
  if (!entitlement) {
    return null;
  }
  return entitlement.state === 'active' ? (
    <ActiveSubscription {...entitlement} />
  ) : (
    <TrialSubscription {...entitlement} />
  );
}
