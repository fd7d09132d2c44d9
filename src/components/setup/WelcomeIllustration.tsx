import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const RING_DIAMETERS = [148, 264, 380];

function ExampleCard({
  icon,
  title,
  detail,
  badge,
}: {
  icon: IconName;
  title: string;
  detail: string;
  badge: BadgeProps;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card tone={badge.tone} style={styles.card}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <Row gap="xs">
          <AppText variant="labelStrong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <Badge {...badge} />
        </Row>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      </Column>
    </Card>
  );
}

export function WelcomeIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.panel}>
      {RING_DIAMETERS.map(diameter => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter }]}
        />
      ))}
      <View style={styles.firstCard}>
        <ExampleCard
          icon="call-outline"
          title="Call ended"
          detail="Priya Raman · 4 min 12 s"
          badge={{ label: 'Pending', tone: 'warning' }}
        />
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-down" size={18} color="onPrimary" />
      </View>
      <ExampleCard
        icon="cloud-done-outline"
        title="Saved in your CRM"
        detail="Call with Priya Raman"
        badge={{ label: 'Logged', tone: 'success' }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  panel: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: tones.primary.tint,
  },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: tones.primary.tint,
    borderRadius: RADIUS.full,
  },
  firstCard: { width: '88%', maxWidth: 280 },
  card: {
    width: '100%',
    maxWidth: 316,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.surfaceRaised,
  },
  title: { flex: 1 },
  arrow: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.accent,
    boxShadow: `0 0 0 6px ${tones.primary.border}`,
  },
}));
