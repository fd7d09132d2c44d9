import { createHash } from 'node:crypto';

const CHANNEL_BINDINGS_AV_ID = 10;
const AV_HEADER_BYTES = 4;

/** The DER object identifiers of the RSA and ECDSA signatures whose hash is not SHA-256 or weaker. */
const HASH_NAMES_BY_SIGNATURE_OID = {
  '06092a864886f70d01010c': 'sha384',
  '06092a864886f70d01010d': 'sha512',
  '06082a8648ce3d040303': 'sha384',
  '06082a8648ce3d040304': 'sha512',
};

/** RFC 5929, section 4.1. Node 20 does not expose a certificate's signature algorithm. */
export function hashCertificate(certificate: Buffer): Buffer {
  const [, hashName = 'sha256'] =
    Object.entries(HASH_NAMES_BY_SIGNATURE_OID).find(([oid]) =>
      certificate.includes(Buffer.from(oid, 'hex')),
    ) ?? [];
  return createHash(hashName).update(certificate).digest();
}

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
