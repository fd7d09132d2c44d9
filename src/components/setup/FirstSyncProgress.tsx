import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { getAccountState } from '../../repositories/accountStateRepository';
import { countContacts } from '../../repositories/contactRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/tokens';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

export function FirstSyncProgress(): ReactNode {
  const styles = useStyles();
  const crmName = useCrmName();
  const { formatNumber } = useFormatter();
  const expectedCount = useAccount()?.connection?.expectedContactCount;
  const contactCount = useDatabaseQuery(countContacts).data ?? 0;
  const isComplete = Boolean(
    useDatabaseQuery(getAccountState).data?.lastSyncedAt,
  );
  const storedFraction = expectedCount ? contactCount / expectedCount : 0;
  const percent = isComplete
    ? 100
    : Math.min(100, Math.round(100 * storedFraction));
  const totalText =
    expectedCount && !isComplete ? ` of ${formatNumber(expectedCount)}` : '';
  const countText = `${formatNumber(contactCount)}${totalText} ${contactCount === 1 && !totalText ? 'contact' : 'contacts'}`;

  return (
    <Card isPadded>
      <Row gap="sm">
        <Icon
          name={isComplete ? 'checkmark-circle' : 'sync'}
          size={18}
          color={isComplete ? 'success' : 'primary'}
        />
        <AdaptiveRow
          trailing={
            <AppText variant="detail" color="textMuted" style={styles.count}>
              {countText}
            </AppText>
          }
          style={styles.labels}
        >
          <AppText variant="labelStrong">
            {isComplete ? `${crmName} connected` : `Syncing ${crmName}`}
          </AppText>
        </AdaptiveRow>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label="First sync"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  labels: { flex: 1 },
  count: { flexShrink: 1 },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: {
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.accent,
  },
}));
