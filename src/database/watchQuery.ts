import type { Unsubscribe } from '../types/Unsubscribe';
import type { Database, SqlReader } from './Database';
import { findTableNames } from './findTableNames';

interface QueryObserver<Data> {
  onResult(data: Data): void;
  onError(error: unknown): void;
}

/** Runs `query` now, and after each commit that changes a table which it has read. */
export function watchQuery<Data>(
  database: Database,
  query: (reader: SqlReader) => Promise<Data>,
  observer: QueryObserver<Data>,
): Unsubscribe {
  const readTableNames = new Set<string>();
  const reader: SqlReader = {
    query(sql, parameters) {
      findTableNames(sql).forEach(tableName => readTableNames.add(tableName));
      return database.query(sql, parameters);
    },
  };

  let latestRunId = 0;
  function runQuery(): void {
    const runId = ++latestRunId;
    query(reader).then(
      data => runId === latestRunId && observer.onResult(data),
      error => runId === latestRunId && observer.onError(error),
    );
  }

  const unsubscribe = database.subscribe(changedTableNames => {
    if (changedTableNames.some(tableName => readTableNames.has(tableName))) {
      runQuery();
    }
  });
  runQuery();

  return () => {
    // Discards the result of a run that is still in progress.
    latestRunId++;
    unsubscribe();
  };
}
