import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@afterdial/contracts';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { InputFrame } from '../ui/InputFrame';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** A whole code that is pasted after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = normalizeSignInCode(text);
  const addedDigits = digits.slice(previousCode.length);
  return addedDigits.length === SIGN_IN_CODE_LENGTH
    ? addedDigits
    : digits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** Six boxes under one invisible input, so that paste and autofill deliver the whole code. */
export function CodeField({
  code,
  error,
  onChange,
}: CodeFieldProps): ReactNode {
  const focusedIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <Field label="Code" error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map(index => (
            <Column key={index} isFlexible>
              <InputFrame
                isFocused={index === focusedIndex}
                hasError={Boolean(error)}
              >
                <AppText
                  variant="headline"
                  textAlign="center"

                  style={styles.digit}
                >
                  {code[index] ?? ' '}
                </AppText>
              </InputFrame>
            </Column>
          ))}
        </Row>
        <TextInput
          aria-label="Code"
          value={code}
          onChangeText={text => onChange(parseCode(text, code))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: { paddingVertical: SPACING.md },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
});
