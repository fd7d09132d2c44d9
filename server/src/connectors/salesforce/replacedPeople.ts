import { z } from 'zod';
import { CrmError } from '../CrmError.ts';
import { hasErrorCode } from './classifySalesforceError.ts';
import { leadReadMapping } from './contactMappings.ts';
import type { RestClient } from './createRestClient.ts';
import {
  buildQueryPath,
  buildSelect,
  fetchQueryResult,
  formatSoqlLiteral,
  type FieldValues,
} from './soql.ts';

const MAX_MERGE_DEPTH = 10;
const UNUSABLE_REFERENCE_CODES = [
  'CANNOT_UPDATE_CONVERTED_LEAD',
  'ENTITY_IS_DELETED',
  'INSUFFICIENT_ACCESS_ON_CROSS_REFERENCE_ENTITY',
  'INVALID_CROSS_REFERENCE_KEY',
];

const personRowSchema = z.object({
  IsDeleted: z.boolean(),
  MasterRecordId: z.string().nullable(),
  ConvertedContactId: z.string().nullish(),
});

/** Follows merges and conversions from `crmId`. Returns null for a person who is deleted or not visible. */
export async function findCurrentPersonId(
  client: RestClient,
  crmId: string,
  remainingDepth = MAX_MERGE_DEPTH,
): Promise<string | null> {
  const fieldNames = ['Id', 'IsDeleted', 'MasterRecordId'];
  const conditions = [`Id = ${formatSoqlLiteral(crmId)}`];
  const soql = crmId.startsWith(leadReadMapping.idPrefix)
    ? buildSelect([...fieldNames, 'ConvertedContactId'], 'Lead', conditions)
    : buildSelect(fieldNames, 'Contact', conditions);
  const { records } = await fetchQueryResult(
    client,
    buildQueryPath('queryAll', soql),
  );
  const person = personRowSchema.optional().parse(records[0]);

  const replacementId = person?.MasterRecordId ?? person?.ConvertedContactId;
  if (replacementId && remainingDepth > 0) {
    return findCurrentPersonId(client, replacementId, remainingDepth - 1);
  }
  return person && !person.IsDeleted ? crmId : null;
}

/** Sends `values`, and once more with the replacement when `WhoId` was merged or converted since the last pull. */
export async function sendWithCurrentPerson<Result>(
  client: RestClient,
  values: FieldValues,
  sendValues: (values: FieldValues) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendValues(values);
  } catch (error) {
    if (
      typeof values.WhoId !== 'string' ||
      !hasErrorCode(error, UNUSABLE_REFERENCE_CODES)
    ) {
      throw error;
    }
    const currentId = await findCurrentPersonId(client, values.WhoId);
    if (currentId === values.WhoId) {
      throw error;
    }
    if (currentId === null) {
      throw new CrmError(
        'rejected',
        'This contact was deleted in Salesforce or is no longer shared with you. Choose another contact.',
      );
    }
    return sendValues({ ...values, WhoId: currentId });
  }
}
