import { attempt, noop } from 'es-toolkit';
import { ntlm, type Type2Message } from 'httpntlm';
import { CrmError } from '../../CrmError.ts';
import type { JsonResponse } from '../../fetchJson.ts';
import { classifyDynamicsError } from '../classifyDynamicsError.ts';
import type { DynamicsRequest } from '../DynamicsTransport.ts';
import { addChannelBinding } from './channelBinding.ts';
import {
  runOnFilteredConnection,
  type NetworkPolicy,
} from './filteredHttps.ts';
import { RejectedLogonError } from './signInErrors.ts';

const EXTENDED_SECURITY_FLAG = 0x00080000;

interface NtlmAccount {
  /** The HTTP authentication scheme that carries the NTLM messages. */
  scheme: 'NTLM' | 'Negotiate';
  domain: string;
  username: string;
  password: string;
}

function parseChallenge(
  { status, headers }: JsonResponse,
  scheme: string,
): Required<Type2Message> {
  // Such a response comes from IIS or a gateway, so its body says nothing about the requested record.
  if (status !== 401) {
    throw classifyDynamicsError({ status, headers, body: null });
  }
  const header =
    headers
      .get('WWW-Authenticate')
      ?.split(/,\s*/)
      .find(value => value.startsWith(`${scheme} `)) ?? '';
  const [, challenge] = attempt(() =>
    ntlm.parseType2Message(header, noop, { auth_scheme: scheme }),
  );
  // httpntlm answers with NTLMv1, which exposes the password hash, when either of these is missing.
  if (
    !challenge?.targetInfo ||
    // eslint-disable-next-line no-bitwise
    !(challenge.negotiateFlags & EXTENDED_SECURITY_FLAG)
  ) {
    throw new CrmError(
      'connection',
      'The server doesn’t offer Windows sign-in with NTLMv2. Ask your IT administrator to enable it or AD FS, then connect again.',
    );
  }
  return { ...challenge, targetInfo: challenge.targetInfo };
}

/** Sends `request` with one NTLMv2 logon. A wrong password costs exactly one failed logon. */
export function sendNtlmRequest(
  policy: NetworkPolicy,
  { scheme, domain, username, password }: NtlmAccount,
  request: DynamicsRequest,
): Promise<JsonResponse> {
  const options = { auth_scheme: scheme, domain, username, password };
  return runOnFilteredConnection(policy, async sendRequest => {
    const challengeResponse = await sendRequest({
      method: request.method,
      url: request.url,
      headers: { Authorization: ntlm.createType1Message(options) },
    });
    const challenge = parseChallenge(challengeResponse, scheme);
    const targetInfo = addChannelBinding(
      challenge.targetInfo,
      challengeResponse.certificate,
    );
    const response = await sendRequest({
      ...request,
      headers: {
        ...request.headers,
        Authorization: ntlm.createType3Message(
          { ...challenge, targetInfo },
          options,
        ),
      },
    });
    if (response.status !== 401) {
      return response;
    }
    // A challenge is valid only on its own connection, so the password was not checked.
    if (!response.isConnectionReused) {
      throw new CrmError(
        'transient',
        'The server closed the connection during sign-in. If this continues, ask your IT administrator to enable HTTP keep-alive.',
      );
    }
    throw new RejectedLogonError();
  });
}
