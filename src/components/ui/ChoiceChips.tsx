import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** A form's single choice, as a grid of equally wide chips. */
export function ChoiceChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
  columnCount = options.length,
}: ChoiceProps<Value> & { columnCount?: number }): ReactNode {
  const styles = useStyles();

  function renderChip({ value, label }: (typeof options)[number]): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        hitSlop={SPACING.xs}
        onPress={() => onSelect(value)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        {isSelected && (
          <Icon name="checkmark-circle" size={16} color="primary" />
        )}
        <AppText
          variant={isSelected ? 'labelStrong' : 'labelMedium'}
          color={isSelected ? 'primary' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" role="radiogroup">
      {chunk(options, columnCount).map((rowOptions, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {rowOptions.map(renderChip)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flex: 1,
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: {
    borderColor: tones.primary.accent,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
}));
