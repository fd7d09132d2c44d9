import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SIZE, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

// iOS draws a single line off-center when it has a `lineHeight`.
const { lineHeight, ...singleLineText } = TYPOGRAPHY.body;

/** A themed input without a label or a border. */
export function AppTextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SIZE / singleLineText.fontSize}
      // iOS keeps a multiline input's caret above the keyboard only if the screen does the scrolling.
      scrollEnabled={!inputProps.multiline}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...singleLineText,
    minWidth: 0,
    padding: SPACING.md,
    color: colors.text,
  },
  multiline: { lineHeight, textAlignVertical: 'top' },
}));
