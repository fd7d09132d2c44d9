import { CrmError } from './CrmError.ts';

/** Thrown by `overwrite` or `update` when the record itself no longer exists in the CRM. */
export class CrmRecordDeletedError extends CrmError {
  constructor(crmName: string) {
    super('rejected', `This record is no longer in ${crmName}.`);
  }
}
