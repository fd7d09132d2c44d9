import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 15;

/** Calls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil<Result>(
  getResult: () => Result | Promise<Result>,
  timeoutMs = 20_000,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met within ${timeoutMs} ms: ${getResult.toString()}`,
  );
}
