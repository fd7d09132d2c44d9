import { classifyEntraError } from './classifyEntraError.ts';

it.each([
  ['invalid_grant', 700082, 'needsReauth', 'Connect again'],
  ['invalid_grant', 65001, 'needsReauth', 'administrator to approve'],
  ['interaction_required', 50076, 'needsReauth', 'verify your identity'],
  ['invalid_grant', 90094, 'connection', 'administrator needs to approve'],
  ['invalid_grant', 53003, 'connection', 'Conditional Access'],
  ['invalid_resource', 500011, 'connection', 'no Dynamics 365 subscription'],
  ['invalid_client', 7000222, 'connection', 'Contact Afterdial support'],
  ['temporarily_unavailable', 90033, 'transient', 'Try again'],
])(
  'classifies %s with AADSTS%i as %s',
  (error, code, expectedKind, expectedText) => {
    expect(classifyEntraError({ error, error_codes: [code] })).toMatchObject({
      kind: expectedKind,
      message: expect.stringContaining(expectedText),
    });
  },
);

it('classifies a failure without an OAuth error as transient', () => {
  expect(classifyEntraError(null).kind).toBe('transient');
});
