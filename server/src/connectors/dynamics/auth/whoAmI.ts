import { z } from 'zod';
import { CrmError } from '../../CrmError.ts';
import type { CrmGrant } from '../../CrmProvider.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import { classifyDynamicsError } from '../classifyDynamicsError.ts';
import type { DynamicsRequest } from '../DynamicsTransport.ts';
import { ODATA_HEADERS } from '../odata.ts';

const whoAmISchema = z.object({ OrganizationId: z.guid(), UserId: z.guid() });

export function buildWhoAmIRequest(serviceRoot: string): DynamicsRequest {
  return {
    method: 'GET',
    url: `${serviceRoot}WhoAmI`,
    headers: ODATA_HEADERS,
  };
}

export function parseWhoAmIResponse(
  response: JsonResponse,
): Pick<CrmGrant, 'organizationId' | 'crmUserId'> {
  const isBlockedByGateway = response.status === 403 && response.body === null;
  if (response.status >= 400 && !isBlockedByGateway) {
    throw classifyDynamicsError(response);
  }
  const identity = whoAmISchema.safeParse(response.body).data;
  if (!identity) {
    throw new CrmError(
      'connection',
      'The server sent a web page instead of Dynamics 365 data. Ask your IT administrator to let Afterdial reach the Dynamics 365 Web API.',
    );
  }
  return {
    organizationId: identity.OrganizationId,
    crmUserId: identity.UserId,
  };
}
