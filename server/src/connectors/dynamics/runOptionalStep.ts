import { isRejection } from './classifyDynamicsError.ts';
import type { DynamicsSession } from './DynamicsSession.ts';

/** Runs requests that the user's role may not allow. Logs a refusal and returns undefined for it. */
export async function runOptionalStep<Result>(
  { context }: DynamicsSession,
  stepName: string,
  step: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await step();
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    context.logger.warn({ stepName }, 'Dynamics refused an optional step');
    return undefined;
  }
}
