import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { SPACING } from '../../theme/tokens';
import type { LocalActivity } from '../../types/LocalActivity';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { getActivityBadge, KIND_APPEARANCE } from './activityAppearance';

interface ActivityCardProps {
  activity: LocalActivity;
  title: string;
  /** The lines under the title. */
  children: ReactNode;
  footer?: ReactNode;
}

export function ActivityCard({
  activity,
  title,
  children,
  footer,
}: ActivityCardProps): ReactNode {
  const openActivity = useOpenActivity();
  const badge = getActivityBadge(activity);
  return (
    <Card tone={badge.tone}>
      <Touchable onPress={() => openActivity(activity)} style={styles.summary}>
        <IconTile icon={KIND_APPEARANCE[activity.kind].icon} />
        <Column isFlexible>
          <Row gap="sm" style={styles.titleRow}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <Badge {...badge} />
          </Row>
          {children}
        </Column>
      </Touchable>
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
  title: { flex: 1 },
});
