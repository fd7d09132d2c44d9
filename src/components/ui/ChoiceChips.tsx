import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A form's single choice, as chips. With large text, each has a row of its own. */
export function ChoiceChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
  columnCount = options.length,
}: ChoiceProps<Value> & { columnCount?: number }): ReactNode {
  const styles = useStyles();
  const chipsPerRow = useHasLargeText() ? 1 : columnCount;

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
          // Three chips of equal width would cut a label on a narrow phone.
          chipsPerRow < 3 && styles.equalChip,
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
      {chunk(options, chipsPerRow).map((rowOptions, rowIndex) => (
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
  equalChip: { flexBasis: 0 },
  selectedChip: {
    borderColor: tones.primary.accent,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
}));
