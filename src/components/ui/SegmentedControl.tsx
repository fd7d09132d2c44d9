import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Row } from './Flex';
import { Touchable } from './Touchable';

/** Switches between a few views of one screen. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'labelStrong' : 'labelMedium'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  selectedSegment: { backgroundColor: tones.primary.accent },
}));
