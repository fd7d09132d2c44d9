import type { ReactNode } from 'react';
import { STORE_TITLES } from '../../domain/account/storeTitles';
import { useDependencies } from '../../hooks/useDependencies';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { PlanBenefitsSection } from './PlanBenefits';
import { PlanCard } from './PlanCard';
import type { PlanPurchase } from './usePlanPurchase';

export function PlanList({
  plans,
  selectedPlan,
  selectPlan,
}: PlanPurchase): ReactNode {
  const storeTitle = STORE_TITLES[useDependencies().platform];
  if (!plans || !selectedPlan) {
    return <PlanBenefitsSection />;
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
