import pg from 'pg';
import type { Logger } from 'pino';

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(config);
  // Without these listeners a dropped connection would end the process; the pool replaces it.
  // They stay attached after `pool.end()`, which resolves before the sockets have closed.
  pool.on('error', error => logger.warn(error));
  pool.on('connect', client => client.on('error', error => logger.warn(error)));
  return pool;
}
