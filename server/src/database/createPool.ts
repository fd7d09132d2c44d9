import pg from 'pg';
import type { Logger } from 'pino';
import { enableKeepalives } from './enableKeepalives.ts';

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits `onConnect`, which @types/pg declares as void.
  const pool = new pg.Pool({ ...config, onConnect: enableKeepalives });
  // Without these listeners a dropped connection would end the process; the pool replaces it.
  // They stay attached after `pool.end()`, which resolves before the sockets have closed.
  pool.on('error', error => logger.warn(error));
  pool.on('connect', client => client.on('error', error => logger.warn(error)));
  return pool;
}
