import { set } from 'date-fns';
import type { ReactNode } from 'react';
import type { FormFieldProps } from '../../hooks/useFormField';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldRow';

function combineDayAndTime(day: Date, time: Date): string {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

export function StartTimeFields({
  value,
  onChange,
  error,
}: FormFieldProps<string>): ReactNode {
  const start = new Date(value);
  return (
    <FieldRow>
      <DateTimeField
        label="Date"
        mode="date"
        value={start}
        onChange={day => onChange(combineDayAndTime(day, start))}
      />
      <DateTimeField
        label="Time"
        mode="time"
        value={start}
        onChange={time => onChange(combineDayAndTime(start, time))}
        error={error}
      />
    </FieldRow>
  );
}
