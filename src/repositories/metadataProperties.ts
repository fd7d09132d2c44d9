/** The properties that the tables of all four record types share. */
export const METADATA_PROPERTIES = [
  'id',
  'crmId',
  'updatedAt',
  'logState',
  'error',
  'attempts',
  'nextAttemptAt',
] as const;
