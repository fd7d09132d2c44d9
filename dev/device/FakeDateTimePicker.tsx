import { format, isValid, parse, set } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Overlay } from '../../src/components/ui/Overlay';
import { TextField } from '../../src/components/ui/TextField';
import type { DateTimePickerProps } from '../../src/services/DeviceComponents';
import { SPACING } from '../../src/theme/tokens';

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function PickerForm({ mode, value, onPick }: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(format(value, TEXT_FORMATS[mode]));
  const parsedValue = parse(text, TEXT_FORMATS[mode], value);
  const pickedValue =
    mode === 'date'
      ? set(parsedValue, {
          hours: value.getHours(),
          minutes: value.getMinutes(),
        })
      : parsedValue;
  return (
    <Column gap="lg">
      <TextField
        label={`System ${mode} picker`}
        hint={TEXT_FORMATS[mode]}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Done"
        isDisabled={!isValid(pickedValue)}
        onPress={() => onPick(pickedValue)}
      />
    </Column>
  );
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Overlay
      label={props.label}
      position="bottom"
      onDismiss={props.onCancel}
      style={styles.sheet}
    >
      <PickerForm {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: SPACING.lg },
});
