import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, type ContentColor } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ContentColor;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText variant="labelStrong" color={color} textAlign="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
