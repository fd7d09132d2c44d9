/** A failure whose message is written for the user. */
export class UserError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserError
    ? error.message
    : 'Something went wrong. Please try again.';
}
