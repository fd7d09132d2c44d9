import { Mutex } from 'es-toolkit';

/** Runs `work` after all work passed in earlier has ended. It is not reentrant. */
export type SerialRunner = <Result>(
  work: () => Promise<Result>,
) => Promise<Result>;

export function createSerialRunner(): SerialRunner {
  const mutex = new Mutex();
  return async work => {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
