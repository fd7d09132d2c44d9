import { delay } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export type Fault =
  /** The request takes effect, then the connection closes without a response. */
  | 'dropResponse'
  /** The connection closes before the request takes effect. */
  | 'dropRequest'
  | 'serverError'
  | 'htmlErrorPage'
  /** A maintenance or sign-in page with status 200. The request has no effect. */
  | 'htmlSuccessPage'
  | 'rateLimit';

export interface FaultInjector {
  /** Each request as "METHOD /path?query", oldest first. */
  requestLines: string[];
  latencyMs: number;
  /** Selects the fault of each request that no `failNext` pattern matches. */
  selectFault: (requestLine: string) => Fault | undefined;
  /** Injects `fault` into the next request whose line matches `linePattern`. */
  failNext(fault: Fault, linePattern?: RegExp): void;
}

type VendorResponses = Record<
  'serverError' | 'rateLimit',
  (reply: FastifyReply) => FastifyReply
>;

export function installFaultInjector(
  http: FastifyInstance,
  vendorResponses: VendorResponses,
): FaultInjector {
  const plannedFaults: { fault: Fault; linePattern: RegExp }[] = [];
  const requestsToDrop = new WeakSet<FastifyRequest>();
  const injector: FaultInjector = {
    requestLines: [],
    latencyMs: 0,
    selectFault: () => undefined,
    failNext: (fault, linePattern = /./) =>
      plannedFaults.push({ fault, linePattern }),
  };

  function takeFault(requestLine: string): Fault | undefined {
    const index = plannedFaults.findIndex(({ linePattern }) =>
      linePattern.test(requestLine),
    );
    return index >= 0
      ? plannedFaults.splice(index, 1)[0]?.fault
      : injector.selectFault(requestLine);
  }

  http.addHook('preValidation', async (request, reply) => {
    const requestLine = `${request.method} ${request.url}`;
    injector.requestLines.push(requestLine);
    if (injector.latencyMs > 0) {
      await delay(injector.latencyMs);
    }
    const fault = takeFault(requestLine);
    if (fault === 'dropResponse') {
      requestsToDrop.add(request);
    } else if (fault === 'dropRequest') {
      reply.hijack();
      request.socket.destroy();
    } else if (fault === 'htmlErrorPage' || fault === 'htmlSuccessPage') {
      await reply
        .status(fault === 'htmlErrorPage' ? 503 : 200)
        .type('text/html')
        .send('<html><body><h1>Down for maintenance</h1></body></html>');
    } else if (fault) {
      await vendorResponses[fault](reply);
    }
  });

  http.addHook('onSend', async request => {
    if (requestsToDrop.has(request)) {
      request.socket.destroy();
    }
  });

  return injector;
}
