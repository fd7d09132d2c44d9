import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import {
  movePeriod,
  setAllDay,
  type EventPeriod,
} from '../../domain/agenda/eventPeriod';
import type { FormFieldProps } from '../../hooks/useFormField';
import { Card } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldRow';
import { SwitchRow } from '../ui/SwitchRow';

export function EventPeriodFields({
  value: period,
  onChange,
  error,
}: FormFieldProps<EventPeriod>): ReactNode {
  const { isAllDay, start, end } = period;
  const isTimeError = !isAllDay && isSameDay(start, end);
  const changeStart = (date: Date): void => onChange(movePeriod(period, date));
  const changeEnd = (date: Date): void => onChange({ ...period, end: date });

  return (
    <>
      <Card>
        <SwitchRow
          icon="sunny-outline"
          title="All day"
          isOn={isAllDay}
          onChange={isOn => onChange(setAllDay(period, isOn))}
        />
      </Card>
      <FieldRow>
        <DateTimeField
          label="Start date"
          mode="date"
          value={start}
          onChange={changeStart}
        />
        {!isAllDay && (
          <DateTimeField
            label="Start time"
            mode="time"
            value={start}
            onChange={changeStart}
          />
        )}
      </FieldRow>
      <FieldRow>
        <DateTimeField
          label="End date"
          mode="date"
          value={end}
          onChange={changeEnd}
          error={isTimeError ? undefined : error}
        />
        {!isAllDay && (
          <DateTimeField
            label="End time"
            mode="time"
            value={end}
            onChange={changeEnd}
            error={isTimeError ? error : undefined}
          />
        )}
      </FieldRow>
    </>
  );
}
