import { CrmError } from '../../CrmError.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import { classifyDynamicsError } from '../classifyDynamicsError.ts';
import { sendFilteredRequest, type NetworkPolicy } from './filteredHttps.ts';
import { buildWhoAmIRequest } from './whoAmI.ts';

type Authentication =
  | { scheme: 'NTLM' | 'Negotiate' }
  | { scheme: 'Bearer'; tokenUrl: string; resource: string };

/** Recognizes the answer for an API version or an organization that the server does not have. */
export function isUnknownServiceRoot(response: JsonResponse): boolean {
  return (
    [404, 500, 501].includes(response.status) &&
    classifyDynamicsError(response).kind !== 'connection'
  );
}

/** Dynamics does not quote the values, which parsers of this header require for a URL. */
function findParameter(header: string, name: string): string | undefined {
  return new RegExp(`\\b${name}="?([^\\s",]+)`, 'i').exec(header)?.[1];
}

function parseAuthentication(
  { headers }: JsonResponse,
  serviceRoot: string,
): Authentication | null {
  const header = headers.get('WWW-Authenticate') ?? '';
  const adfsUrl =
    findParameter(header, 'authorization_uri') ??
    findParameter(header, 'redirect_uri');
  const tokenUrl = URL.parse('/adfs/oauth2/token', adfsUrl);
  // A server behind AD FS can list the Windows schemes too, but does not accept them.
  if (tokenUrl) {
    return {
      scheme: 'Bearer',
      tokenUrl: tokenUrl.href,
      resource:
        findParameter(header, 'resource_id') ?? new URL('/', serviceRoot).href,
    };
  }
  if (/\bNTLM\b/i.test(header)) {
    return { scheme: 'NTLM' };
  }
  return /\bNegotiate\b/i.test(header) ? { scheme: 'Negotiate' } : null;
}

/**
 * Finds out how the server authenticates. It sends no credentials, so it costs no logon.
 * Returns null when the server has nothing at `serviceRoot`.
 */
export async function detectAuthentication(
  policy: NetworkPolicy,
  serviceRoot: string,
): Promise<Authentication | null> {
  const request = buildWhoAmIRequest(serviceRoot);
  let response = await sendFilteredRequest(policy, request);
  if (response.status < 400) {
    // A server that sends browsers to a sign-in page names its AD FS only to OAuth clients.
    response = await sendFilteredRequest(policy, {
      ...request,
      headers: { ...request.headers, Authorization: 'Bearer' },
    });
  }
  const authentication = parseAuthentication(response, serviceRoot);
  if (authentication || isUnknownServiceRoot(response)) {
    return authentication;
  }
  if (response.status < 400) {
    throw new CrmError(
      'connection',
      'This address leads to a web page, not to Dynamics 365 data. Check the address. If your company uses AD FS, your IT administrator needs to enable OAuth for Dynamics 365.',
    );
  }
  if (response.status >= 500) {
    throw new CrmError(
      'transient',
      'The server is unavailable. Try again later, or ask your IT administrator to check it.',
    );
  }
  throw new CrmError(
    'connection',
    'The server offers neither Windows sign-in nor AD FS to Afterdial. Your IT administrator can enable one of them.',
  );
}
