import type { Sqlite } from '../../src/services/Sqlite';

/** SQLite in a worker, stored in the browser's private file system. Only one tab can open it. */
export function createBrowserSqlite(): Sqlite {
  let currentWorker: Worker | undefined;
  return {
    async openConnection() {
      currentWorker?.terminate();
      const worker = new Worker(
        new URL('./sqlite.worker.ts', import.meta.url),
        { type: 'module' },
      );
      currentWorker = worker;
      return {
        execute: (sql, parameters) =>
          new Promise((resolve, reject) => {
            const { port1, port2 } = new MessageChannel();
            port1.onmessage = ({
              data,
            }: MessageEvent<Record<string, unknown>[] | Error>) => {
              port1.close();
              return data instanceof Error ? reject(data) : resolve(data);
            };
            worker.postMessage({ sql, parameters }, [port2]);
          }),
      };
    },
  };
}
