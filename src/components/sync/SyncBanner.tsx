import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SyncAlert } from '../../hooks/useSyncSummary';
import { SIZE, SPACING } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export function SyncBanner({ alert }: { alert: SyncAlert }): ReactNode {
  const { tone, text, action } = alert;
  const navigation = useAppNavigation();
  const { tint, border } = useAppTheme().tones[tone];
  const content = (
    <Row
      gap="sm"
      style={[
        styles.banner,
        action && styles.pressableBanner,
        { backgroundColor: tint, borderColor: border },
      ]}
    >
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'cloud-offline-outline'}
        size={18}
        color={tone}
      />
      <AppText
        variant="detailStrong"
        color={tone}
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <AppText
          variant="detailStrong"
          color={tone}
          textAlign="right"
          style={styles.actionLabel}
        >
          {action.label}
        </AppText>
      )}
      {action && <Icon name="chevron-forward" size={14} color={tone} />}
    </Row>
  );
  return action ? (
    <Touchable onPress={() => navigation.navigate(action.routeName)}>
      {content}
    </Touchable>
  ) : (
    <View role="status">{content}</View>
  );
}

const styles = StyleSheet.create({
  // The negative margin puts the tinted border over the header's own.
  banner: {
    marginBottom: -1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  pressableBanner: { minHeight: SIZE.target },
  text: { flex: 1 },
  actionLabel: { maxWidth: '55%' },
});
