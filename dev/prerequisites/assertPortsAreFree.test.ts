import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsAreFree } from './assertPortsAreFree.ts';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it('names the port that is in use', async () => {
  const { port } = server.address();

  await expect(assertPortsAreFree([port])).rejects.toThrow(
    `Port ${port} is in use`,
  );
});
