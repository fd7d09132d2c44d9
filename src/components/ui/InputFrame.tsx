import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE } from '../../theme/tokens';

interface InputFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
}

/** The border of a text field, for controls that should look like one. */
export function InputFrame({
  children,
  isFocused,
  hasError,
  isDisabled,
}: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        hasError && styles.invalidFrame,
        isDisabled && styles.disabledFrame,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: SIZE.input,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  focusedFrame: {
    borderColor: tones.primary.accent,
    boxShadow: `0 0 0 1px ${tones.primary.accent}`,
  },
  invalidFrame: {
    borderColor: tones.error.text,
    boxShadow: `0 0 0 1px ${tones.error.text}`,
  },
  disabledFrame: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
}));
