import { CrmError } from './CrmError.ts';

/** Thrown by `create` when the CRM stored the record and refused a later step, so it may still hold it. */
export class UnfinishedCreateError extends CrmError {}
