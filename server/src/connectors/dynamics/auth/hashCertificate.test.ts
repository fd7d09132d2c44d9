import { X509Certificate } from 'node:crypto';
import { generateCertificate } from '../../../../../dev/crm/dynamics/auth/generateCertificate.ts';
import { hashCertificate } from './hashCertificate.ts';

it.each([
  ['sha1', 32],
  ['sha256', 32],
  ['sha384', 48],
  ['sha512', 64],
])(
  'hashes a certificate signed with %s to %i bytes',
  async (hashName, expectedLength) => {
    const { cert } = await generateCertificate(hashName);

    expect(hashCertificate(new X509Certificate(cert).raw)).toHaveLength(
      expectedLength,
    );
  },
);
