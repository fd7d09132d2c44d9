import {
  createHash,
  createHmac,
  randomBytes,
  X509Certificate,
} from 'node:crypto';
import type { Socket } from 'node:net';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ntlm } from 'httpntlm';
import {
  DOMAIN_NAME,
  recordLogon,
  type WindowsDomain,
} from './WindowsDomain.ts';

// Offsets and flags are those of [MS-NLMP], section 2.2.
const MESSAGE_TYPE_OFFSET = 8;
const FIELD_OFFSETS = { ntResponse: 20, domain: 28, username: 36 };
const CHALLENGE_HEADER_BYTES = 48;
const PROOF_BYTES = 16;
/** Unicode, NTLM, extended session security and target info. */
const CHALLENGE_FLAGS = 0x00880201;

function buildAvPair(id: number, value: Buffer): Buffer {
  return Buffer.concat([Buffer.of(id, 0, value.length, 0), value]);
}

function buildChallengeMessage(serverChallenge: Buffer): Buffer {
  const targetInfo = Buffer.concat([
    buildAvPair(2, Buffer.from(DOMAIN_NAME, 'utf16le')),
    buildAvPair(0, Buffer.of()),
  ]);
  const header = Buffer.alloc(CHALLENGE_HEADER_BYTES);
  header.write('NTLMSSP');
  header.writeUInt32LE(2, MESSAGE_TYPE_OFFSET);
  header.writeUInt32LE(CHALLENGE_FLAGS, 20);
  serverChallenge.copy(header, 24);
  header.writeUInt16LE(targetInfo.length, 40);
  header.writeUInt16LE(targetInfo.length, 42);
  header.writeUInt32LE(CHALLENGE_HEADER_BYTES, 44);
  return Buffer.concat([header, targetInfo]);
}

function buildChannelBindingPair(certificatePem: string): Buffer {
  const { fingerprint256 } = new X509Certificate(certificatePem);
  const applicationData = Buffer.concat([
    Buffer.from('tls-server-end-point:'),
    Buffer.from(fingerprint256.replaceAll(':', ''), 'hex'),
  ]);
  const hash = createHash('md5')
    .update(Buffer.alloc(16))
    .update(Buffer.of(applicationData.length, 0, 0, 0))
    .update(applicationData);
  return buildAvPair(10, hash.digest());
}

function readField(message: Buffer, name: keyof typeof FIELD_OFFSETS): Buffer {
  const start = message.readUInt32LE(FIELD_OFFSETS[name] + 4);
  return message.subarray(
    start,
    start + message.readUInt16LE(FIELD_OFFSETS[name]),
  );
}

/** Returns a hook that accepts only NTLMv2 with a channel binding, as IIS with Extended Protection does. */
export function createNtlmAuthenticator(
  domain: WindowsDomain,
  certificatePem: string,
): (
  request: FastifyRequest,
  reply: FastifyReply,
  scheme: string,
) => Promise<void> {
  const challengesBySocket = new WeakMap<Socket, Buffer>();
  const channelBindingPair = buildChannelBindingPair(certificatePem);

  function verifyLogon(message: Buffer, serverChallenge: Buffer): boolean {
    const domainName = readField(message, 'domain').toString('utf16le');
    const username = readField(message, 'username').toString('utf16le');
    const ntResponse = readField(message, 'ntResponse');
    const clientChallenge = ntResponse.subarray(PROOF_BYTES);
    const key = createHmac(
      'md5',
      ntlm.create_NT_hashed_password(domain.password),
    )
      .update(username.toUpperCase() + domainName, 'utf16le')
      .digest();
    const expectedProof = createHmac('md5', key)
      .update(serverChallenge)
      .update(clientChallenge)
      .digest();
    return recordLogon(
      domain,
      domainName === '' ? username : `${domainName}\\${username}`,
      expectedProof.equals(ntResponse.subarray(0, PROOF_BYTES)) &&
        clientChallenge.includes(channelBindingPair),
    );
  }

  return async ({ headers, socket }, reply, scheme) => {
    const [requestScheme, token = ''] = headers.authorization?.split(' ') ?? [];
    const message = Buffer.from(
      requestScheme === scheme ? token : '',
      'base64',
    );
    const messageType = message[MESSAGE_TYPE_OFFSET];
    const serverChallenge = challengesBySocket.get(socket);
    challengesBySocket.delete(socket);

    if (messageType === 1) {
      const newChallenge = randomBytes(8);
      challengesBySocket.set(socket, newChallenge);
      const challengeToken =
        buildChallengeMessage(newChallenge).toString('base64');
      await reply
        .status(401)
        .header('WWW-Authenticate', `${scheme} ${challengeToken}`)
        .send();
    } else if (
      messageType !== 3 ||
      !serverChallenge ||
      !verifyLogon(message, serverChallenge)
    ) {
      await reply.status(401).header('WWW-Authenticate', scheme).send();
    }
  };
}
