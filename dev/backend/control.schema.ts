import { onPremisesLoginSchema } from '@afterdial/contracts';
import { z } from 'zod';

export const rowValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

export const crmRowsSchema = z.array(
  z.object({ id: z.string(), values: rowValuesSchema }),
);

export const controlStatusSchema = z.object({
  clockOffsetMs: z.number(),
  messages: z.array(z.object({ to: z.string(), subject: z.string() })),
  tableNamesByCrmType: z.record(z.string(), z.array(z.string())),
  onPremisesLogin: onPremisesLoginSchema,
});
export type ControlStatus = z.infer<typeof controlStatusSchema>;
