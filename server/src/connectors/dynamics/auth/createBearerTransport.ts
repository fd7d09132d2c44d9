import { CrmError } from '../../CrmError.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import type {
  DynamicsRequest,
  DynamicsTransport,
} from '../DynamicsTransport.ts';

/** Adds an OAuth access token to the requests of `transport`, and renews a rejected token once. */
export function createBearerTransport(
  transport: DynamicsTransport,
  storedAccessToken: string,
  renewAccessToken: () => Promise<string>,
): DynamicsTransport {
  let accessToken = storedAccessToken;

  function sendWithToken(request: DynamicsRequest): Promise<JsonResponse> {
    return transport.sendRequest({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  return {
    serviceRoot: transport.serviceRoot,
    async sendRequest(request) {
      let response = await sendWithToken(request);
      // A server behind AD FS can answer an expired token with a redirect to its sign-in page.
      if (response.status === 401 || response.status === 302) {
        accessToken = await renewAccessToken();
        response = await sendWithToken(request);
      }
      if (response.status === 401) {
        throw new CrmError(
          'needsReauth',
          'Dynamics 365 didn’t accept your sign-in. Connect again, or ask your Dynamics 365 administrator to check your user.',
        );
      }
      return response;
    },
  };
}
