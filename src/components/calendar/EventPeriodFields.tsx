import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  movePeriod,
  switchAllDay,
  type EventPeriod,
} from '../../domain/eventForm.schema';
import { Card } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';

interface EventPeriodFieldsProps {
  period: EventPeriod;
  onChange: (period: EventPeriod) => void;
  error?: string;
}

export function EventPeriodFields({
  period,
  onChange,
  error,
}: EventPeriodFieldsProps): ReactNode {
  function renderBoundary(
    label: string,
    value: Date,
    onPick: (value: Date) => void,
  ): ReactNode {
    return (
      <Row gap="sm" style={styles.boundary}>
        <Column style={styles.date}>
          <DateTimeField
            label={`${label} date`}
            mode="date"
            value={value}
            onChange={onPick}
          />
        </Column>
        {!period.isAllDay && (
          <Column isFlexible>
            <DateTimeField
              label={`${label} time`}
              mode="time"
              value={value}
              onChange={onPick}
            />
          </Column>
        )}
      </Row>
    );
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="sunny-outline"
          title="All day"
          isOn={period.isAllDay}
          onChange={isAllDay => onChange(switchAllDay(period, isAllDay))}
        />
      </Card>
      {renderBoundary('Start', period.start, start =>
        onChange(movePeriod(period, start)),
      )}
      {renderBoundary('End', period.end, end => onChange({ ...period, end }))}
      {error ? <Notice tone="error" text={error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  boundary: { alignItems: 'flex-start' },
  date: { flex: 1.2 },
});
