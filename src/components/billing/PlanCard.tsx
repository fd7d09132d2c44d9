import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Plan } from '../../services/StoreBilling';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { RadioMark } from '../ui/RadioMark';
import { Touchable } from '../ui/Touchable';
import { PlanBenefits } from './PlanBenefits';

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  plan,
  isSelected,
  onSelect,
}: PlanCardProps): ReactNode {
  const textAlign = useHasLargeText() ? undefined : 'right';
  const price = (
    <Column>
      <AppText variant="subtitle" textAlign={textAlign}>
        {plan.displayPrice}
      </AppText>
      <AppText variant="detail" color="textMuted" textAlign={textAlign}>
        per month
      </AppText>
    </Column>
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card isSelected={isSelected} isPadded>
        <Row gap="sm">
          <RadioMark isSelected={isSelected} />
          <Column isFlexible>
            <AdaptiveRow trailing={price}>
              <AppText variant="bodyStrong">{plan.title}</AppText>
              <AppText variant="detail" color="textMuted">
                Cancel anytime
              </AppText>
            </AdaptiveRow>
          </Column>
        </Row>
        <Divider bold />
        <PlanBenefits />
      </Card>
    </Touchable>
  );
}
