import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DurationInput } from '../../domain/duration.schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Stack';
import { InputFrame } from '../ui/TextField';

const UNITS = [
  { name: 'minutes', label: 'Minutes', symbol: 'min' },
  { name: 'seconds', label: 'Seconds', symbol: 's' },
] as const;

interface DurationFieldProps {
  duration: DurationInput;
  onChange: (duration: DurationInput) => void;
  hint?: string;
  error?: string;
}

export function DurationField({
  duration,
  onChange,
  hint,
  error,
}: DurationFieldProps): ReactNode {
  const styles = useStyles();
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
                <TextInput
                  aria-label={label}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={duration[name]}
                  onChangeText={text => onChange({ ...duration, [name]: text })}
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

const useStyles = createThemedStyles(({ colors }) => ({
  unit: { paddingRight: SPACING.md },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    padding: SPACING.md,
    color: colors.text,
  },
}));
