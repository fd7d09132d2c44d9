import {
  classifyApiError,
  classifyTokenError,
} from './classifySalesforceError.ts';

it.each([
  [401, 'INVALID_SESSION_ID', 'needsReauth'],
  [403, 'REQUEST_LIMIT_EXCEEDED', 'rateLimited'],
  [403, 'API_DISABLED_FOR_ORG', 'connection'],
  [403, 'INSUFFICIENT_ACCESS_OR_READONLY', 'rejected'],
  [400, 'UNABLE_TO_LOCK_ROW', 'transient'],
  [400, 'STRING_TOO_LONG', 'rejected'],
  [412, 'PRECONDITION_FAILED', 'stale'],
  [503, 'SERVER_UNAVAILABLE', 'transient'],
])('classifies %i %s as %s', (status, errorCode, expectedKind) => {
  expect(classifyApiError(status, [{ errorCode, message: '' }]).kind).toBe(
    expectedKind,
  );
});

it.each([502, 504])(
  'treats the outcome of a request as unknown after status %i',
  status => {
    expect(classifyApiError(status, null).kind).toBe('unanswered');
  },
);

it.each([
  ['TotalRequests Limit exceeded.', 900],
  ['ConcurrentRequests Limit exceeded.', 20],
])('pauses after "%s" for %i seconds', (message, expectedSec) => {
  expect(
    classifyApiError(403, [{ errorCode: 'REQUEST_LIMIT_EXCEEDED', message }])
      .retryAfterSec,
  ).toBe(expectedSec);
});

it('reports every validation rule that a record breaks', () => {
  const errorCode = 'FIELD_CUSTOM_VALIDATION_EXCEPTION';

  const error = classifyApiError(400, [
    { errorCode, message: 'Enter a title.' },
    { errorCode, message: 'Enter a phone number.' },
  ]);

  expect(error.message).toBe('Enter a title. Enter a phone number.');
});

it.each([
  ['invalid_grant', 'expired access/refresh token', 'needsReauth'],
  ['invalid_grant', 'Token request is already being processed', 'transient'],
  ['invalid_client', 'invalid client credentials', 'connection'],
])(
  'classifies the token error %s "%s" as %s',
  (error, description, expectedKind) => {
    expect(
      classifyTokenError(400, { error, error_description: description }).kind,
    ).toBe(expectedKind);
  },
);
