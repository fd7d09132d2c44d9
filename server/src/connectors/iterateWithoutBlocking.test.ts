import { range } from 'es-toolkit';
import { iterateWithoutBlocking } from './iterateWithoutBlocking.ts';

it('runs a waiting callback before the last row of a long page', async () => {
  const events = [];
  setImmediate(() => events.push('callback'));

  for await (const row of iterateWithoutBlocking(range(100))) {
    events.push(row);
  }

  expect(events).toEqual([...range(20), 'callback', ...range(20, 100)]);
});
