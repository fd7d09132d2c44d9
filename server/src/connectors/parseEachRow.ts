import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import type { Logger } from 'pino';
import type { CrmRecord, CrmRemoval } from './CrmConnector.ts';

const ROWS_PER_BATCH = 20;

export interface ParsedRows<Fields> {
  records: CrmRecord<Fields>[];
  removals: CrmRemoval[];
}

/**
 * Skips a row for which `parseRow` throws, so that one record never stops a pull. Other requests
 * and jobs run between batches, because parsing a whole page takes up to a second.
 */
export async function parseEachRow<Row, Fields>(
  rows: Row[],
  idKey: keyof Row,
  logger: Logger,
  parseRow: (row: Row) => CrmRecord<Fields> | CrmRemoval,
): Promise<ParsedRows<Fields>> {
  const parsedRows: ParsedRows<Fields> = { records: [], removals: [] };
  for (const batch of chunk(rows, ROWS_PER_BATCH)) {
    for (const row of batch) {
      try {
        const change = parseRow(row);
        if ('fields' in change) {
          parsedRows.records.push(change);
        } else {
          parsedRows.removals.push(change);
        }
      } catch (error) {
        logger.warn(
          { err: error, crmId: row[idKey] },
          'Skipped a CRM row that cannot be parsed',
        );
      }
    }
    await yieldToEventLoop();
  }
  return parsedRows;
}
