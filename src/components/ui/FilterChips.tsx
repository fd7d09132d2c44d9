import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Touchable } from './Touchable';

/** A row of list filters that scrolls from edge to edge of a padded screen. */
export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant={isSelected ? 'detailStrong' : 'detailMedium'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  scroller: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: SIZE.chip,
    minWidth: SIZE.input,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: { backgroundColor: tones.primary.accent },
}));
