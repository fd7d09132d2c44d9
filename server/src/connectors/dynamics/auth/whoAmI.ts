import { z } from 'zod';
import { CrmError } from '../../CrmError.ts';
import type { CrmGrant } from '../../CrmProvider.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import { classifyDynamicsError } from '../classifyDynamicsError.ts';
import type { DynamicsRequest } from '../DynamicsTransport.ts';

const whoAmISchema = z.object({ OrganizationId: z.guid(), UserId: z.guid() });

export function buildWhoAmIRequest(serviceRoot: string): DynamicsRequest {
  return {
    method: 'GET',
    url: `${serviceRoot}WhoAmI`,
    headers: {
      Accept: 'application/json',
      'OData-Version': '4.0',
      'OData-MaxVersion': '4.0',
    },
  };
}

export function parseWhoAmIResponse(
  response: JsonResponse,
): Pick<CrmGrant, 'organizationId' | 'crmUserId'> {
  if (response.status >= 400) {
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
