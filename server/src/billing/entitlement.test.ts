import { randomUUID } from 'node:crypto';
import { RECORD_PATHS } from '@afterdial/contracts';
import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { getEntitlement } from '../../../dev/testing/billingRequests.ts';
import { DAY_MS, MINUTE_MS } from '../../../dev/testing/builders.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

const FEATURE_ROUTES = [
  ['POST', '/crm/authorize'],
  ['POST', '/crm/connect'],
  ['DELETE', '/crm/connection'],
  ['POST', '/crm/pull'],
  ['GET', '/sync'],
  ['POST', '/retry'],
  ['POST', '/discard'],
  ['POST', '/media'],
  ['GET', '/media/:id'],
  ...Object.values(RECORD_PATHS).flatMap(paths => [
    ['POST', paths.create],
    ['PATCH', `${paths.update}/:id`],
    ['DELETE', `${paths.delete}/:id`],
  ]),
];

let backend;
let user;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

it("allows a feature route in the trial's last minute", async () => {
  user = await new ApiUser(backend).signIn();

  await backend.advanceClock(30 * DAY_MS - MINUTE_MS);

  expect((await user.getSyncPage()).account.entitlement.state).toBe('trial');
});

it.each([
  ['dana@example.com', 'dana+2@example.com', 'expired'],
  ['dana.whitlock@gmail.com', 'd.anawhitlock@googlemail.com', 'expired'],
  ['jo.anne@example.com', 'joanne@example.com', 'trial'],
])(
  'after %s, starts %s as %s',
  async (firstEmail, secondEmail, expectedState) => {
    await new ApiUser(backend).signIn(firstEmail);

    user = await new ApiUser(backend).signIn(secondEmail);

    expect((await getEntitlement(user)).state).toBe(expectedState);
  },
);

describe('in the minute after the trial', () => {
  beforeAll(async () => {
    user = await new ApiUser(backend).signIn();
    await backend.advanceClock(30 * DAY_MS);
  });

  it.each(FEATURE_ROUTES)('answers %s %s with 403', async (method, path) => {
    const url = path.replace(':id', randomUUID());

    const response = await user.http.request({ method, url });

    expect(response).toMatchObject({
      status: 403,
      data: { error: { code: 'notEntitled' } },
    });
  });

  it('reports the entitlement as expired', async () => {
    expect((await getEntitlement(user)).state).toBe('expired');
  });
});
