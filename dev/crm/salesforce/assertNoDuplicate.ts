import type { IncomingHttpHeaders } from 'node:http';
import type { RowValues } from '../FakeCrm.ts';
import { ApiError } from './ApiError.ts';
import type { Organization } from './Organization.ts';

/** Applies the organization's duplicate rule to `row`. A request header can pass an alert, but no block. */
export function assertNoDuplicate(
  organization: Organization,
  row: RowValues,
  headers: IncomingHttpHeaders,
): void {
  const { duplicateRule } = organization.state;
  const isEnforced =
    duplicateRule === 'block' ||
    (duplicateRule === 'alert' &&
      headers['sforce-duplicate-rule-header'] !== 'allowSave=true');
  if (!isEnforced || !row.Email) {
    return;
  }
  const hasDuplicate = ['Contact', 'Lead']
    .flatMap(objectName => organization.listRows(objectName))
    .some(
      person =>
        !person.IsDeleted && person.Id !== row.Id && person.Email === row.Email,
    );
  if (hasDuplicate) {
    throw new ApiError(400, 'DUPLICATES_DETECTED', 'Use one of these records?');
  }
}
