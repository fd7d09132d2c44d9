import { crmTypeSchema, onPremisesLoginSchema } from '@afterdial/contracts';
import { z } from 'zod';

export const rowValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

export const crmRowsSchema = z.array(
  z.object({ id: z.string(), values: rowValuesSchema }),
);

export const controlStatusSchema = z.object({
  databaseId: z.string(),
  clockOffsetMs: z.number(),
  latestMessage: z.object({ to: z.string(), subject: z.string() }).optional(),
  tableNamesByCrmType: z.record(crmTypeSchema, z.array(z.string())),
  onPremisesLogin: onPremisesLoginSchema,
});
export type ControlStatus = z.infer<typeof controlStatusSchema>;
