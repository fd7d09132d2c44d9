import { z } from 'zod';

export const crmTypeSchema = z.enum(['sfCloud', 'dynCloud', 'dynOnPrem']);
export type CrmType = z.infer<typeof crmTypeSchema>;

/** The vendor's name as it appears in a sentence, such as "Logged to Salesforce". */
export const CRM_NAMES: Record<CrmType, string> = {
  sfCloud: 'Salesforce',
  dynCloud: 'Dynamics 365',
  dynOnPrem: 'Dynamics 365',
};

export const crmConnectionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  crmType: crmTypeSchema,
  /** The base URL of the CRM's web pages. */
  instanceUrl: z.string(),
  crmUserName: z.string(),
  status: z.enum(['connected', 'needsReauth', 'error']),
  /** The cause of `status`, or of the last failed pull while `status` is "connected". */
  error: z.string().nullable(),
  /** The end of the last complete pull; null during the first one. */
  lastSyncAt: z.string().nullable(),
  /** The number of people that the first pull will deliver, where the CRM reports it. */
  expectedContactCount: z.number().nullable(),
});
export type CrmConnection = z.infer<typeof crmConnectionSchema>;
