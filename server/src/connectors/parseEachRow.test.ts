import { range } from 'es-toolkit';
import { createLogger } from '../http/createLogger.ts';
import { parseEachRow } from './parseEachRow.ts';

it('runs a waiting callback before the last row of a long page', async () => {
  const rows = range(100).map(crmId => ({ crmId }));
  const events = [];
  setImmediate(() => events.push('callback'));

  await parseEachRow(rows, 'crmId', createLogger('error'), row => {
    events.push(row.crmId);
    return row;
  });

  expect(events).toEqual([...range(20), 'callback', ...range(20, 100)]);
});
