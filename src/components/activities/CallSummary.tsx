import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalActivity } from '../../types/LocalActivity';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { describeActivity } from './activityAppearance';

const DIRECTION_ICONS = { in: 'arrow-down', out: 'arrow-up' } as const;

/** A call's direction, as a diagonal arrow and as a word, and its duration. */
export function CallSummary({ call }: { call: LocalActivity }): ReactNode {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      {call.direction ? (
        <View style={styles.diagonal}>
          <Icon name={DIRECTION_ICONS[call.direction]} size={16} />
        </View>
      ) : (
        <Icon name="call-outline" size={16} />
      )}
      <AppText
        variant="detailMedium"
        color="textSecondary"
        style={styles.shrinkable}
      >
        {describeActivity(call)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  diagonal: { transform: [{ rotate: '45deg' }] },
});
