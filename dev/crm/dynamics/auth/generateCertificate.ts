import { generate } from 'selfsigned';

/** In PEM, under the names of Node's TLS options. */
export interface TlsIdentity {
  cert: string;
  key: string;
}

/** Generates a self-signed certificate for 127.0.0.1. An EC key takes only milliseconds. */
export async function generateCertificate(
  hashName = 'sha256',
): Promise<TlsIdentity> {
  const result = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: hashName,
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
  return { cert: result.cert, key: result.private };
}
