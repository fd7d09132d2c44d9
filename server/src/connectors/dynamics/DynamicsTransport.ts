import type { JsonResponse } from '../fetchJson.ts';

export interface DynamicsRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** An absolute URL below `serviceRoot`. */
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** Sends Web API requests to one organization as one user. */
export interface DynamicsTransport {
  /** Ends in a slash, such as "https://crm.example.com/Sales/api/data/v9.1/". */
  serviceRoot: string;
  /**
   * Authenticates and sends `request`. Throws a CrmError for a network or sign-in failure,
   * and returns the response for every status other than 401.
   */
  sendRequest(request: DynamicsRequest): Promise<JsonResponse>;
}
