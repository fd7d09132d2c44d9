import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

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
  minHeight = SIZE.touchTarget,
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

const useStyles = createThemedStyles(({ colors }) => ({
  disabledInput: { color: colors.textMuted },
}));
