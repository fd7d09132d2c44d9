import type pg from 'pg';

/** Makes PostgreSQL release the locks of `client` one minute after its host has lost power, not two hours. */
export async function enableKeepalives(client: pg.ClientBase): Promise<void> {
  await client.query(
    'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3',
  );
}
