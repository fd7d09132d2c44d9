import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckCircle({
  label,
  isChecked,
  onPress,
}: CheckCircleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isChecked && styles.checkedCircle]}>
        {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { width: SIZE.input, height: SIZE.input, padding: SPACING.md },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.full,
  },
  checkedCircle: {
    borderColor: tones.success.accent,
    backgroundColor: tones.success.accent,
  },
}));
