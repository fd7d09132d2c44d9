import { createTestDevice } from '../../dev/testing/createTestApp';
import { openDatabase } from './openDatabase';

const getCursor = async database =>
  (await database.query('SELECT cursor FROM account_state'))[0].cursor;

it('applies no migration when a new database is opened again', async () => {
  const { sqlite } = createTestDevice({});
  await (
    await openDatabase(sqlite)
  ).execute('UPDATE account_state SET cursor = 7');

  const database = await openDatabase(sqlite);

  expect(await database.query('SELECT cursor FROM account_state')).toEqual([
    { cursor: 7 },
  ]);
});

it('runs concurrent transactions one after another on the single connection', async () => {
  const database = await openDatabase(createTestDevice({}).sqlite);
  const incrementCursor = () =>
    database.runTransaction(async transaction =>
      transaction.execute('UPDATE account_state SET cursor = ?', [
        (await getCursor(transaction)) + 1,
      ]),
    );

  await Promise.all([incrementCursor(), incrementCursor(), incrementCursor()]);

  expect(await getCursor(database)).toBe(3);
});

it.each([
  ['keeps temporary data in memory', 'temp_store', { tempStore: 2 }],
  ['flushes every commit to disk', 'synchronous', { synchronous: 2 }],
])(
  "%s whatever the build's default",
  async (_description, pragmaName, expectedRow) => {
    const { sqlite } = createTestDevice({});
    const connection = await sqlite.openConnection();
    // The value 1 is the default of the phone's build: FILE and NORMAL.
    await connection.execute(`PRAGMA ${pragmaName} = 1`, []);

    const database = await openDatabase(sqlite);

    expect(await database.query(`PRAGMA ${pragmaName}`)).toEqual([expectedRow]);
  },
);
