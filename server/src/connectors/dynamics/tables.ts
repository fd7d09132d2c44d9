import type { ContactFields } from '@afterdial/contracts';

export type PersonTableName = ContactFields['crmKind'];
export type TableName =
  | PersonTableName
  | 'account'
  | 'annotation'
  | 'appointment'
  | 'email'
  | 'phonecall'
  | 'systemuser'
  | 'task';

/** The `statecode` values of an activity table. Only an appointment can be "scheduled". */
export const ACTIVITY_STATES = {
  open: 0,
  completed: 1,
  cancelled: 2,
  scheduled: 3,
};

/** The `statuscode` that reopens a row of each activity table. */
const OPEN_STATUS_CODES: Partial<Record<TableName, number>> = {
  appointment: 1,
  email: 1,
  phonecall: 1,
  task: 2,
};

export function isActivityTable(tableName: TableName): boolean {
  return tableName in OPEN_STATUS_CODES;
}

export function isClosedState(statecode: unknown): boolean {
  return (
    statecode === ACTIVITY_STATES.completed ||
    statecode === ACTIVITY_STATES.cancelled
  );
}

export function getOpenState(tableName: TableName): Record<string, unknown> {
  return {
    statecode: ACTIVITY_STATES.open,
    statuscode: OPEN_STATUS_CODES[tableName],
  };
}

export function getKeyColumn(tableName: TableName): string {
  return isActivityTable(tableName) ? 'activityid' : `${tableName}id`;
}

export function getEntitySet(tableName: TableName): string {
  return `${tableName}s`;
}

export function getRowPath(tableName: TableName, id: string): string {
  return `${getEntitySet(tableName)}(${encodeURIComponent(id)})`;
}

/** Returns the column that holds the id of the record that a note or activity is about. */
export function getParentColumn(tableName: TableName): string {
  return tableName === 'annotation'
    ? '_objectid_value'
    : '_regardingobjectid_value';
}

/** Returns the navigation property through which `getParentColumn` is written. */
export function getParentProperty(
  tableName: TableName,
  parentTableName: TableName,
): string {
  return tableName === 'annotation'
    ? `objectid_${parentTableName}`
    : `regardingobjectid_${parentTableName}_${tableName}`;
}
