import type { ReactNode } from 'react';
import type { ContentColor } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Flex';

export function SectionTitle({
  title,
  color = 'textMuted',
}: {
  title: string;
  color?: ContentColor;
}): ReactNode {
  return (
    <AppText role="heading" variant="overline" color={color}>
      {title}
    </AppText>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      {children}
    </Column>
  );
}
