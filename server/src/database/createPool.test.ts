import { createTemporaryDatabase } from '../../../dev/prerequisites/postgres.ts';
import { createLogger } from '../http/createLogger.ts';
import { createPool } from './createPool.ts';

let temporaryDatabase;
let pool;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  pool = createPool(
    { connectionString: temporaryDatabase.url },
    createLogger('error'),
  );
});
afterAll(async () => {
  await pool.end();
  await temporaryDatabase.drop();
});

it('sets the TCP keepalive time for a new connection', async () => {
  const { rows } = await pool.query(
    "select source from pg_settings where name = 'tcp_keepalives_idle'",
  );

  expect(rows).toEqual([{ source: 'session' }]);
});
