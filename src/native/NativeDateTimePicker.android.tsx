import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../services/DeviceComponents';

export function NativeDateTimePicker({
  mode,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, pickedValue) => handlePick(pickedValue),
      onDismiss: () => handleCancel(),
    });
  }, [mode, value]);
  return null;
}
