import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** A form's single choice, as chips. They are equally wide in a grid, and sized by their labels in one row. */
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
        style={[
          styles.chip,
          columnCount < options.length && styles.gridChip,
          isSelected && styles.selectedChip,
        ]}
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
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  gridChip: { flexBasis: 0 },
  selectedChip: {
    borderColor: tones.primary.accent,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
}));
