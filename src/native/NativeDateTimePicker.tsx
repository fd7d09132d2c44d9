import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button';
import { Overlay } from '../components/ui/Overlay';
import { Section } from '../components/ui/Section';
import type { DateTimePickerProps } from '../services/DeviceComponents';
import { SPACING } from '../theme/tokens';

/** iOS has no picker dialog, so its picker is shown in a sheet. */
export function NativeDateTimePicker({
  label,
  mode,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Overlay
      label={label}
      position="bottom"
      onDismiss={onCancel}
      style={styles.sheet}
    >
      <Section title={label}>
        <SystemDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          onValueChange={(_event, newValue) => setSelectedValue(newValue)}
          style={styles.picker}
        />
        <Button label="Done" onPress={() => onPick(selectedValue)} />
      </Section>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: SPACING.lg },
  picker: { alignSelf: 'center' },
});
