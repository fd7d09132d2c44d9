import { sortBy } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';
import { ApiError } from './ApiError.ts';
import type { FieldDefinition } from './objectDefinitions.ts';
import type { Organization } from './Organization.ts';
import { parseSoql, type Condition, type Literal } from './parseSoql.ts';

const ACCOUNT_PREFIX = 'Account.';

function getFieldDefinition(
  organization: Organization,
  objectName: string,
  fieldPath: string,
): FieldDefinition {
  const fields = organization.getVisibleFields(objectName);
  const field =
    fieldPath.startsWith(ACCOUNT_PREFIX) && fields?.AccountId
      ? organization.getVisibleFields('Account')?.[
          fieldPath.slice(ACCOUNT_PREFIX.length)
        ]
      : fields?.[fieldPath];
  if (!field) {
    throw new ApiError(
      400,
      'INVALID_FIELD',
      `No such column '${fieldPath}' on entity '${objectName}'.`,
    );
  }
  return field;
}

function readValue(
  organization: Organization,
  row: RowValues,
  fieldPath: string,
): RowValues[string] {
  if (fieldPath.startsWith(ACCOUNT_PREFIX)) {
    return (
      organization.state.tables.Account?.[String(row.AccountId)]?.[
        fieldPath.slice(ACCOUNT_PREFIX.length)
      ] ?? null
    );
  }
  return row[fieldPath] ?? null;
}

function compareValue(
  value: RowValues[string],
  operator: string,
  literal: Literal,
): boolean {
  if (literal instanceof Date) {
    const differenceMs = Date.parse(String(value)) - literal.getTime();
    return (
      { '>=': differenceMs >= 0, '<': differenceMs < 0 }[operator] ??
      differenceMs === 0
    );
  }
  return typeof value === 'string' && typeof literal === 'string'
    ? value.toLowerCase() === literal.toLowerCase()
    : value === literal;
}

function compileCondition(
  organization: Organization,
  objectName: string,
  condition: Condition,
): (row: RowValues) => boolean {
  if ('operands' in condition) {
    const predicates = condition.operands.map(operand =>
      compileCondition(organization, objectName, operand),
    );
    return condition.operator === 'AND'
      ? row => predicates.every(isMatch => isMatch(row))
      : row => predicates.some(isMatch => isMatch(row));
  }
  const { fieldPath, operator, literals } = condition;
  if (
    getFieldDefinition(organization, objectName, fieldPath).type === 'textarea'
  ) {
    throw new ApiError(
      400,
      'INVALID_FIELD',
      `field '${fieldPath}' can not be filtered in a query call`,
    );
  }
  return row =>
    literals.some(literal =>
      compareValue(readValue(organization, row, fieldPath), operator, literal),
    );
}

function projectRow(
  organization: Organization,
  objectName: string,
  row: RowValues,
  fieldPaths: string[],
): object {
  const record: Record<string, unknown> = { attributes: { type: objectName } };
  const account: Record<string, unknown> = { attributes: { type: 'Account' } };
  for (const fieldPath of fieldPaths) {
    const value = readValue(organization, row, fieldPath);
    if (fieldPath.startsWith(ACCOUNT_PREFIX)) {
      account[fieldPath.slice(ACCOUNT_PREFIX.length)] = value;
      record.Account = row.AccountId ? account : null;
    } else {
      record[fieldPath] = value;
    }
  }
  return record;
}

/** Returns every record that `soql` selects. Only the "queryAll" resource includes deleted rows. */
export function executeSoql(
  organization: Organization,
  resource: string,
  soql: string,
): object[] {
  const { fieldPaths, objectName, condition, orderFieldPath } = parseSoql(soql);
  if (!organization.getVisibleFields(objectName)) {
    throw new ApiError(
      400,
      'INVALID_TYPE',
      `sObject type '${objectName}' is not supported.`,
    );
  }
  for (const fieldPath of fieldPaths) {
    getFieldDefinition(organization, objectName, fieldPath);
  }
  const isMatch = condition
    ? compileCondition(organization, objectName, condition)
    : () => true;
  const rows = organization
    .listRows(objectName)
    .filter(
      row =>
        (resource === 'queryAll' || !row.IsDeleted) &&
        !organization.state.hiddenRowIds.includes(String(row.Id)) &&
        isMatch(row),
    );
  return (orderFieldPath ? sortBy(rows, [orderFieldPath]) : rows).map(row =>
    projectRow(organization, objectName, row, fieldPaths),
  );
}
