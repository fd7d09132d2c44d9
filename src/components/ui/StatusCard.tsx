import type { ReactNode } from 'react';
import type { ToneName } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { IconTile } from './IconTile';

export interface StatusCardProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
}

/** The state of a screen's subject. */
export function StatusCard({
  icon,
  tone,
  title,
  detail,
}: StatusCardProps): ReactNode {
  return (
    <Card tone={tone} isPadded>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail !== '' && (
            <AppText variant="detail" color="textSecondary" selectable>
              {detail}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
