import type { ActivityFields, TaskFields } from '@afterdial/contracts';
import { z } from 'zod';
import {
  buildActivityDescription,
  getActivityDate,
} from '../buildActivityDescription.ts';
import { crmTextSchema } from '../crmText.schema.ts';
import { getHistoryStart } from '../pullWindows.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import { formatSoqlLiteral } from './soql.ts';

// `CallObject` is the one standard Task field that can hold and be filtered by a key of ours.
const ACTIVITY_KEY_PREFIX = 'afterdial:activity:';
const TASK_KEY_PREFIX = 'afterdial:task:';

const TASK_SUBTYPES = {
  call: 'Call',
  email: 'Email',
  note: 'Task',
  visit: 'Task',
};
const CALL_TYPES = { in: 'Inbound', out: 'Outbound' };

export const activityWriteMapping: WriteMapping<ActivityFields> = {
  getObjectName: () => 'Task',
  identifyingFieldNames: ['Subject', 'WhoId', 'Description'],
  getEssentialFieldNames: ({ body }) => (body ? ['Description'] : []),
  buildValues: ({ id, fields }, metadata) => ({
    CallObject: ACTIVITY_KEY_PREFIX + id,
    TaskSubtype: TASK_SUBTYPES[fields.kind],
    Subject: fields.subject,
    Description: buildActivityDescription(fields),
    ActivityDate: getActivityDate(fields),
    Status: metadata.taskStatuses.done,
    WhoId: fields.contactId,
    ...(fields.kind === 'call' && {
      CallType: fields.direction && CALL_TYPES[fields.direction],
      CallDurationInSeconds: fields.durationSec,
      CallDisposition: fields.outcome,
    }),
  }),
};

export const taskWriteMapping: WriteMapping<TaskFields> = {
  getObjectName: () => 'Task',
  identifyingFieldNames: ['Subject', 'WhoId'],
  buildValues: ({ id, fields }, metadata) => ({
    CallObject: TASK_KEY_PREFIX + id,
    Subject: fields.subject,
    ActivityDate: fields.dueDate,
    Priority: metadata.taskPriorities[fields.priority],
    Status: metadata.taskStatuses[fields.status],
    WhoId: fields.contactId,
  }),
};

const taskRowSchema = z.object({
  Subject: crmTextSchema,
  ActivityDate: z.iso.date().nullish(),
  Priority: crmTextSchema,
  IsHighPriority: z.boolean().optional(),
  IsClosed: z.boolean(),
  IsRecurrence: z.boolean().optional(),
  TaskSubtype: crmTextSchema,
  CallObject: crmTextSchema,
  WhoId: crmTextSchema,
});

export const taskReadMapping: ReadMapping<TaskFields> = {
  objectName: 'Task',
  idPrefix: '00T',
  fieldPaths: Object.keys(taskRowSchema.shape),
  getScopeConditions: ({ crmUserId, getNow }) => [
    `OwnerId = ${formatSoqlLiteral(crmUserId)}`,
    `(IsClosed = false OR LastModifiedDate >= ${formatSoqlLiteral(getHistoryStart(getNow()))})`,
  ],
  parseFields(row) {
    const task = taskRowSchema.parse(row);
    const isLoggedActivity =
      task.CallObject?.startsWith(ACTIVITY_KEY_PREFIX) ||
      (task.IsClosed && (task.TaskSubtype ?? 'Task') !== 'Task');
    // `IsRecurrence` marks the master row of a series; its occurrences are rows of their own.
    if (isLoggedActivity || task.IsRecurrence) {
      return null;
    }
    const lowerPriority = task.Priority === 'Low' ? 'low' : 'normal';
    return {
      subject: task.Subject ?? '(No subject)',
      dueDate: task.ActivityDate ?? null,
      priority: task.IsHighPriority ? 'high' : lowerPriority,
      status: task.IsClosed ? 'done' : 'open',
      contactId: task.WhoId,
    };
  },
};
