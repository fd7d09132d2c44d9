import { set } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../ui/DateTimeField';
import { Column, Row } from '../ui/Stack';

interface StartTimeFieldsProps {
  startedAt: string;
  onChange: (startedAt: string) => void;
  error?: string;
}

function combineDayAndTime(day: Date, time: Date): string {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

export function StartTimeFields({
  startedAt,
  onChange,
  error,
}: StartTimeFieldsProps): ReactNode {
  const start = new Date(startedAt);
  return (
    <Row gap="sm" style={styles.fields}>
      <Column isFlexible>
        <DateTimeField
          label="Date"
          mode="date"
          value={start}
          onChange={day => onChange(combineDayAndTime(day, start))}
        />
      </Column>
      <Column isFlexible>
        <DateTimeField
          label="Time"
          mode="time"
          value={start}
          onChange={time => onChange(combineDayAndTime(start, time))}
          error={error}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
