import { omit } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';
import { buildRowNotFoundError, DataverseError } from './DataverseError.ts';
import { formatDateTime, type DataverseStore } from './DataverseStore.ts';
import type { Payload } from './parsePayload.ts';
import { requirePrivilege } from './requirePrivilege.ts';
import type { TableDefinition } from './tableDefinitions.ts';

function isClosedActivity(row: RowValues): boolean {
  return 'activityid' in row && (row.statecode === 1 || row.statecode === 2);
}

/** Applies the platform's and the organization's rules to the change of `row` by `values`. */
function validateChange(
  store: DataverseStore,
  table: TableDefinition,
  row: RowValues,
  values: RowValues,
): void {
  const {
    statecode = 0,
    statuscode,
    scheduledstart,
    scheduledend,
  } = { ...row, ...values };
  if (
    typeof statuscode === 'number' &&
    !table.statusCodes?.[Number(statecode)]?.includes(statuscode)
  ) {
    throw new DataverseError(
      400,
      '0x80048408',
      `${statuscode} is not a valid status code for state code ${statecode} on ${table.name}.`,
    );
  }
  if (
    table.name === 'appointment' &&
    (!scheduledstart || !scheduledend || scheduledend < scheduledstart)
  ) {
    throw new DataverseError(
      400,
      '0x80040203',
      'An appointment needs a start, and an end that is not before it.',
    );
  }
  const violatedRule = store.state.validationRules.find(
    ({ tableName, column, forbiddenText }) =>
      tableName === table.name &&
      String(values[column] ?? '').includes(forbiddenText),
  );
  if (violatedRule) {
    throw new DataverseError(
      store.edition === 'cloud' ? 400 : 500,
      '0x80040265',
      violatedRule.message,
    );
  }
}

export function getAccessibleRow(
  store: DataverseStore,
  table: TableDefinition,
  id: string,
): RowValues {
  const row = store.findRow(table.name, id);
  if (!row) {
    throw buildRowNotFoundError(table.name, id);
  }
  if (store.state.hiddenRowIds.includes(id)) {
    throw new DataverseError(
      403,
      '0x80048306',
      `The user has no access rights for the record with id ${id}.`,
    );
  }
  return row;
}

/** Returns the new row's id. A row is always created in its open state. */
export function createRow(
  store: DataverseStore,
  table: TableDefinition,
  payload: Payload,
): string {
  requirePrivilege(store, table.name, 'Create');
  const values = omit(payload.values, ['statecode']);
  validateChange(store, table, {}, values);
  if (store.findTableName(String(values[table.keyColumn]))) {
    throw new DataverseError(
      412,
      '0x80040237',
      'A record with matching key values already exists.',
    );
  }
  const id = store.insertRow(table.name, values);
  if (payload.parties) {
    store.state.partiesByActivityId[id] = payload.parties;
  }
  return id;
}

/** `ifMatch` is an ETag or "*". The on-premises edition treats a closed activity as read-only. */
export function updateRow(
  store: DataverseStore,
  table: TableDefinition,
  id: string,
  { values, parties }: Payload,
  ifMatch = '*',
): void {
  requirePrivilege(store, table.name, 'Write');
  const row = getAccessibleRow(store, table, id);
  if (ifMatch !== '*' && ifMatch !== `W/"${row.versionnumber}"`) {
    throw new DataverseError(
      412,
      '0x80060882',
      "The version of the existing record doesn't match the RowVersion property provided.",
    );
  }
  const isStateChangeOnly =
    Object.keys(omit(values, ['statecode', 'statuscode'])).length === 0;
  if (
    store.edition === 'onPremises' &&
    isClosedActivity(row) &&
    !isStateChangeOnly
  ) {
    throw new DataverseError(
      400,
      '0x8004022e',
      'The object cannot be updated because it is read-only.',
    );
  }
  validateChange(store, table, row, values);
  const isClosing =
    !isClosedActivity(row) && isClosedActivity({ ...row, ...values });
  store.updateRow(id, {
    ...(isClosing && { actualend: formatDateTime(store.getNow()) }),
    ...values,
  });
  if (parties) {
    store.state.partiesByActivityId[id] = parties;
  }
}

export function deleteRow(
  store: DataverseStore,
  table: TableDefinition,
  id: string,
): void {
  requirePrivilege(store, table.name, 'Delete');
  getAccessibleRow(store, table, id);
  store.deleteRow(id);
}
