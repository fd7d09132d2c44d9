import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/services/Sqlite';
import { executeWasmSql } from '../device/executeWasmSql';

// SQLite warns at start that its default OPFS driver is unavailable. The pool driver replaces it.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const openedDatabase = initializeSqlite()
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({}))
  .then(pool => new pool.OpfsSAHPoolDb('/afterdial.sqlite'));

addEventListener(
  'message',
  ({
    data,
    ports: [replyPort],
  }: MessageEvent<{ sql: string; parameters: SqlValue[] }>) => {
    openedDatabase
      .then(database =>
        replyPort?.postMessage(
          executeWasmSql(database, data.sql, data.parameters),
        ),
      )
      .catch((error: Error) =>
        replyPort?.postMessage(new Error(error.message)),
      );
  },
);
