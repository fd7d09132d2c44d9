import { z } from 'zod';
import { CrmError } from '../CrmError.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { fetchJson, type JsonResponse } from '../fetchJson.ts';
import { classifyApiError } from './classifySalesforceError.ts';
import {
  credentialsSchema,
  refreshTokens,
  type SalesforceApp,
} from './oauth.ts';

export const API_ROOT = '/services/data/v66.0';

interface RestRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

const subresponseSchema = z.object({
  referenceId: z.string(),
  httpStatusCode: z.number(),
  body: z.unknown(),
});
type Subresponse = z.infer<typeof subresponseSchema>;
const compositeResponseSchema = z.object({
  compositeResponse: z.array(subresponseSchema),
});

export interface RestClient {
  /** Refreshes an expired access token once. Throws a CrmError for any other status than 2xx. */
  sendRequest(request: RestRequest): Promise<JsonResponse>;
  /** Sends GET requests, keyed by reference id, as one call against the organization's API quota. */
  fetchComposite(
    pathsByReferenceId: Record<string, string>,
  ): Promise<{ subresponses: Subresponse[]; crmTime: Date }>;
}

export function getSubresponseBody({
  httpStatusCode,
  body,
}: Subresponse): unknown {
  if (httpStatusCode !== 200) {
    throw classifyApiError(httpStatusCode, body);
  }
  return body;
}

export function createRestClient(
  app: SalesforceApp,
  context: CrmConnectorContext,
): RestClient {
  let credentials = credentialsSchema.parse(context.credentials);

  function fetchOnce({
    method,
    path,
    body,
    headers,
  }: RestRequest): Promise<JsonResponse> {
    return fetchJson('Salesforce', app.getBaseUrl(credentials.apiHost) + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${credentials.accessToken}`,
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
  }

  async function sendRequest(request: RestRequest): Promise<JsonResponse> {
    let response = await fetchOnce(request);
    // 420 means that the organization has moved, and a refresh returns its new host.
    if (response.status === 401 || response.status === 420) {
      credentials = await refreshTokens(app, credentials);
      await context.saveCredentials(credentials);
      response = await fetchOnce(request);
    }
    if (response.status >= 300) {
      throw classifyApiError(response.status, response.body);
    }
    if (response.status !== 204 && response.body === null) {
      throw new CrmError(
        'unanswered',
        'Salesforce answered with a web page instead of data.',
      );
    }
    return response;
  }

  return {
    sendRequest,
    async fetchComposite(pathsByReferenceId) {
      const compositeRequest = Object.entries(pathsByReferenceId).map(
        ([referenceId, url]) => ({ method: 'GET', url, referenceId }),
      );
      const { body, headers } = await sendRequest({
        method: 'POST',
        path: `${API_ROOT}/composite`,
        body: { compositeRequest },
      });
      return {
        subresponses: compositeResponseSchema.parse(body).compositeResponse,
        crmTime: new Date(headers.get('Date') ?? context.getNow()),
      };
    },
  };
}
