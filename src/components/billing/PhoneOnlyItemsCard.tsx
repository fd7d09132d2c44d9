import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatting/formatText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countPhoneOnlyItems } from '../../repositories/unsentItemRepository';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';

/** Counts the work that waits on this phone. Renders nothing when there is none. */
export function PhoneOnlyItemsCard({
  description,
}: {
  description: string;
}): ReactNode {
  const { data: itemCount } = useDatabaseQuery(countPhoneOnlyItems);
  if (!itemCount) {
    return null;
  }
  return (
    <Card tone="info" isPadded>
      <Row gap="md">
        <IconTile icon="file-tray-full-outline" tone="info" />
        <Column isFlexible>
          <AppText variant="labelStrong">
            {formatCount(itemCount, 'unsent item')}{' '}
            {itemCount === 1 ? 'is' : 'are'} kept
          </AppText>
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
