import type { TaskFields } from '@afterdial/contracts';
import { findKey } from 'es-toolkit';
import { z } from 'zod';
import { crmTextSchema } from '../crmText.schema.ts';
import { getHistoryStart } from '../pullWindows.ts';
import { formatLocalDate, getDueTimestamp } from './calendarDates.ts';
import { buildIdCondition, dateTimeSchema, formatTimestamp } from './odata.ts';
import { parseParentPerson } from './personReferences.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import { ACTIVITY_STATES, getParentColumn } from './tables.ts';

const PRIORITY_CODES = { low: 0, normal: 1, high: 2 };
const COMPLETED_TASK_STATE = {
  statecode: ACTIVITY_STATES.completed,
  statuscode: 5,
};

export const taskWriteMapping: WriteMapping<TaskFields> = {
  getTableName: () => 'task',
  buildDraft: (task, { timeZone }) => ({
    values: {
      subject: task.subject,
      scheduledend: task.dueDate && getDueTimestamp(task.dueDate, timeZone),
      prioritycode: PRIORITY_CODES[task.priority],
    },
    completionValues: task.status === 'done' ? COMPLETED_TASK_STATE : undefined,
  }),
};

const taskRowSchema = z.object({
  subject: crmTextSchema,
  scheduledend: dateTimeSchema.nullish(),
  prioritycode: z.number().nullish(),
  statecode: z.number(),
});

export const taskReadMapping: ReadMapping<TaskFields> = {
  tableName: 'task',
  columns: [...Object.keys(taskRowSchema.shape), getParentColumn('task')],
  getUserConditions: ({ crmUserId }) => [
    buildIdCondition('_ownerid_value', [crmUserId]),
  ],
  getScopeConditions: ({ getNow }) => [
    `statecode ne ${ACTIVITY_STATES.cancelled}`,
    `(statecode eq ${ACTIVITY_STATES.open} or modifiedon ge ${formatTimestamp(getHistoryStart(getNow()))})`,
  ],
  parseFields(values, { timeZone }) {
    const task = taskRowSchema.parse(values);
    if (task.statecode === ACTIVITY_STATES.cancelled) {
      return null;
    }
    return {
      subject: task.subject ?? '(No subject)',
      dueDate: task.scheduledend
        ? formatLocalDate(task.scheduledend, timeZone)
        : null,
      priority:
        findKey(PRIORITY_CODES, code => code === task.prioritycode) ?? 'normal',
      status: task.statecode === ACTIVITY_STATES.completed ? 'done' : 'open',
      contactId: parseParentPerson('task', values)?.id ?? null,
    };
  },
};
