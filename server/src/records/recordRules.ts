import {
  emailSchema,
  EVENT_TIME_FIELDS,
  findEventTimeIssue,
  getFieldNames,
  type CrmType,
  type RecordFields,
} from '@afterdial/contracts';
import { difference, isEqual } from 'es-toolkit';

/** A rule that a write from the app breaks. */
export interface RuleViolation {
  field: string;
  /** Written for the user. */
  message: string;
}

function findReadOnlyViolation(fields: RecordFields): RuleViolation | null {
  return 'readOnlyReason' in fields && fields.readOnlyReason !== null
    ? {
        field: 'readOnlyReason',
        message:
          'Recurring events and invitations can only be changed in your CRM.',
      }
    : null;
}

function findEmailViolation(emails: string[]): RuleViolation | null {
  const issue = emailSchema.array().safeParse(emails).error?.issues[0];
  return issue ? { field: 'emails', message: issue.message } : null;
}

/** No connector writes these fields, so a change would exist on the server only. */
function listImmutableFieldNames(fields: RecordFields): string[] {
  const commonNames = ['kind', 'crmKind', 'readOnlyReason'];
  if (!('crmKind' in fields)) {
    return commonNames;
  }
  const personNames = [...commonNames, 'address', 'lat', 'lng'];
  return fields.crmKind === 'lead'
    ? personNames
    : [...personNames, 'company', 'notes'];
}

export function findCreateViolation(
  fields: RecordFields,
  crmType: CrmType,
): RuleViolation | null {
  if ('crmKind' in fields) {
    return fields.crmKind === 'lead'
      ? findEmailViolation(fields.emails)
      : { field: 'crmKind', message: 'Only leads can be created.' };
  }
  if ('start' in fields) {
    return findReadOnlyViolation(fields) ?? findEventTimeIssue(fields, crmType);
  }
  return null;
}

export function findEditViolation<Fields extends RecordFields>(
  fields: Fields,
  changes: Partial<Fields>,
  crmType: CrmType,
): RuleViolation | null {
  const changedNames = getFieldNames(changes).filter(
    name => !isEqual(changes[name], fields[name]),
  );
  const immutableName = changedNames.find(name =>
    listImmutableFieldNames(fields).includes(name),
  );
  if (immutableName) {
    return { field: immutableName, message: 'This field can’t be changed.' };
  }
  // A pulled record can break the email and time rules, so only new values are checked.
  const newFields: RecordFields = { ...fields, ...changes };
  if ('emails' in fields && 'emails' in newFields) {
    return findEmailViolation(difference(newFields.emails, fields.emails));
  }
  const hasNewTimes =
    'start' in newFields &&
    changedNames.some(name => EVENT_TIME_FIELDS.includes(name));
  return (
    findReadOnlyViolation(fields) ??
    (hasNewTimes ? findEventTimeIssue(newFields, crmType) : null)
  );
}

export function findDeleteViolation(
  fields: RecordFields,
): RuleViolation | null {
  return 'crmKind' in fields && fields.crmKind !== 'lead'
    ? { field: 'crmKind', message: 'Only leads can be deleted.' }
    : findReadOnlyViolation(fields);
}
