import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'description'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting whose whole row toggles it. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    width: 46,
    padding: SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: tones.primary.accent,
    backgroundColor: tones.primary.accent,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    backgroundColor: tones.neutral.accent,
  },
  thumbOn: { backgroundColor: colors.switchThumb },
}));
