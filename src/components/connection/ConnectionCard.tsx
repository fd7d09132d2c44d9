import { CRM_NAMES, type CrmConnection } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { disconnectCrm } from '../../usecases/connection/disconnectCrm';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { CRM_APPEARANCE } from './crmAppearance';
import { useConnectionLossConfirmation } from './useConnectionLossConfirmation';

const STATUS_BADGES: Record<CrmConnection['status'], BadgeProps> = {
  connected: { label: 'Connected', tone: 'success' },
  needsReauth: { label: 'Signed out', tone: 'error' },
  error: { label: 'Paused', tone: 'error' },
};

export function ConnectionCard({
  connection,
}: {
  connection: CrmConnection;
}): ReactNode {
  const styles = useStyles();
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const confirmConnectionLoss = useConnectionLossConfirmation();
  const { icon } = CRM_APPEARANCE[connection.crmType];
  const crmName = CRM_NAMES[connection.crmType];

  const disconnect = useAction(async () => {
    if (await confirmConnectionLoss(`Disconnect ${crmName}?`, 'Disconnect')) {
      await disconnectCrm(dependencies);
    }
  });

  return (
    <Card>
      <Column gap="md" style={styles.summary}>
        <Row gap="md">
          <IconTile icon={icon} tone="primary" />
          <AdaptiveRow
            trailing={<Badge {...STATUS_BADGES[connection.status]} />}
            style={styles.labels}
          >
            <AppText variant="bodyStrong">{crmName}</AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {connection.instanceUrl.replace('https://', '')}
            </AppText>
          </AdaptiveRow>
        </Row>
        {connection.error !== null && (
          <Notice tone="error" text={connection.error} />
        )}
      </Column>
      <Row style={styles.actions}>
        <Column style={styles.action}>
          <TextButton
            label="Reconnect"
            onPress={() => navigation.navigate('ReconnectCrm')}
          />
        </Column>
        <Column style={styles.action}>
          <TextButton
            label="Disconnect"
            color="textSecondary"
            onPress={disconnect.run}
            isDisabled={disconnect.isRunning}
          />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { flex: 1 },
  // The card clips the left border of each row's first action.
  actions: { flexWrap: 'wrap', marginLeft: -1 },
  action: {
    flexGrow: 1,
    minWidth: '50%',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
