import { z } from 'zod';
import { isRejection } from './classifyDynamicsError.ts';
import type { ODataClient } from './createODataClient.ts';
import type { TableName } from './tables.ts';

export const maxLengthsSchema = z.record(z.string(), z.number());
/** The limit of each text column of one table, in UTF-16 code units. */
export type MaxLengths = z.infer<typeof maxLengthsSchema>;

/** The default limits that the app's text can exceed, for a user who may not read the schema. */
const DEFAULT_MAX_LENGTHS: Partial<Record<TableName, MaxLengths>> = {
  lead: { subject: 300, description: 2000 },
  phonecall: { description: 2000 },
};

const textAttributesSchema = z.object({
  value: z.array(
    z.object({ LogicalName: z.string(), MaxLength: z.number().nullable() }),
  ),
});

export async function fetchMaxLengths(
  client: ODataClient,
  tableName: TableName,
): Promise<MaxLengths> {
  const maxLengths: MaxLengths = {};
  try {
    for (const attributeType of ['String', 'Memo']) {
      const body = await client.fetchBody(
        `EntityDefinitions(LogicalName='${tableName}')/Attributes/Microsoft.Dynamics.CRM.${attributeType}AttributeMetadata?$select=LogicalName,MaxLength`,
      );
      for (const { LogicalName, MaxLength } of textAttributesSchema.parse(body)
        .value) {
        if (MaxLength) {
          maxLengths[LogicalName] = MaxLength;
        }
      }
    }
    return maxLengths;
  } catch (error) {
    if (isRejection(error)) {
      return DEFAULT_MAX_LENGTHS[tableName] ?? {};
    }
    throw error;
  }
}
