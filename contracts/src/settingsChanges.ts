import { z } from 'zod';
import {
  MAX_EXCLUDED_NUMBER_COUNT,
  userSettingsSchema,
  type UserSettings,
} from './account.schema.ts';
import { e164Schema } from './phoneNumber.ts';

export const settingsChangesSchema = userSettingsSchema
  .omit({ excludedNumbers: true })
  .extend({
    /** Changes `excludedNumbers` entry by entry, so that one phone does not overwrite another's. */
    isExcludedByNumber: z.record(e164Schema, z.boolean()),
  })
  .partial();
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

/** Omits the added numbers that exceed MAX_EXCLUDED_NUMBER_COUNT. */
export function applySettingsChanges<Settings extends Partial<UserSettings>>(
  settings: Settings,
  { isExcludedByNumber = {}, ...values }: SettingsChanges,
): Settings {
  const numbers = new Set([
    ...(settings.excludedNumbers ?? []),
    ...Object.keys(isExcludedByNumber),
  ]);
  const excludedNumbers = [...numbers]
    .filter(number => isExcludedByNumber[number] ?? true)
    .slice(0, MAX_EXCLUDED_NUMBER_COUNT);
  return { ...settings, ...values, excludedNumbers };
}
