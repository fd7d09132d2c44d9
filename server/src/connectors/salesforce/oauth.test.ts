import { buildAuthorizationUrl } from './oauth.ts';

const app = {
  clientId: 'client-id',
  clientSecret: 'client-secret',
  getBaseUrl: host => `https://${host}`,
};

it.each([
  [null, 'https://login.salesforce.com'],
  ['test.salesforce.com', 'https://test.salesforce.com'],
  ['acme.my.salesforce.com', 'https://acme.my.salesforce.com'],
])('signs in with loginHost %s at %s', (loginHost, expectedOrigin) => {
  const url = buildAuthorizationUrl(app, {
    loginHost,
    redirectUri: 'https://api.afterdial.example/crm/callback',
    state: 'state',
    codeChallenge: 'challenge',
  });

  expect(new URL(url).origin).toBe(expectedOrigin);
});
