import type { OnPremisesLogin } from '@afterdial/contracts';
import { z } from 'zod';
import { CrmError } from '../../CrmError.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import { sendFilteredRequest, type NetworkPolicy } from './filteredHttps.ts';
import { ClientIdError, RejectedLogonError } from './signInErrors.ts';

const tokenResponseSchema = z.object({
  access_token: z.string().regex(/^[\w.~+/=-]+$/),
});
const tokenErrorSchema = z.object({ error: z.string() });

function classifyAdfsError({ status, body }: JsonResponse): CrmError {
  switch (tokenErrorSchema.safeParse(body).data?.error) {
    case 'invalid_client':
      return new ClientIdError(
        'AD FS doesn’t know this client ID. Check it with your IT administrator.',
      );
    case 'unauthorized_client':
    case 'invalid_resource':
    case 'invalid_scope':
      return new CrmError(
        'connection',
        'AD FS doesn’t let Afterdial use this Dynamics 365 server. Your IT administrator can grant the permission.',
      );
    case 'unsupported_grant_type':
      return new CrmError(
        'connection',
        'This version of AD FS doesn’t let apps sign in with a password. Your IT administrator needs to upgrade it.',
      );
    case 'interaction_required':
      return new CrmError(
        'needsReauth',
        'AD FS asks for a second sign-in step, which Afterdial can’t show. Your IT administrator can exempt Afterdial.',
      );
    default:
      // An unknown refusal may have counted as a failed logon, so it is not retried either.
      return status === 400 || status === 401
        ? new RejectedLogonError()
        : new CrmError(
            'transient',
            'Your company’s sign-in server (AD FS) is unavailable. If this continues, ask your IT administrator.',
          );
  }
}

/** Returns an access token from the OAuth password grant, which is one Windows logon. */
export async function requestAdfsToken(
  policy: NetworkPolicy,
  { tokenUrl, resource }: { tokenUrl: string; resource: string },
  { clientId, domain, username, password }: OnPremisesLogin,
): Promise<string> {
  if (clientId === '') {
    throw new ClientIdError(
      'This server signs in through AD FS. Enter the client ID that your IT administrator registered for Afterdial.',
    );
  }
  const response = await sendFilteredRequest(policy, {
    method: 'POST',
    url: tokenUrl,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({
      grant_type: 'password',
      client_id: clientId,
      resource,
      scope: 'openid',
      username: domain === '' ? username : `${domain}\\${username}`,
      password,
    }).toString(),
  });
  const tokens = tokenResponseSchema.safeParse(response.body).data;
  if (!tokens) {
    throw classifyAdfsError(response);
  }
  return tokens.access_token;
}
