import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';

const BENEFITS = [
  'Automatic call and email logging',
  'Caller ID, card scanning and dictation',
  'Contacts, tasks and calendar in sync',
];

export function PlanBenefits(): ReactNode {
  return (
    <Column gap="sm">
      {BENEFITS.map(benefit => (
        <Row key={benefit} gap="md">
          <Icon name="checkmark" size={22} color="primary" />
          <Column isFlexible>
            <AppText variant="label" color="textSecondary">
              {benefit}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export function PlanBenefitsSection(): ReactNode {
  return (
    <Section title="Included">
      <Card isPadded>
        <PlanBenefits />
      </Card>
    </Section>
  );
}
