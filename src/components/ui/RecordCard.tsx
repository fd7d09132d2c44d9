import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface RecordCardProps {
  icon: IconName;
  title: string;
  badge: BadgeProps;
  /** The lines under the title. */
  children: ReactNode;
  footer?: ReactNode;
  onPress?: () => void;
}

/** A list's card for one record, in the tone of its state. */
export function RecordCard({
  icon,
  title,
  badge,
  children,
  footer,
  onPress,
}: RecordCardProps): ReactNode {
  const summary = (
    <View style={styles.summary}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <AdaptiveRow trailing={<Badge {...badge} />} style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        </AdaptiveRow>
        {children}
      </Column>
    </View>
  );
  return (
    <Card tone={badge.tone}>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  titleRow: { alignItems: 'flex-start' },
});
