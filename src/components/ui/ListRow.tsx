import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SIZE, SPACING, type ContentColor } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  /** A small line above the title, which makes the title read as its value. */
  label?: string;
  description?: string;
  /** Short text at the right, or under the title if it does not fit. */
  value?: string;
  valueColor?: ContentColor;
  color?: ContentColor;
  /** A labeled button in place of `value`. */
  action?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  title,
  label,
  description,
  value,
  valueColor = 'textMuted',
  color,
  action,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && (
        <Icon
          name={icon}
          size={20}
          color={color ?? (label ? 'textMuted' : 'textSecondary')}
        />
      )}
      <AdaptiveRow trailing={action} style={styles.texts}>
        {label ? (
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        ) : null}
        <Row style={styles.titleRow}>
          <AppText variant="bodyMedium" color={color} style={styles.shrinkable}>
            {title}
          </AppText>
          {value ? (
            <AppText
              variant={valueColor === 'textMuted' ? 'label' : 'labelStrong'}
              color={valueColor}
              style={styles.shrinkable}
            >
              {value}
            </AppText>
          ) : null}
        </Row>
        {description ? (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </AdaptiveRow>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} color={valueColor} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  titleRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
});
