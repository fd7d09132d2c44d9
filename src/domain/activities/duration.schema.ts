import { z } from 'zod';

const WHOLE_NUMBER_OR_EMPTY = /^\d{0,5}$/;

/** Converts the two inputs of a duration to seconds. Two empty inputs mean that it is unknown. */
export const durationSchema = z
  .object({ minutes: z.string().trim(), seconds: z.string().trim() })
  .refine(
    ({ minutes, seconds }) =>
      WHOLE_NUMBER_OR_EMPTY.test(minutes) &&
      WHOLE_NUMBER_OR_EMPTY.test(seconds),
    'Enter whole minutes and seconds, like 4 min 30 s.',
  )
  .transform(({ minutes, seconds }) =>
    minutes || seconds ? Number(minutes) * 60 + Number(seconds) : null,
  );
export type DurationInput = z.input<typeof durationSchema>;

export function buildDurationInput(durationSec: number | null): DurationInput {
  return durationSec === null
    ? { minutes: '', seconds: '' }
    : {
        minutes: String(Math.floor(durationSec / 60)),
        seconds: String(durationSec % 60),
      };
}
