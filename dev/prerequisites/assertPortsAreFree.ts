import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOSTS } from '../ports.ts';
import { PrerequisiteError } from './PrerequisiteError.ts';

async function assertPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new PrerequisiteError(
      `Port ${port} is in use, possibly by another "npm run dev". Stop that process; "lsof -i :${port}" shows its id.`,
      { cause },
    );
  }
  server.close();
}

export async function assertPortsAreFree(ports: number[]): Promise<void> {
  for (const host of LOOPBACK_HOSTS) {
    for (const port of ports) {
      await assertPortIsFree(host, port);
    }
  }
}
