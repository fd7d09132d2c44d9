import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends Omit<FieldProps, 'children'>, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** For a `multiline` field. */
  minHeight?: number;
  /** Shown inside the border, under the text. */
  footer?: ReactNode;
}

export function TextField({
  label,
  isRequired,
  error,
  hint,
  counter,
  minHeight = SIZE.target,
  footer,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const isDisabled = inputProps.editable === false;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      counter={counter}
    >
      <InputFrame
        isFocused={isFocused}
        hasError={Boolean(error)}
        isDisabled={isDisabled}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[{ minHeight }, isDisabled && styles.disabledInput]}
        />
        {footer}
      </InputFrame>
    </Field>
  );
}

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
  disabledInput: { color: colors.textMuted },
}));
