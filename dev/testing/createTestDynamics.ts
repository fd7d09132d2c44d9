import { attempt } from 'es-toolkit';
import Fastify from 'fastify';
import type { CrmConnector } from '../../server/src/connectors/CrmConnector.ts';
import { CrmError } from '../../server/src/connectors/CrmError.ts';
import { createDynamicsConnector } from '../../server/src/connectors/dynamics/createDynamicsConnector.ts';
import type { DynamicsRequest } from '../../server/src/connectors/dynamics/DynamicsTransport.ts';
import type { JsonResponse } from '../../server/src/connectors/fetchJson.ts';
import { createLogger } from '../../server/src/http/createLogger.ts';
import { createFakeDataverse } from '../crm/dynamics/createFakeDataverse.ts';

const SERVICE_ROOT_PATH = '/Sales/api/data/v9.1/';

interface TestDynamics {
  dataverse: ReturnType<typeof createFakeDataverse>;
  connector: CrmConnector;
  /** Returns another connector, which shares only the saved metadata with `connector`. */
  createConnector(): CrmConnector;
  requests: DynamicsRequest[];
  advanceClock(durationMs: number): void;
  /** Runs after each request has taken effect. It can replace the response or throw. */
  interceptResponse: (
    response: JsonResponse,
    request: DynamicsRequest,
  ) => JsonResponse;
  /** Lets the write with this number, counted from 1 and from now, take effect without a response. */
  dropWriteResponse(writeNumber: number): void;
}

/** Connects the Dynamics connector to a fake on-premises Dataverse in this process, with no sign-in. */
export function createTestDynamics(): TestDynamics {
  let clockOffsetMs = 0;
  let metadata: object | null = null;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);
  const dataverse = createFakeDataverse({ getNow, edition: 'onPremises' });
  const http = Fastify();
  dataverse.registerRoutes(http, SERVICE_ROOT_PATH);

  async function sendRequest(request: DynamicsRequest): Promise<JsonResponse> {
    testDynamics.requests.push(request);
    const response = await http.inject(request);
    const [, body] = attempt(() => response.json<unknown>());
    return testDynamics.interceptResponse(
      {
        status: response.statusCode,
        headers: new Headers({ Date: String(response.headers.date) }),
        body,
      },
      request,
    );
  }

  function createConnector(): CrmConnector {
    return createDynamicsConnector(
      {
        serviceRoot: `https://crm.example.com${SERVICE_ROOT_PATH}`,
        sendRequest,
      },
      {
        instanceUrl: 'https://crm.example.com/Sales',
        organizationId: dataverse.state.organizationId,
        crmUserId: dataverse.state.userId,
        credentials: null,
        metadata,
        regionCode: 'US',
        timeZone: dataverse.state.timeZone,
        logger: createLogger('error'),
        getNow,
        saveCredentials: () => Promise.resolve(),
        async saveMetadata(newMetadata) {
          metadata = newMetadata;
        },
      },
    );
  }

  const testDynamics: TestDynamics = {
    dataverse,
    connector: createConnector(),
    createConnector,
    requests: [],
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    interceptResponse: response => response,
    dropWriteResponse(writeNumber) {
      let writeCount = 0;
      testDynamics.interceptResponse = (response, { method }) => {
        if (method !== 'GET' && ++writeCount === writeNumber) {
          throw new CrmError('unanswered', 'Dynamics 365 didn’t respond.');
        }
        return response;
      };
    },
  };
  return testDynamics;
}
