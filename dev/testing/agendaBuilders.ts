import {
  LOGGED_DELIVERY,
  type CalendarEvent,
  type RecordMetadata,
  type Task,
} from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import { buildEventFields, buildTaskFields } from './builders';

function buildMetadata(): RecordMetadata {
  const id = uuidv4();
  return {
    ...LOGGED_DELIVERY,
    id,
    crmId: `crm-${id}`,
    updatedAt: '2020-01-01T00:00:00.000Z',
  };
}

/** Returns a task that is in the CRM. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return { ...buildTaskFields(), ...buildMetadata(), ...overrides };
}

/** Returns an event that is in the CRM, in the afternoon of the day on which app tests start. */
export function buildEvent(
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    ...buildEventFields({
      start: '2027-01-14T21:30:00.000Z',
      end: '2027-01-14T23:00:00.000Z',
    }),
    ...buildMetadata(),
    ...overrides,
  };
}
