import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DurationInput } from '../../domain/activities/duration.schema';
import type { FormFieldProps } from '../../hooks/useFormField';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { InputFrame } from '../ui/InputFrame';

const UNITS = [
  { name: 'minutes', label: 'Minutes', symbol: 'min' },
  { name: 'seconds', label: 'Seconds', symbol: 's' },
] as const;

export function DurationField({
  value,
  onChange,
  hint,
  error,
}: FormFieldProps<DurationInput> & { hint?: string }): ReactNode {
  const [focusedName, setFocusedName] = useState<keyof DurationInput>();
  return (
    <Field label="Duration" hint={hint} error={error}>
      <Row gap="sm">
        {UNITS.map(({ name, label, symbol }) => (
          <Column key={name} isFlexible>
            <InputFrame
              isFocused={focusedName === name}
              hasError={Boolean(error)}
            >
              <Row style={styles.unit}>
                <AppTextInput
                  placeholder="0"
                  aria-label={label}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={value[name]}
                  onChangeText={text => onChange({ ...value, [name]: text })}
                  onFocus={() => setFocusedName(name)}
                  onBlur={() => setFocusedName(undefined)}
                  style={styles.input}
                />
                <AppText aria-hidden color="textMuted">
                  {symbol}
                </AppText>
              </Row>
            </InputFrame>
          </Column>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
  input: { flex: 1 },
});
