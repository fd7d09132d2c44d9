import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDependencies } from '../hooks/useDependencies';
import type { DateTimePickerProps } from '../services/DeviceComponents';

export function NativeDateTimePicker({
  mode,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { reportError } = useDependencies();
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, pickedValue) => handlePick(pickedValue),
      onDismiss: () => handleCancel(),
      onError(error) {
        reportError(error);
        handleCancel();
      },
    });
  }, [mode, value, reportError]);
  return null;
}
