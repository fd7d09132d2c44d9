import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { COMPACT_FONT_SCALE, SIZE, SPACING } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { SyncAlert } from './useSyncSummary';

export function SyncBanner({ alert }: { alert: SyncAlert }): ReactNode {
  const { tone, text, action } = alert;
  const navigation = useAppNavigation();
  const { tint, border } = useAppTheme().tones[tone];
  const textProps = { color: tone, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  useAnnouncement(text);
  return (
    <Touchable
      onPress={() => navigation.navigate(action.routeName)}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'cloud-offline-outline'}
        size={18}
        color={tone}
      />
      <AdaptiveRow
        trailing={
          <AppText
            {...textProps}
            variant="detailStrong"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        }
        style={styles.labels}
      >
        <AppText {...textProps} variant="detailMedium">
          {text}
        </AppText>
      </AdaptiveRow>
      <Icon name="chevron-forward" size={14} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    // Puts the tinted border over the header's own.
    marginBottom: -1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  labels: { flex: 1 },
  actionLabel: { flexShrink: 1 },
});
