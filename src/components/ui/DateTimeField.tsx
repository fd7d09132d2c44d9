import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceComponents } from '../../hooks/useDeviceComponents';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Field } from './Field';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  error?: string;
}

/** A form field that opens the system's date or time picker. */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  onClear,
  error,
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDeviceComponents();
  const { formatDay, formatTime } = useFormatter();
  const now = useNow();
  // Fixed while the picker is open, because a new value would reset the user's selection.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const valueText =
    value && (mode === 'date' ? formatDay(value, now) : formatTime(value));

  return (
    <Field label={label} error={error}>
      <InputFrame isFocused={pickerValue !== null} hasError={Boolean(error)}>
        <Row>
          <Touchable
            aria-label={`${label}: ${valueText ?? 'None'}`}
            onPress={() => setPickerValue(value ?? now)}
            style={styles.value}
          >
            <Icon
              name={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
              size={18}
              color="textMuted"
            />
            <AppText
              color={valueText ? 'text' : 'textMuted'}
              style={styles.text}
            >
              {valueText ?? 'None'}
            </AppText>
          </Touchable>
          {value && onClear && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              accessibilityLabel={`Clear ${label}`}
              onPress={onClear}
            />
          )}
        </Row>
      </InputFrame>
      {pickerValue && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={pickerValue}
          onCancel={() => setPickerValue(null)}
          onPick={pickedValue => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: 0,
  },
  text: { flexShrink: 1 },
});
