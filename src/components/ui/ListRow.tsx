import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING, type ContentColor } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  /** A small line above the title, which makes the title read as its value. */
  label?: string;
  description?: string;
  /** Short text at the right. */
  value?: string;
  valueColor?: ContentColor;
  color?: ContentColor;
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
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <Icon
        name={icon}
        size={20}
        color={color ?? (label ? 'textMuted' : 'textSecondary')}
      />
      <Column isFlexible>
        {label ? (
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        ) : null}
        <AppText variant="bodyMedium" color={color}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText
          variant={valueColor === 'textMuted' ? 'label' : 'labelStrong'}
          color={valueColor}
          textAlign="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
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
  value: { maxWidth: '45%' },
});
