import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { STORE_TITLES } from '../../domain/storeTitles';
import { useDependencies } from '../../hooks/useDependencies';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { PlanCard } from './PlanCard';
import type { Checkout } from './useCheckout';

export function PlanList({
  plans,
  reloadPlans,
  selectedPlan,
  selectPlan,
}: Checkout): ReactNode {
  const storeTitle = STORE_TITLES[useDependencies().platform];
  if (!plans) {
    return <ActivityIndicator aria-label="Loading plans" />;
  }
  if (!selectedPlan) {
    return (
      <Notice
        tone="error"
        text={`Prices didn’t load. Check that you’re online and signed in to ${storeTitle}.`}
        action={{ label: 'Retry', onPress: reloadPlans }}
      />
    );
  }
  return (
    <Section title="Your plan">
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onSelect={() => selectPlan(plan)}
        />
      ))}
      <AppText variant="caption" color="textMuted">
        Starts today and renews at {selectedPlan.displayPrice} a month until you
        cancel. To avoid the next charge, cancel in {storeTitle} at least 24
        hours before the renewal date.
      </AppText>
    </Section>
  );
}
