import { z } from 'zod';
import { CrmError } from '../CrmError.ts';
import {
  API_ROOT,
  getSubresponseBody,
  type RestClient,
} from './createRestClient.ts';
import { buildQueryPath, formatSoqlLiteral } from './soql.ts';

const objectNameSchema = z.enum([
  'Account',
  'Contact',
  'Lead',
  'Task',
  'Event',
]);
export type ObjectName = z.infer<typeof objectNameSchema>;

const fieldAccessSchema = z.object({
  readable: z.array(z.string()),
  createable: z.array(z.string()),
  updateable: z.array(z.string()),
});

/** What one user may see and write. One hidden field fails a whole request, so requests are built from this. */
export const metadataSchema = z.object({
  loadedAt: z.string(),
  userName: z.string(),
  /** An object that the user cannot read is absent. */
  objects: z.partialRecord(objectNameSchema, fieldAccessSchema),
  taskStatuses: z.object({ open: z.string(), done: z.string() }),
  taskPriorities: z.object({
    low: z.string(),
    normal: z.string(),
    high: z.string(),
  }),
});
export type Metadata = z.infer<typeof metadataSchema>;

const describeSchema = z.object({
  fields: z.array(
    z.object({
      name: z.string(),
      createable: z.boolean(),
      updateable: z.boolean(),
    }),
  ),
});
const picklistValueSchema = z.object({
  ApiName: z.string(),
  IsDefault: z.boolean(),
  IsClosed: z.boolean().optional(),
  IsHighPriority: z.boolean().optional(),
});
const picklistSchema = z.object({ records: z.array(picklistValueSchema) });
const usersSchema = z.object({
  records: z.tuple([z.object({ Name: z.string() })]),
});

/** Returns `standardName` where the organization still has it, else its default or first value. */
function selectPicklistValue(
  values: z.infer<typeof picklistValueSchema>[],
  standardName: string,
): string {
  const value =
    values.find(({ ApiName }) => ApiName === standardName) ??
    values.find(({ IsDefault }) => IsDefault) ??
    values[0];
  return value?.ApiName ?? standardName;
}

function parseFieldAccess(
  describeBody: unknown,
): z.infer<typeof fieldAccessSchema> {
  const { fields } = describeSchema.parse(describeBody);
  return {
    readable: fields.map(field => field.name),
    createable: fields
      .filter(field => field.createable)
      .map(field => field.name),
    updateable: fields
      .filter(field => field.updateable)
      .map(field => field.name),
  };
}

export async function fetchMetadata(
  client: RestClient,
  crmUserId: string,
  now: Date,
): Promise<Metadata> {
  const { subresponses } = await client.fetchComposite({
    ...Object.fromEntries(
      objectNameSchema.options.map(name => [
        name,
        `${API_ROOT}/sobjects/${name}/describe`,
      ]),
    ),
    statuses: buildQueryPath(
      'query',
      'SELECT ApiName,IsDefault,IsClosed FROM TaskStatus ORDER BY SortOrder',
    ),
    priorities: buildQueryPath(
      'query',
      'SELECT ApiName,IsDefault,IsHighPriority FROM TaskPriority ORDER BY SortOrder',
    ),
    users: buildQueryPath(
      'query',
      `SELECT Name FROM User WHERE Id = ${formatSoqlLiteral(crmUserId)}`,
    ),
  });
  const bodies = new Map(
    subresponses
      .filter(({ httpStatusCode }) => httpStatusCode !== 404)
      .map(subresponse => [
        subresponse.referenceId,
        getSubresponseBody(subresponse),
      ]),
  );
  if (!bodies.has('Task')) {
    throw new CrmError(
      'connection',
      'Your Salesforce user can’t use activities. Your Salesforce administrator can grant that.',
    );
  }

  const statuses = picklistSchema.parse(bodies.get('statuses')).records;
  const priorities = picklistSchema.parse(bodies.get('priorities')).records;
  const highPriorities = priorities.filter(priority => priority.IsHighPriority);
  return {
    loadedAt: now.toISOString(),
    userName: usersSchema.parse(bodies.get('users')).records[0].Name,
    objects: Object.fromEntries(
      objectNameSchema.options
        .filter(name => bodies.has(name))
        .map(name => [name, parseFieldAccess(bodies.get(name))]),
    ),
    taskStatuses: {
      open: selectPicklistValue(
        statuses.filter(status => !status.IsClosed),
        'Not Started',
      ),
      done: selectPicklistValue(
        statuses.filter(status => status.IsClosed),
        'Completed',
      ),
    },
    taskPriorities: {
      low: selectPicklistValue(priorities, 'Low'),
      normal: selectPicklistValue(priorities, 'Normal'),
      high: selectPicklistValue(
        highPriorities.length > 0 ? highPriorities : priorities,
        'High',
      ),
    },
  };
}

/** `fieldPath` is a field of `objectName`, or one of its account such as "Account.Name". */
export function isFieldReadable(
  { objects }: Metadata,
  objectName: ObjectName,
  fieldPath: string,
): boolean {
  const readableNames = objects[objectName]?.readable ?? [];
  const [, accountFieldName] = fieldPath.split('.');
  if (accountFieldName) {
    return (
      readableNames.includes('AccountId') &&
      (objects.Account?.readable.includes(accountFieldName) ?? false)
    );
  }
  return readableNames.includes(fieldPath);
}
