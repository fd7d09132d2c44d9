import { readConfig } from './readConfig.ts';

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'ENCRYPTION_KEY',
  'SMTP_URL',
  'MAIL_FROM',
  'APPLE_PRIVATE_KEY_FILE',
  'GOOGLE_SERVICE_ACCOUNT_FILE',
])('names the missing variable %s', variableName => {
  expect(() => readConfig({})).toThrow(`${variableName} is missing`);
});

it('states the requirement that an invalid variable breaks', () => {
  expect(() =>
    readConfig({ DATABASE_URL: 'mysql://localhost/afterdial' }),
  ).toThrow('DATABASE_URL must be a URL that starts with postgres://');
});

it('refuses a key file that does not exist', () => {
  expect(() => readConfig({ APPLE_PRIVATE_KEY_FILE: 'missing.p8' })).toThrow(
    'APPLE_PRIVATE_KEY_FILE must be the path of an existing file',
  );
});

it('refuses a host name among the allowed private addresses', () => {
  expect(() =>
    readConfig({ ALLOWED_PRIVATE_ADDRESSES: '10.0.0.0/8, crm.local' }),
  ).toThrow('ALLOWED_PRIVATE_ADDRESSES must be IP addresses or CIDR ranges');
});

it('does not repeat an invalid value, which may be a secret', () => {
  expect(() => readConfig({ ENCRYPTION_KEY: 'too-short' })).not.toThrow(
    'too-short',
  );
});
