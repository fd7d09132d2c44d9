import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, type ToneName } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconName } from '../../types/IconName';
import { AdaptiveRow } from './AdaptiveRow';
import { AlertText } from './AlertText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface NoticeProps {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message inside a screen's content. */
export function Notice({
  text,
  tone = 'warning',
  icon,
  action,
}: NoticeProps): ReactNode {
  const { tint } = useAppTheme().tones[tone];
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon
        name={
          icon ??
          (tone === 'error'
            ? 'alert-circle-outline'
            : 'information-circle-outline')
        }
        size={18}
        color={tone}
      />
      <AdaptiveRow
        trailing={action && <TextButton {...action} color={tone} />}
        style={styles.content}
      >
        <AlertText variant="detailMedium" color={tone} style={styles.text}>
          {text}
        </AlertText>
      </AdaptiveRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
  },
  content: { flex: 1 },
  text: { paddingVertical: SPACING.sm },
});
