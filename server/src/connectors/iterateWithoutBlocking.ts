import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

const ROWS_PER_TURN = 20;

/** Lets other requests and jobs run between `rows`, because parsing a whole page takes up to a second. */
export async function* iterateWithoutBlocking<Row>(
  rows: Row[],
): AsyncGenerator<Row> {
  for (const batch of chunk(rows, ROWS_PER_TURN)) {
    yield* batch;
    await yieldToEventLoop();
  }
}
