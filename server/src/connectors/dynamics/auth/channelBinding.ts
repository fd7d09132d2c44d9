import { createHash } from 'node:crypto';
import { hashCertificate } from './hashCertificate.ts';

const CHANNEL_BINDINGS_AV_ID = 10;
const AV_HEADER_BYTES = 4;

/** Adds the TLS channel binding, which IIS Extended Protection checks, to an NTLM `targetInfo`. */
export function addChannelBinding(
  targetInfo: Buffer,
  certificate: Buffer,
): Buffer {
  const applicationData = Buffer.concat([
    Buffer.from('tls-server-end-point:'),
    hashCertificate(certificate),
  ]);
  // A gss_channel_bindings_struct starts with four empty address fields and the data's length.
  const structHeader = Buffer.alloc(20);
  structHeader.writeUInt32LE(applicationData.length, 16);
  const value = createHash('md5')
    .update(structHeader)
    .update(applicationData)
    .digest();

  const pairHeader = Buffer.alloc(AV_HEADER_BYTES);
  pairHeader.writeUInt16LE(CHANNEL_BINDINGS_AV_ID, 0);
  pairHeader.writeUInt16LE(value.length, 2);
  // The last pair of `targetInfo` is its terminator.
  return Buffer.concat([
    targetInfo.subarray(0, -AV_HEADER_BYTES),
    pairHeader,
    value,
    targetInfo.subarray(-AV_HEADER_BYTES),
  ]);
}
