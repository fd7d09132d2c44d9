import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type ServerOptions } from 'node:https';
import { z } from 'zod';
import type { NetworkPolicy } from '../../server/src/connectors/dynamics/auth/filteredHttps.ts';
import { generateCertificate } from '../crm/dynamics/auth/generateCertificate.ts';

interface HttpsStub {
  port: number;
  url: string;
  /** Allows the stub's address and trusts its certificate. */
  policy: NetworkPolicy;
  connectionCount: number;
  requests: IncomingMessage[];
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  close(): Promise<unknown>;
}

/** Starts an HTTPS server on loopback that answers 404 until a test replaces `handleRequest`. */
export async function startHttpsStub(
  options: ServerOptions = {},
): Promise<HttpsStub> {
  const tlsIdentity = await generateCertificate();
  const server = createServer(
    { ...tlsIdentity, ...options },
    (request, response) => {
      stub.requests.push(request);
      stub.handleRequest(request, response);
    },
  ).on('connection', () => stub.connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());

  const stub: HttpsStub = {
    port,
    url: `https://127.0.0.1:${port}`,
    policy: {
      allowedPrivateAddresses: ['127.0.0.1'],
      rootCertificates: [tlsIdentity.cert],
    },
    connectionCount: 0,
    requests: [],
    handleRequest: (_request, response) => response.writeHead(404).end(),
    close: () => once(server.close(), 'close'),
  };
  return stub;
}
