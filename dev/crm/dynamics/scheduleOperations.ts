import type { EventFields, TaskFields } from '@afterdial/contracts';
import { tz } from '@date-fns/tz';
import { addDays, format, parseISO, subMinutes } from 'date-fns';
import {
  getText,
  type CrmUserOperations,
  type ListedEvent,
  type ListedTask,
  type RowValues,
} from '../FakeCrm.ts';
import {
  formatDateTime,
  type DataverseState,
  type DataverseStore,
} from './DataverseStore.ts';
import { isVisit } from './listLoggedActivities.ts';

/** In the order of their `prioritycode`. */
const PRIORITIES = ['low', 'normal', 'high'] as const;
const TASK_STATES = {
  open: { statecode: 0, statuscode: 2 },
  done: { statecode: 1, statuscode: 5 },
};
/** The time that the task form proposes for a due date. */
const DUE_TIME = '08:00';
const COLLEAGUE_USER_ID = '7c1f4a52-90d3-4e68-b1a7-5d2e8c6f3b04';
const REQUIRED_ATTENDEE_MASK = 5;

type ScheduleOperations = Pick<
  CrmUserOperations,
  | 'addTask'
  | 'updateTask'
  | 'listTasks'
  | 'addEvent'
  | 'updateEvent'
  | 'listEvents'
>;

function formatDate(time: Date | string, { timeZone }: DataverseState): string {
  return format(time, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Reads `text` in the user's time zone, unless it has an offset of its own. */
function parseTime(text: string, { timeZone }: DataverseState): Date {
  return parseISO(text, { in: tz(timeZone) });
}

function buildTaskValues(
  task: Partial<TaskFields>,
  state: DataverseState,
): Partial<RowValues> {
  return {
    subject: task.subject,
    scheduledend:
      task.dueDate &&
      formatDateTime(parseTime(`${task.dueDate}T${DUE_TIME}`, state)),
    prioritycode: task.priority && PRIORITIES.indexOf(task.priority),
    _regardingobjectid_value: task.contactId,
    ...(task.status && TASK_STATES[task.status]),
  };
}

function parseTask(row: RowValues, state: DataverseState): ListedTask {
  const dueTime = getText(row.scheduledend);
  return {
    crmId: String(row.activityid),
    subject: String(row.subject),
    dueDate: dueTime && formatDate(dueTime, state),
    priority: PRIORITIES[Number(row.prioritycode)] ?? 'normal',
    status: row.statecode === 0 ? 'open' : 'done',
    contactId: getText(row._regardingobjectid_value),
  };
}

function buildEventValues(
  event: EventFields,
  state: DataverseState,
): RowValues {
  const end = parseTime(event.end, state);
  return {
    subject: event.title,
    location: event.location,
    isalldayevent: event.isAllDay,
    scheduledstart: formatDateTime(parseTime(event.start, state)),
    scheduledend: formatDateTime(event.isAllDay ? addDays(end, 1) : end),
    instancetypecode: event.readOnlyReason === 'recurring' ? 2 : 0,
    _regardingobjectid_value: event.contactId,
    _ownerid_value:
      event.readOnlyReason === 'invitation' ? COLLEAGUE_USER_ID : state.userId,
  };
}

function parseEvent(row: RowValues, state: DataverseState): ListedEvent {
  const start = new Date(String(row.scheduledstart));
  const end = new Date(String(row.scheduledend));
  const seriesReason = row.instancetypecode ? 'recurring' : null;
  return {
    crmId: String(row.activityid),
    title: String(row.subject),
    isAllDay: Boolean(row.isalldayevent),
    start: row.isalldayevent ? formatDate(start, state) : start.toISOString(),
    end: row.isalldayevent
      ? formatDate(subMinutes(end, 1), state)
      : end.toISOString(),
    location: getText(row.location),
    contactId: getText(row._regardingobjectid_value),
    readOnlyReason:
      row._ownerid_value === state.userId ? seriesReason : 'invitation',
  };
}

export function createScheduleOperations(
  store: DataverseStore,
): ScheduleOperations {
  const { state } = store;
  return {
    addTask: task => store.insertRow('task', buildTaskValues(task, state)),
    updateTask: (crmId, changes) =>
      store.updateRow(crmId, buildTaskValues(changes, state)),
    listTasks: () => store.listRows('task').map(row => parseTask(row, state)),

    addEvent(event) {
      const crmId = store.insertRow(
        'appointment',
        buildEventValues(event, state),
      );
      state.partiesByActivityId[crmId] = [
        {
          participationtypemask: REQUIRED_ATTENDEE_MASK,
          _partyid_value: state.userId,
        },
      ];
      return crmId;
    },
    updateEvent: (crmId, changes) =>
      store.updateRow(
        crmId,
        buildEventValues(
          { ...parseEvent(store.getRow(crmId), state), ...changes },
          state,
        ),
      ),
    listEvents: () =>
      store
        .listRows('appointment')
        .filter(row => !isVisit(row))
        .map(row => parseEvent(row, state)),
  };
}
