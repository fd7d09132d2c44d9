import { userSettingsSchema } from '@afterdial/contracts';

export const workHoursFormSchema = userSettingsSchema.shape.workHours.refine(
  ({ start, end }) => start !== end,
  { path: ['end'], error: 'Choose an end that differs from the start.' },
);
