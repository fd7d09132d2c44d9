import assert from 'node:assert';
import type { IncomingMessage } from 'node:http';
import { request as createHttpsRequest, type Agent } from 'node:https';
import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import { attempt } from 'es-toolkit';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { CrmError } from '../../CrmError.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import type { DynamicsRequest } from '../DynamicsTransport.ts';

// Users and their servers choose the URLs that this file requests. It uses node:https because
// `fetch` ignores agents, and the agent is what checks each resolved address.

const CONNECT_TIMEOUT_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 60_000;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;

/** What the operator permits for on-premises servers and their AD FS. */
export interface NetworkPolicy {
  /** Addresses and CIDR ranges that may be reached although they are not public. */
  allowedPrivateAddresses: string[];
  /** Certificates in PEM that replace Node's trusted roots. */
  rootCertificates?: string[];
}

interface HttpsResponse extends JsonResponse {
  /** The server's certificate in DER. */
  certificate: Buffer;
  /** True when the request used the connection of the agent's previous request. */
  isConnectionReused: boolean;
}

type SendRequest = (request: DynamicsRequest) => Promise<HttpsResponse>;

function classifyNetworkError(error: unknown, socket: Socket | null): CrmError {
  // request-filtering-agent's errors have no code.
  if (String(error).includes('is not allowed. Because')) {
    return new CrmError(
      'connection',
      'This address is on a private network that Afterdial may not reach. Ask your IT administrator for the public address, or ask Afterdial support to allow this one.',
    );
  }
  if (socket instanceof TLSSocket && socket.authorizationError) {
    return new CrmError(
      'connection',
      'The server’s certificate is untrusted, expired or for another address. Your IT administrator can replace it, or send your company’s root certificate to Afterdial support.',
    );
  }
  if (socket instanceof TLSSocket && socket.authorized) {
    return new CrmError(
      'unanswered',
      'Dynamics 365 didn’t respond. If this continues, ask your IT administrator to check the server.',
    );
  }
  if (String(error).includes('SSL routines')) {
    return new CrmError(
      'connection',
      'The server doesn’t offer https with TLS 1.2 or later at this address. Your IT administrator can enable it.',
    );
  }
  return new CrmError(
    'transient',
    'The server couldn’t be reached. Check its address, or ask your IT administrator whether it can be reached from the internet.',
  );
}

async function readResponse(message: IncomingMessage): Promise<JsonResponse> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  const stream: AsyncIterable<Buffer> = message;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new CrmError(
        'transient',
        'The server sent more data than Afterdial accepts. Contact Afterdial support.',
      );
    }
    chunks.push(chunk);
  }
  const headers = new Headers();
  for (const [name, values = []] of Object.entries(message.headersDistinct)) {
    headers.set(name, values.join(', '));
  }
  const text = new TextDecoder().decode(Buffer.concat(chunks));
  const [, body] = attempt((): unknown => JSON.parse(text));
  return { status: message.statusCode ?? 0, headers, body };
}

async function sendThroughAgent(
  agent: Agent,
  { method, url, headers, body }: DynamicsRequest,
): Promise<HttpsResponse> {
  if (URL.parse(url)?.protocol !== 'https:') {
    throw new CrmError(
      'connection',
      'The address of the server or of its AD FS isn’t a valid https address. Ask your IT administrator for the right one.',
    );
  }
  const request = createHttpsRequest(url, {
    agent,
    method,
    headers,
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    timeout: CONNECT_TIMEOUT_MS,
  });
  // Node replaces the `timeout` option with this value once the socket has connected.
  request.setTimeout(RESPONSE_TIMEOUT_MS, () => request.destroy());
  try {
    const message = await new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(body);
    });
    const { socket } = message;
    assert(socket instanceof TLSSocket);
    return {
      certificate: socket.getPeerCertificate().raw,
      isConnectionReused: request.reusedSocket,
      ...(await readResponse(message)),
    };
  } catch (error) {
    throw error instanceof CrmError
      ? error
      : classifyNetworkError(error, request.socket);
  }
}

/**
 * Gives `sendRequests` a connection that nothing else uses, because NTLM authenticates the
 * connection and not the request. No redirect is followed.
 */
export async function runOnFilteredConnection(
  policy: NetworkPolicy,
  sendRequests: (sendRequest: SendRequest) => Promise<JsonResponse>,
): Promise<JsonResponse> {
  const agent = new RequestFilteringHttpsAgent({
    allowIPAddressList: policy.allowedPrivateAddresses,
    ca: policy.rootCertificates,
    // Takes precedence over NODE_TLS_REJECT_UNAUTHORIZED.
    rejectUnauthorized: true,
    keepAlive: true,
    maxSockets: 1,
    // A resumed TLS session does not report the certificate.
    maxCachedSessions: 0,
  });
  try {
    return await sendRequests(request => sendThroughAgent(agent, request));
  } finally {
    agent.destroy();
  }
}

export function sendFilteredRequest(
  policy: NetworkPolicy,
  request: DynamicsRequest,
): Promise<JsonResponse> {
  return runOnFilteredConnection(policy, sendRequest => sendRequest(request));
}
