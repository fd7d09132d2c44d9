/** Something is missing on this computer. The message says what, and how to fix it. */
export class PrerequisiteError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(
    error instanceof PrerequisiteError ? `\n${error.message}\n` : error,
  );
  process.exit(1);
}
