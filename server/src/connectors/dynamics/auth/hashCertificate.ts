import { createHash } from 'node:crypto';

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
