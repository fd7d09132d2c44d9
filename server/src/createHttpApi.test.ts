import { randomUUID } from 'node:crypto';
import { DEFAULT_USER_SETTINGS } from '@afterdial/contracts';
import { ApiUser } from '../../dev/testing/ApiUser.ts';
import {
  buildCallFields,
  buildEventFields,
  buildLeadFields,
  buildTaskFields,
} from '../../dev/testing/builders.ts';
import { createConnectedUser } from '../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../dev/testing/startTestBackend.ts';
import { createLogger } from './http/createLogger.ts';

const MALFORMED_VALUES = [
  null,
  '',
  'a\u0000b',
  '\ud83d',
  'x'.repeat(6000),
  '0000-01-01T00:00:00Z',
  1e308,
  ['a\u0000b'],
  { start: '\u0000' },
];

const logLines = [];
let backend;
let user;

beforeAll(async () => {
  backend = await startTestBackend({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  });
  user = await createConnectedUser(backend);
});
afterAll(() => backend.close());

it('answers the health route without a token', async () => {
  const response = await new ApiUser(backend).http.get('/health');

  expect(response.data).toEqual({ status: 'ok' });
});

it.each([
  ['/unknown', 404, 'notFound'],
  ['/media/%E0%A4%A', 400, 'invalidRequest'],
  ['/crm/callback?state=%00', 400, 'invalidRequest'],
])('answers %s with %i and the code %s', async (path, status, code) => {
  expect(await user.http.get(path)).toMatchObject({
    status,
    data: { error: { code } },
  });
});

it.each(['/sync', '/account'])('forbids caching %s', async path => {
  const response = await user.http.get(path);

  expect(response.headers['cache-control']).toBe('no-store');
});

it('logs no address, sign-in code or session token', async () => {
  const email = 'private.address@example.com';
  const { http } = await new ApiUser(backend).signIn(email);
  await http.get('/account');

  const secrets = [
    email,
    backend.inbox.getSignInCode(email),
    http.defaults.headers.Authorization.replace('Bearer ', ''),
  ];
  const logText = logLines.join();
  // A timestamp can contain the code's digits.
  expect(
    secrets.filter(secret => new RegExp(`[^\\d.]${secret}\\D`).test(logText)),
  ).toEqual([]);
});

function buildWrite(fields) {
  return {
    ...fields,
    id: randomUUID(),
    crmConnectionId: user.crmConnectionId,
    updatedAt: backend.getNow(),
  };
}

/** Sends each malformed value in each field, and returns the 5xx responses and the 400s that name no field. */
async function listInvalidResponses(buildBody, sendBody) {
  const invalidResponses = [];
  for (const fieldName of Object.keys(buildBody())) {
    for (const value of MALFORMED_VALUES) {
      const { status, data } = await sendBody({
        ...buildBody(),
        [fieldName]: value,
      });
      if (status >= 500 || (status === 400 && !data.error.field)) {
        invalidResponses.push({ fieldName, value, status, data });
      }
    }
  }
  return invalidResponses;
}

it.each([
  ['post', '/auth/code', () => ({ email: 'rep@example.com' })],
  [
    'post',
    '/auth/verify',
    () => ({ email: 'rep@example.com', code: '123456' }),
  ],
  ['patch', '/account/settings', () => DEFAULT_USER_SETTINGS],
  [
    'post',
    '/crm/authorize',
    () => ({
      crmType: 'sfCloud',
      returnUrl: 'afterdial://crm-callback',
      loginHost: 'acme',
    }),
  ],
  ['post', '/activities', () => buildWrite(buildCallFields())],
  ['post', '/leads', () => buildWrite(buildLeadFields())],
  ['post', '/tasks', () => buildWrite(buildTaskFields())],
  ['post', '/events', () => buildWrite(buildEventFields())],
  ['post', '/discard', () => ({ recordId: randomUUID() })],
  ['post', '/retry', () => ({ recordId: randomUUID() })],
])(
  'accepts or names each malformed field of %s %s',
  async (method, path, buildBody) => {
    expect(
      await listInvalidResponses(buildBody, body =>
        user.http[method](path, body),
      ),
    ).toEqual([]);
  },
);

it.each(['1900-01-01T00:00:00+01:00', '9998-12-31T23:59:59-01:00'])(
  'refuses the time %s, which is out of range only in UTC',
  async startedAt => {
    const response = await user.postRecord(
      'activity',
      buildCallFields({ startedAt }),
    );

    expect(response.data.error.field).toBe('startedAt');
  },
);
