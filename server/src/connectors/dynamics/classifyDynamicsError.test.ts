import { classifyDynamicsError } from './classifyDynamicsError.ts';

function classifyError(status, error, headers = {}) {
  return classifyDynamicsError({
    status,
    headers: new Headers(headers),
    body: error && { error: { message: 'Discounts need approval.', ...error } },
  });
}

it.each([
  [400, '0x80040265', 'rejected'],
  [500, '0x80040265', 'rejected'],
  [500, '0x80040333', 'rejected'],
  [403, '0x80040220', 'rejected'],
  [412, '0x80060892', 'rejected'],
  [400, '', 'rejected'],
  [412, '0x80060882', 'stale'],
  [400, '0x80044151', 'transient'],
  [503, '', 'transient'],
  [403, '0x80040225', 'connection'],
  [403, '0x8004D24B', 'connection'],
  [503, '0x8004a113', 'connection'],
])(
  'classifies status %i with code "%s" as %s',
  (status, code, expectedKind) => {
    expect(classifyError(status, { code }).kind).toBe(expectedKind);
  },
);

it.each([200, 302, 403, 404, 502])(
  'classifies an HTML page with status %i as transient',
  status => {
    expect(classifyError(status, null).kind).toBe('transient');
  },
);

it('classifies an internal failure that arrives with status 400 as transient', () => {
  const error = classifyError(400, {
    code: '0x80097376',
    '@Microsoft.PowerApps.CDS.ErrorDetails.ApiExceptionHttpStatusCode': '500',
  });

  expect(error.kind).toBe('transient');
});

it("shows a plug-in's own message", () => {
  expect(classifyError(400, { code: '0x80040265' }).message).toBe(
    'Discounts need approval.',
  );
});

it.each([
  [{ 'Retry-After': '37' }, 37],
  [{ 'Retry-After': '999999' }, 3600],
  [{}, 60],
])(
  'pauses after status 429 with headers %j for %i seconds',
  (headers, retryAfterSec) => {
    expect(classifyError(429, null, headers)).toMatchObject({
      kind: 'rateLimited',
      retryAfterSec,
    });
  },
);
