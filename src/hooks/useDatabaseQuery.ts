import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SqlReader } from '../database/Database';
import { watchQuery } from '../database/watchQuery';
import { useDependencies } from './useDependencies';

export interface QueryResult<Data> {
  /** Undefined until the first result. The previous result stays while a new one loads. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs `query(database, ...queryArguments)`, and again whenever a table that it read changes.
 * Arguments are compared as JSON.
 */
export function useDatabaseQuery<Arguments extends unknown[], Data>(
  query: (database: SqlReader, ...queryArguments: Arguments) => Promise<Data>,
  ...queryArguments: Arguments
): QueryResult<Data> {
  const { database, reportError } = useDependencies();
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const runQuery = useEffectEvent((reader: SqlReader) =>
    query(reader, ...queryArguments),
  );
  const argumentsKey = JSON.stringify(queryArguments);

  useEffect(
    () =>
      watchQuery(database, reader => runQuery(reader), {
        onResult(newData) {
          setData(oldData => (isEqual(oldData, newData) ? oldData : newData));
          setHasFailed(false);
        },
        onError(error) {
          reportError(error);
          setHasFailed(true);
        },
      }),
    [database, reportError, argumentsKey, retryCount],
  );

  return { data, hasFailed, retry: () => setRetryCount(count => count + 1) };
}
